import { findBook, type Reference } from '../scripture';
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
  canonSize: 66 | 73;
}

// Every Catholic edition has Daniel 13 and 14, unlike the other chapters on which editions differ.
const danielAdditionVerses = [64, 42];

function versesOfBook(bookCode: string, canonSize: 66 | 73): number[] {
  const verses = findBook(bookCode)?.verses ?? [];
  return bookCode === 'DAN' && canonSize === 73 ? [...verses, ...danielAdditionVerses] : verses;
}

/** One number for each chapter of the books, in reading order. */
export function verseCountsOf({ bookCodes, canonSize }: PlanBooks): number[] {
  return bookCodes.flatMap((bookCode) => versesOfBook(bookCode, canonSize));
}

export function divideIntoDays(books: PlanBooks, chaptersPerDay: readonly number[]): PlanDay[] {
  const chapters = books.bookCodes.flatMap((bookCode) =>
    versesOfBook(bookCode, books.canonSize).map((_, index) => ({
      bookCode,
      chapter: index + 1,
      verseStart: null,
      verseEnd: null,
    })),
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
