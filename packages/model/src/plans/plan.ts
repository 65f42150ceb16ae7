import {
  booksOfCanon,
  chapterReference,
  findBook,
  type CanonSize,
  type Reference,
} from '../scripture';
import type { Localized } from '../text';

export interface PlanDay {
  /** Counted from 1. */
  day: number;
  chapters: Reference[];
}

export interface Plan {
  id: string;
  title: Localized;
  days: PlanDay[];
}

/** The books that a plan reads, in the order it reads them. */
export interface PlanBooks {
  bookCodes: readonly string[];
  canonSize: CanonSize;
}

function versesOfBook(bookCode: string, canonSize: CanonSize): number[] {
  const book = booksOfCanon(canonSize).find(({ code }) => code === bookCode) ?? findBook(bookCode);
  return book?.verses ?? [];
}

/** One number for each chapter of the books, in reading order. */
export function verseCountsOf({ bookCodes, canonSize }: PlanBooks): number[] {
  return bookCodes.flatMap((bookCode) => versesOfBook(bookCode, canonSize));
}

export function divideIntoDays(books: PlanBooks, chaptersPerDay: readonly number[]): PlanDay[] {
  const chapters = books.bookCodes.flatMap((bookCode) =>
    versesOfBook(bookCode, books.canonSize).map((_, index) =>
      chapterReference(bookCode, index + 1),
    ),
  );
  let read = 0;
  return chaptersPerDay.map((count, index) => ({
    day: index + 1,
    chapters: chapters.slice(read, (read += count)),
  }));
}

export function chapterCountOf(plan: Plan): number {
  return plan.days.reduce((count, day) => count + day.chapters.length, 0);
}
