import {
  books,
  cleanText,
  languages,
  nameKey,
  psalmNumberings,
  type Reference,
} from '@notebook/model';
import fc from 'fast-check';

const awkward = [
  '---',
  '\n',
  '\r\n',
  '# ',
  '#tag ',
  ': ',
  '"',
  '[[a|b]]',
  '../',
  'CON',
  'null',
  '\ufeff',
  '\u2028',
  ' ',
];

const arbitraryText = (maxLength: number) =>
  fc
    .array(fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'binary' }), fc.string()))
    .map((parts) => cleanText(parts.join('').slice(0, maxLength)));

const arbitraryNames = (maxLength: number) =>
  fc.uniqueArray(
    arbitraryText(maxLength)
      .map((name) => name.trim())
      .filter(Boolean),
    { selector: nameKey, maxLength: 3 },
  );

export const arbitraryReference = fc
  .tuple(fc.constantFrom(...books), fc.nat(), fc.nat(9), fc.nat(3))
  .map(([book, chapter, verse, more]): Reference => ({
    bookCode: book.code,
    chapter: 1 + (chapter % book.chapters),
    verseStart: verse || null,
    verseEnd: verse && more ? verse + more : null,
  }));

const timestamp = fc.integer({ min: 0, max: 5e12 }).map((time) => new Date(time).toISOString());

export const arbitraryNote = fc.record(
  {
    id: fc.uuid(),
    title: arbitraryText(200),
    body: arbitraryText(2000),
    language: fc.constantFrom(...languages),
    psalmNumbering: fc.constantFrom(...psalmNumberings),
    studyDate: timestamp.map((at) => at.slice(0, 10)),
    tags: arbitraryNames(40),
    speakers: arbitraryNames(80),
    references: fc.uniqueArray(arbitraryReference, {
      selector: (each) => each.bookCode,
      maxLength: 3,
    }),
    dismissedReferences: fc.subarray(['MRK 2', 'ROM 8:1-4']),
    theme: fc.constantFrom('auto' as const, 'light' as const),
    pinned: fc.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  },
  { noNullPrototype: true },
);
