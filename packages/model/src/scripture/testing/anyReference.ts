import fc from 'fast-check';
import { books } from '../canon';
import { chapterReference, type Reference } from '../reference';

const verse = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 200 }));

/** A chapter, a verse, or a range of either. Verses may lie past the end of their chapter. */
export const anyReference: fc.Arbitrary<Reference> = fc.constantFrom(...books).chain((book) => {
  const chapter = fc.integer({ min: 1, max: book.maxChapters });
  return fc.tuple(chapter, chapter, verse, verse, fc.nat(4)).map(([a, b, from, to, shape]) => {
    const start = chapterReference(book.code, Math.min(a, b));
    const chapterEnd = Math.max(a, b);
    if (shape === 1) return { ...start, verseStart: from };
    if (shape === 2) return { ...start, verseStart: from, verseEnd: from + to };
    if (shape === 0 || a === b) return start;
    return shape === 3
      ? { ...start, chapterEnd }
      : { ...start, chapterEnd, verseStart: from, verseEnd: to };
  });
});
