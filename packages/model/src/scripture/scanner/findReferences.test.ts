import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { languages } from '../../text';
import { books } from '../canon';
import { ordinalOf, spellingsOf } from '../names/spellings';
import { chapterReference, referenceKey, referenceProblem } from '../reference';
import { referenceLabel } from '../referenceLabel';
import { anyReference } from '../testing/anyReference';
import { findNamedReferences } from './findNamedReferences';
import { findReferences } from './findReferences';

const anyLanguage = fc.constantFrom(...languages);
const keysIn = (text, language) =>
  findReferences(text, language).map((found) => referenceKey(found.reference));
const typedIn = (text, language) =>
  findReferences(text, language).map(({ start, end }) => text.slice(start, end));
const read = (name) =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8')
    .trim()
    .split('\n');

describe('model-labelled cases', () => {
  const misread = new Set(read('misread.txt'));

  test.each([
    'kinds',
    'sermon-notes',
    'small-groups',
    'journals',
    'bulletins',
    'margins',
    'real-writing',
    'outlines',
    'transcripts',
  ])('%s read as labelled, but for those known to be misread', (name) => {
    const wrong = read(`${name}.jsonl`)
      .map((line) => JSON.parse(line))
      .filter(({ text, locale, expect }) => `${keysIn(text, locale)}` !== `${expect}`)
      .map(({ text }) => text);
    expect(wrong.filter((text) => !misread.has(text))).toEqual([]);
  });
});

test('the label of every chapter reads back as itself in each language', () => {
  const chapters = books.flatMap((book) =>
    Array.from({ length: book.maxChapters }, (_, at) => chapterReference(book.code, at + 1)),
  );
  for (const language of languages) {
    const lost = chapters.filter(
      (chapter) =>
        `${keysIn(referenceLabel(chapter, language), language)}` !== referenceKey(chapter),
    );
    expect(lost).toEqual([]);
  }
});

test('any label reads back as itself, in a note of any language', () => {
  const property = fc.property(
    anyReference,
    anyLanguage,
    anyLanguage,
    (reference, written, note) => {
      const label = referenceLabel(reference, written);
      expect(findReferences(label, note)).toEqual([{ start: 0, end: label.length, reference }]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('labels in a list read back as that list', () => {
  const separator = fc.constantFrom('; ', ', ', '\n', ' and ');
  const property = fc.property(
    fc.array(anyReference, { maxLength: 5 }),
    separator,
    anyLanguage,
    (references, between, language) => {
      const text = references.map((reference) => referenceLabel(reference, language)).join(between);
      expect(keysIn(text, language)).toEqual(references.map(referenceKey));
    },
  );
  fc.assert(property, { seed: 2, numRuns: 3000 });
});

test('every name and abbreviation names its own book', () => {
  for (const book of books) {
    const { names, abbreviations } = spellingsOf(book);
    for (const language of languages) {
      for (const spelling of [...names, ...abbreviations[language]]) {
        if (spelling === 'jo' && book.code === 'JOB') continue;
        const text = `${ordinalOf(book) ?? ''} ${spelling.toUpperCase()} 1:2`;
        expect(keysIn(text, language), `${text} in ${language}`).toEqual([`${book.code} 1:2`]);
      }
    }
  }
});

const fragments =
  'John Jo Jó Ps is os 1 2 3 16 200 1ª I cap. chapter three verse v of de and a the 23rd Psalm Jude Cor Samuel : . , ; - – ( ) / * # VIII Gensis v. vv. ff \n \r \0 \ud83d \u0301 İ constructor'.split(
    ' ',
  );
const anyText = fc
  .array(fc.tuple(fc.constantFrom(...fragments), fc.constantFrom('', ' ', ' ')), {
    maxLength: 30,
    size: 'max',
  })
  .map((pieces) => pieces.flat().join(''));

test('any text gives valid references, in order, that never overlap or span a line', () => {
  const property = fc.property(anyText, anyLanguage, (text, language) => {
    let floor = 0;
    for (const { start, end, reference } of findReferences(text, language)) {
      expect(start).toBeGreaterThanOrEqual(floor);
      expect(text.slice(start, end)).toMatch(/^.+$/);
      expect(referenceProblem(reference)).toBeNull();
      floor = end;
    }
    expect(floor).toBeLessThanOrEqual(text.length);
  });
  fc.assert(property, { seed: 3, numRuns: 5000 });
});

test('references that name their book depend on their own line alone', () => {
  const keysIn = (text, language) =>
    findNamedReferences(text, language).map((found) => referenceKey(found.reference));
  const property = fc.property(anyText, anyLanguage, (text, language) => {
    expect(text.split('\n').flatMap((line) => keysIn(line, language))).toEqual(
      keysIn(text, language),
    );
  });
  fc.assert(property, { seed: 4, numRuns: 3000 });
});

test('offsets point into the text as it was typed', () => {
  expect(typedIn('🙏 Leia 1ª Joa\u0303o 1:9a, 10; 2.1ss.', 'pt')).toEqual([
    '1ª Joa\u0303o 1:9a',
    '10',
    '2.1ss',
  ]);
  expect(typedIn('See chapter 3 of John, then **Job 1:1-Job 1:3**', 'en')).toEqual([
    'chapter 3 of John',
    'Job 1:1-Job 1:3',
  ]);
});

test('an abbreviation goes by the language of the note', () => {
  expect(keysIn('Jn 1:3 Hb 2:4 Tg 1:5', 'pt')).toEqual(['JON 1:3', 'HEB 2:4', 'JAS 1:5']);
  expect(keysIn('Jn 1:3 Hb 2:4 Tg 1:5', 'en')).toEqual(['JHN 1:3', 'HAB 2:4']);
});
