import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { mergeDocuments } from '../../documents';
import { applyChange, parseMarkdown } from '../../markdown';
import { noteSchema } from '../../notes';
import {
  correctReference,
  findReferences,
  notePassages,
  NoteScanner,
  parseReferenceKey,
  referenceKey,
  scanNote,
} from '..';

const casesOf = (name) =>
  readFileSync(new URL(`fixtures/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const noteOf = (title, body, fields = {}) => ({
  title,
  body,
  language: 'en',
  references: [],
  ...fields,
});
const keys = (references) => references.map(referenceKey);
const chipsOf = (...note) => keys(notePassages(noteOf(...note)).chips);

test.each([
  ['kinds', 134, 0],
  ['sermons', 109, 1],
  ['studies', 78, 0],
  ['classes', 83, 1],
])('model-labelled %s: at least %i found in context, at most %i wrong', (name, least, most) => {
  let [right, wrong] = [0, 0];
  for (const { text, locale, expect: labels, contextual } of casesOf(name)) {
    const left = labels.map((key, at) => ({ key, counts: contextual.includes(at) }));
    for (const { reference } of findReferences(text, locale)) {
      const at = left.findIndex(({ key }) => key === referenceKey(reference));
      if (at < 0) wrong++;
      else if (left.splice(at, 1)[0].counts) right++;
    }
  }
  expect(right).toBeGreaterThanOrEqual(least);
  expect(wrong).toBeLessThanOrEqual(most);
});

test('a reference in context is cited, and gets a chip only outside the others', () => {
  const { chips, cited } = notePassages(noteOf('Romans 8', 'Groans, v. 22\nAs before (5:3)'));
  expect(keys(chips)).toEqual(['ROM 8', 'ROM 5:3']);
  expect(keys(cited)).toEqual(['ROM 8', 'ROM 8:22', 'ROM 5:3']);
});

test('the main passage is the chosen one, else the title’s, else the first', () => {
  const [john, mark] = ['JHN 3', 'MRK 4'].map(parseReferenceKey);
  expect(chipsOf('Romans 8', 'Luke 15', { references: [john], mainPassage: mark })[0]).toBe(
    'MRK 4',
  );
  expect(chipsOf('Romans 8', 'Luke 15', { references: [john] })[0]).toBe('ROM 8');
  expect(chipsOf('Hope', 'Luke 15', { references: [john] })[0]).toBe('JHN 3');
  expect(chipsOf('Hope', 'Luke 15', { mainPassage: null })[0]).toBe('LUK 15');
  expect(notePassages(noteOf('Hope', '')).main).toBeNull();
});

test('a chosen or picked passage anchors the verses, and a dismissed one does not', () => {
  const cited = (title, fields) => keys(notePassages(noteOf(title, 'v. 5', fields)).cited);
  const mark = parseReferenceKey('MRK 4');
  expect(cited('Romans 8', { mainPassage: mark })).toContain('MRK 4:5');
  expect(cited('Hope', { references: [mark] })).toContain('MRK 4:5');
  expect(cited('Romans 8', { dismissedReferences: ['ROM 8'] })).toEqual([]);
});

test('a main passage chosen on one device survives an edit on another', () => {
  const base = noteSchema.validate({ id: 'n', updatedAt: '2027-01-01T00:00:00.000Z' }).value;
  const mainPassage = parseReferenceKey('MRK 4');
  const local = { ...base, body: 'More', updatedAt: '2027-01-03T00:00:00.000Z' };
  const remote = { ...base, mainPassage, updatedAt: '2027-01-02T00:00:00.000Z' };
  const { doc } = mergeDocuments('notes', { base, local, remote }, () => undefined);
  expect(doc).toMatchObject({ body: 'More', mainPassage });
});

test('a run of verses is one chip, and is dismissed as one', () => {
  const run = 'Sal 95, 1-2a. 2b-3. 7-8a';
  expect(chipsOf('', run, { language: 'es' })).toEqual(['PSA 95:1-8']);
  expect(chipsOf('', run, { language: 'es', dismissedReferences: ['PSA 95:1-8'] })).toEqual([]);
  expect(chipsOf('', 'John 3:1, 16')).toEqual(['JHN 3:1', 'JHN 3:16']);
});

test('a picked reference is one wherever it stands', () => {
  const line = 'Lunch with John 12:30';
  expect(scanNote(noteOf('', line))[1]).toEqual([]);
  const references = [parseReferenceKey('JHN 12:30')];
  expect(scanNote(noteOf('', line, { references }))[1]).toMatchObject([{ start: 11, end: 21 }]);
});

test('a correction names the passage that was meant', () => {
  const note = noteOf('Romans 8', 'The promise (v. 16) holds');
  const change = correctReference(scanNote(note)[1][0], parseReferenceKey('JHN 3:16'), 'en');
  expect(applyChange(note.body, change)).toBe('The promise (John 3:16) holds');
});

test('verses are tappable in a note, and stay prose in text that is none', () => {
  const tappable = (reading) =>
    parseMarkdown('See v. 22', reading)[0].runs.filter((run) => run.reference);
  expect(tappable({ language: 'en', title: 'Romans 8' })).toMatchObject([{ text: 'v. 22' }]);
  expect(tappable({ language: 'en' })).toEqual([]);
});

test('a scanner that remembers lines agrees with a fresh scan, in order and without overlaps', () => {
  const lines = casesOf('kinds').flatMap(({ text }) => text.split('\n'));
  const anyLine = fc
    .array(fc.constantFrom(...lines), { minLength: 1, maxLength: 2 })
    .map((each) => each.join(' '));
  const scanner = new NoteScanner();
  const property = fc.property(
    anyLine,
    fc.array(anyLine),
    fc.constantFrom('en', 'pt', 'es'),
    (title, body, language) => {
      const note = noteOf(title, body.join('\n'), { language });
      const scanned = scanner.scan(note);
      expect(scanned).toEqual(scanNote(note));
      for (const line of scanned)
        expect(line.filter(({ start }, at) => start < (line[at - 1]?.end ?? 0))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 400 });
});

test.each([
  'Rom |8:18|',
  '|Rom| 8:18',
  'Rom 8:|18|',
  '1 |Cor 13:4|',
  '|Rom 8:1|-4',
  'Rom 8:1, |v. 3|',
])('a highlight over part of "%s" changes no reference', (text) => {
  const found = (mark) =>
    keys(findReferences(`\n${text.replaceAll('|', mark)}`, 'en').map(({ reference }) => reference));
  expect(found('==')).toEqual(found(''));
});
