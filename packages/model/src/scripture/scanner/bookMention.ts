import { findBook, type Book } from '../canon';
import type { Ambiguity } from '../names/ambiguity';
import { guessEntry } from '../names/guessEntry';
import type { Entry } from '../names/lexicon';
import { foldWord, wordBefore } from './characters';
import { ordinalBefore } from './ordinals';
import type { Scan } from './Scan';

/** A book as the text names it. */
export interface BookMention {
  book: Book;
  /** The other book that the same letters stand for. */
  rival?: BookMention;
  /** Where the name starts, with its ordinal. */
  start: number;
  /** The last word of the name, as typed. */
  word: string;
  isAbbreviation: boolean;
  ambiguity: Ambiguity;
  /** The word only resembles the book's name. */
  isGuess?: boolean;
}

const gluedName = /^(?:I{1,3}|[A-Z]?[a-zà-ú]+|S)([A-Z][a-zà-ú]+)$/;
const jobWithAccent = /^j(?:ó|o\u0301)$/i;
const job = findBook('JOB')!;
const john = findBook('JHN')!;
const rivals: Record<string, Book> = { 'jo JHN': job, 'jn JON': john };

/** The book whose name ends with `word`, which stands at `wordStart`. */
export function bookNamedBy(scan: Scan, word: string, wordStart: number): BookMention | null {
  const folded = foldWord(word);
  const entry = scan.lexicon.get(folded);
  if (entry) return mentionOf(scan, entry, word, wordStart);
  return folded === 'jo' ? jobAt(word, wordStart) : gluedBookIn(scan, word, wordStart);
}

/** "Gensis", "Efs", "Apoca": no list has every way to shorten or mistype a name. */
export function bookGuessedFrom(scan: Scan, word: string, wordStart: number): BookMention | null {
  const folded = foldWord(word);
  const entry = scan.lexicon.has(folded) ? undefined : guessEntry(folded, scan.language);
  const mention = entry && mentionOf(scan, entry, word, wordStart);
  return mention ? { ...mention, isAbbreviation: true, isGuess: true } : null;
}

function mentionOf(scan: Scan, last: Entry, word: string, wordStart: number): BookMention | null {
  const { entry, start } = longestName(scan, last, wordStart);
  const { books, isAbbreviation, ambiguity } = entry;
  const plain = books[0] && { book: books[0], start, word, isAbbreviation, ambiguity };
  const number = books.length > 1 ? ordinalBefore(scan, entry, start) : null;
  if (number) {
    const book = books[number.value];
    // In "Reason 2 John 10:10" the number counts something else, since 2 John has no chapter 10.
    const rival = plain?.book === john && !scan.lenient ? plain : undefined;
    const doubt = plain ? 'none' : ambiguity;
    return book
      ? { book, rival, start: number.start, word, isAbbreviation, ambiguity: doubt }
      : null;
  }
  const folded = foldWord(word);
  if (folded === 'jo' && jobWithAccent.test(word)) return jobAt(word, start);
  // With its accent, "Sáb" is Saturday.
  if (!plain || (ambiguity === 'calendar' && folded !== word.toLowerCase())) return null;
  const rival = isAbbreviation && rivals[`${folded} ${plain.book.code}`];
  return rival ? { ...plain, rival: { ...plain, book: rival } } : plain;
}

function jobAt(word: string, start: number): BookMention | null {
  if (!jobWithAccent.test(word)) return null;
  return { book: job, start, word, isAbbreviation: false, ambiguity: 'person' };
}

/** "IICoríntios", "1stTim", "SanJuan" */
function gluedBookIn(scan: Scan, word: string, start: number): BookMention | null {
  const name = gluedName.exec(word)?.[1];
  const entry = name && scan.lexicon.get(foldWord(name));
  if (!entry) return null;
  const before = word.slice(0, -name.length);
  const mention = mentionOf(scan, entry, name, start + before.length);
  return mention && (mention.start <= start || /^S(?:t|an|[aã]o)?$/.test(before)) ? mention : null;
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
