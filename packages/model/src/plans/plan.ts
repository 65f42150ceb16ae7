import { booksOfCanon, chapterReference, findBook, type CanonSize } from '../scripture';
import type { Localized } from '../text';
import { chapterOfKey, type PlanPart } from './chapterKey';
import type { PlanWeek } from './planCalendar';

export interface PlanDay {
  /** Counted from 1. */
  day: number;
  chapters: PlanPart[];
}

export interface Plan extends PlanWeek {
  id: string;
  title: Localized;
  days: PlanDay[];
  /** Finishing it starts it again the next day. */
  repeats?: boolean;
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

/** Each day is its keys, with spaces between them. A key that comes again is a further turn. */
export function daysOfKeys(days: readonly string[]): PlanDay[] {
  const turns = new Map<string, number>();
  return days.map((keys, index) => ({
    day: index + 1,
    chapters: keys.split(' ').map((key) => {
      const turn = (turns.get(key) ?? 0) + 1;
      turns.set(key, turn);
      return turn > 1 ? { ...chapterOfKey(key), turn } : chapterOfKey(key);
    }),
  }));
}

export function chapterCountOf(plan: Plan): number {
  return plan.days.reduce((count, day) => count + day.chapters.length, 0);
}
