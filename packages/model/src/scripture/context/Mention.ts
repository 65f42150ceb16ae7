import type { Passage } from '../scanner/NumberReader';
import type { FoundReference } from '../scanner/scanText';

/** Numbers that point into a book without naming it: "vv. 3-4, 9", "chapter 5", "(15:26)". */
export interface Mention {
  start: number;
  end: number;
  /** The word before the numbers, in lower case. Empty for bare numbers. */
  label: string;
  /** It lacks the chapter as well as the book. */
  isVerse: boolean;
  first: Passage;
  /** Their references have no book, and chapter 0 where that is lacking. */
  items: FoundReference[];
}
