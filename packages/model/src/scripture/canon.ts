import type { Localized } from '../text';
import table from './canon.json';

export type CanonSize = 66 | 73;

export interface Book {
  code: string;
  section: 'old' | 'new' | 'deuterocanonical';
  names: Localized;
  chapters: number;
  /** The most chapters any edition gives the book. Stored references are valid up to here. */
  maxChapters: number;
  /** Verses in each chapter. Editions differ, so these never reject a reference. */
  verses: number[];
}

/** The 66 books in their order, then the seven deuterocanonical ones. */
export const books = table as readonly Book[];

const booksByCode = new Map(books.map((book) => [book.code, book]));

export function findBook(code: string): Book | undefined {
  return booksByCode.get(code);
}

const protestantBooks = books.filter((book) => book.section !== 'deuterocanonical');

const deuterocanonicalAfter: Record<string, string[]> = {
  NEH: ['TOB', 'JDT'],
  EST: ['1MA', '2MA'],
  SNG: ['WIS', 'SIR'],
  LAM: ['BAR'],
};

/** Where modern Catholic Bibles divide a book differently. */
const catholicVerses: Record<string, number[]> = {
  DAN: [21, 49, 100, 34, 30, 29, 28, 27, 27, 21, 45, 13, 64, 42],
  JOL: [20, 27, 5, 21],
  MAL: [14, 17, 24],
};

const catholicBooks = protestantBooks.flatMap((book) => {
  const verses = catholicVerses[book.code] ?? book.verses;
  const following = (deuterocanonicalAfter[book.code] ?? []).map((code) => findBook(code)!);
  return [{ ...book, verses, chapters: verses.length }, ...following];
});

/** In that canon's order, with its own chapters and verses. */
export function booksOfCanon(size: CanonSize): readonly Book[] {
  return size === 73 ? catholicBooks : protestantBooks;
}

// The 73-book order keeps the 66 in theirs, so one order serves every reader.
const positions = new Map(catholicBooks.map((book, position) => [book.code, position]));

export function bookPosition(code: string): number {
  return positions.get(code) ?? positions.size;
}

/** Undefined for the Greek additions to Esther, which no two editions number alike. */
export function versesIn(bookCode: string, chapter: number): number | undefined {
  return findBook(bookCode)?.verses[chapter - 1] ?? catholicVerses[bookCode]?.[chapter - 1];
}
