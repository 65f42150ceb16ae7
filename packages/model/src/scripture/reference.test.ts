import fc from 'fast-check';
import { expect, test } from 'vitest';
import { booksOfCanon } from './canon';
import { noteReferences } from './noteReferences';
import { parseReferenceKey, referenceKey } from './reference';
import { referenceLabel } from './referenceLabel';
import { chaptersOf, compareReferences, referencesOverlap } from './referenceSpan';
import { anyReference } from './testing/anyReference';

const passage = (key) => parseReferenceKey(key)!;

test('each canon has its own books, order and chapters', () => {
  const chaptersIn = (size) => booksOfCanon(size).reduce((sum, book) => sum + book.chapters, 0);
  expect([booksOfCanon(66).length, chaptersIn(66)]).toEqual([66, 1189]);
  expect([booksOfCanon(73).length, chaptersIn(73)]).toEqual([73, 1328]);
  expect(
    booksOfCanon(73)
      .slice(15, 22)
      .map((book) => book.code)
      .join(' '),
  ).toBe('NEH TOB JDT EST 1MA 2MA JOB');
});

test('a key parses back to its reference', () => {
  const property = fc.property(anyReference, (reference) => {
    expect(parseReferenceKey(referenceKey(reference))).toEqual(reference);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each(['', 'JUD 2', 'XYZ 1', 'JHN 3:0', 'JHN 3:18-16', 'JHN 3 '])('"%s" is no key', (key) => {
  expect(parseReferenceKey(key)).toBeNull();
});

test('one psalm is named in the singular', () => {
  expect(referenceLabel(passage('PSA 23:1-4'), 'en')).toBe('Psalm 23:1–4');
  expect(referenceLabel(passage('PSA 23'), 'es')).toBe('Salmo 23');
  expect(referenceLabel(passage('PSA 1-3'), 'pt')).toBe('Salmos 1–3');
});

test('a range from a verse to the end of a later chapter is not mistaken for verses', () => {
  expect(referenceLabel({ ...passage('GEN 1:1'), chapterEnd: 2 }, 'en')).toBe('Genesis 1:1–2:25');
});

test.each([
  ['ROM 8', 'ROM 7:14-8:4', true],
  ['ROM 8:28', 'ROM 7:14-8:4', false],
  ['ROM 8:28', 'ROM 8', true],
  ['ROM 8:28', 'ROM 5-9', true],
  ['ROM 8:28', 'ROM 8:29-30', false],
  ['ROM 8', 'JHN 8', false],
])('%s overlapping %s is %s', (a, b, overlaps) => {
  expect(referencesOverlap(passage(a), passage(b))).toBe(overlaps);
  expect(referencesOverlap(passage(b), passage(a))).toBe(overlaps);
});

test('references sort in Bible order', () => {
  const keys = ['GEN 2', 'GEN 10', 'TOB 1', 'JHN 3', 'JHN 3:16', 'JHN 3:16-18', 'REV 1'];
  expect(keys.toReversed().map(passage).sort(compareReferences).map(referenceKey)).toEqual(keys);
});

test('a reference covers every chapter from its first to its last', () => {
  expect(chaptersOf(passage('ROM 7:14-9:4'))).toEqual([7, 8, 9]);
});

test("a note's references are the title's, the picked and the typed, each once, less the dismissed", () => {
  const references = noteReferences({
    title: 'Rm 8',
    body: 'Jo 3.16, Marcos 2 e de novo Romanos 8',
    language: 'pt',
    references: [passage('JHN 3:16')],
    dismissedReferences: ['MRK 2', 'JHN 3:16'],
  });
  expect(references.map(referenceKey)).toEqual(['ROM 8', 'JHN 3:16']);
});
