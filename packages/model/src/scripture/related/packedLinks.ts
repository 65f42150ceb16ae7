import { books } from '../canon';
import type { Reference } from '../reference';

/*
 * Verses are numbered from 0 through `canon.json`. A link is its first verse in three digits of
 * base 36, then how many verses follow it, if any do.
 */

const digits = 3;

let verseCount = 0;
const chapters = books.flatMap(({ code, verses }) =>
  verses.map((length, at) => ({
    bookCode: code,
    chapter: at + 1,
    first: (verseCount += length) - length,
    length,
  })),
);

/** The numbers of its first and last verse, leaving out what only other editions have. */
export function verseNumbers(passage: Reference): [first: number, last: number] {
  const { bookCode, chapter, verseStart, verseEnd, chapterEnd = chapter } = passage;
  const within = chapters.filter(
    (each) => each.bookCode === bookCode && each.chapter >= chapter && each.chapter <= chapterEnd,
  );
  const [start, end] = [within[0], within.at(-1)];
  if (!start || !end) return [0, -1];
  const lastVerse = verseEnd ?? (chapterEnd === chapter ? verseStart : null) ?? end.length;
  return [start.first + (verseStart ?? 1) - 1, end.first + Math.min(lastVerse, end.length) - 1];
}

export function packLink(passage: Reference): string {
  const [first, last] = verseNumbers(passage);
  return (
    first.toString(36).padStart(digits, '0') + (last > first ? (last - first).toString(36) : '')
  );
}

export function unpackLink(link: string): Reference {
  const first = parseInt(link.slice(0, digits), 36);
  const last = first + parseInt(link.slice(digits) || '0', 36);
  const [start, end] = [chapterOf(first), chapterOf(last)];
  return {
    bookCode: start.bookCode,
    chapter: start.chapter,
    verseStart: first - start.first + 1,
    verseEnd: last > first ? last - end.first + 1 : null,
    ...(end !== start && { chapterEnd: end.chapter }),
  };
}

function chapterOf(verse: number): (typeof chapters)[number] {
  return chapters.find(({ first, length }) => verse < first + length)!;
}
