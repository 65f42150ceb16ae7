import { findBook, type Book } from '../canon';
import type { Ambiguity } from '../names/ambiguity';
import type { Entry } from '../names/lexicon';
import { foldWord, wordBefore } from './characters';
import { ordinalBefore } from './ordinals';
import type { Scan } from './Scan';

/** A book as the text names it. */
export interface BookMention {
  book: Book;
  /** The other book that the same letters stand for. */
  rival: Book | undefined;
  /** Where the name starts, with its ordinal. */
  start: number;
  /** The last word of the name, as typed. */
  word: string;
  isAbbreviation: boolean;
  ambiguity: Ambiguity;
}

const gluedNumeral = /^(I{1,3})([A-Z][a-zà-ú].*)/;
const jobWithAccent = /^j(?:ó|o\u0301)$/i;
const job = findBook('JOB')!;
const john = findBook('JHN')!;
const rivals: Record<string, Book> = { 'jo JHN': job, 'jn JON': john };

/** The book whose name ends with `word`, which stands at `wordStart`. */
export function bookNamedBy(scan: Scan, word: string, wordStart: number): BookMention | null {
  const folded = foldWord(word);
  const last = scan.lexicon.get(folded);
  if (!last) {
    if (word[0] === 'I') return bookAfterNumeral(scan, word, wordStart);
    return folded === 'jo' ? jobAt(word, wordStart) : null;
  }
  const { entry, start } = longestName(scan, last, wordStart);
  const { books, isAbbreviation, ambiguity } = entry;
  const number = books.length > 1 ? ordinalBefore(scan, entry, start) : null;
  if (number) {
    const book = books[number.value];
    const doubt = books[0] ? 'none' : ambiguity;
    return book
      ? { book, rival: undefined, start: number.start, word, isAbbreviation, ambiguity: doubt }
      : null;
  }
  if (folded === 'jo' && jobWithAccent.test(word)) return jobAt(word, start);
  const book = books[0];
  // With its accent, "Sáb" is Saturday.
  if (!book || (ambiguity === 'calendar' && folded !== word.toLowerCase())) return null;
  const rival = isAbbreviation ? rivals[`${folded} ${book.code}`] : undefined;
  return { book, rival, start, word, isAbbreviation, ambiguity };
}

function jobAt(word: string, start: number): BookMention | null {
  if (!jobWithAccent.test(word)) return null;
  return { book: job, rival: undefined, start, word, isAbbreviation: false, ambiguity: 'person' };
}

/** "IICoríntios" */
function bookAfterNumeral(scan: Scan, word: string, start: number): BookMention | null {
  const [, numeral, name] = gluedNumeral.exec(word) ?? [];
  const book = name && scan.lexicon.get(foldWord(name))?.books[numeral!.length];
  return book
    ? { book, rival: undefined, start, word, isAbbreviation: true, ambiguity: 'none' }
    : null;
}

function longestName(scan: Scan, entry: Entry, start: number): { entry: Entry; start: number } {
  const before = entry.longer && wordBefore(scan.text, start);
  const longer = before && entry.longer!.get(foldWord(before[1]!));
  if (longer) {
    const name = longestName(scan, longer, start - before[1]!.length - before[2]!.length);
    if (name.entry.books.length > 0) return name;
  }
  return { entry, start };
}
