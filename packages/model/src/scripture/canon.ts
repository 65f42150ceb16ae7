import type { Localized } from '../text';
import table from './canon.json';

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

export const books = table as readonly Book[];

const booksByCode = new Map(books.map((book) => [book.code, book]));

export function findBook(code: string): Book | undefined {
  return booksByCode.get(code);
}
