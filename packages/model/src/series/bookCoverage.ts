import { chaptersOf, findBook, type Reference } from '../scripture';

export interface BookCoverage {
  bookCode: string;
  /** For each chapter from the first, whether a part is on any of it. */
  chapters: boolean[];
}

const mostBooks = 3;

/** The books that a series stays in, from its parts' main passages. One that roams has none. */
export function bookCoverage(passages: readonly Reference[]): BookCoverage[] {
  const byBook = new Map<string, Reference[]>();
  for (const passage of passages) {
    if (!byBook.has(passage.bookCode)) byBook.set(passage.bookCode, []);
    byBook.get(passage.bookCode)!.push(passage);
  }
  return [...byBook]
    .filter(([, own]) => byBook.size === 1 || own.length >= Math.max(2, passages.length / 5))
    .slice(0, mostBooks)
    .map(([bookCode, own]) => {
      const covered = new Set(own.flatMap(chaptersOf));
      const length = Math.max(findBook(bookCode)?.chapters ?? 0, ...covered);
      return { bookCode, chapters: Array.from({ length }, (_, at) => covered.has(at + 1)) };
    });
}
