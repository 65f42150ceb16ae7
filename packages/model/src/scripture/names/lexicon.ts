import { languages, type Language } from '../../text';
import { books, type Book } from '../canon';
import { ambiguitiesIn, type Ambiguity } from './ambiguity';
import { ordinalOf, spellingsOf } from './spellings';

/** What a folded word can name. Names are read backwards from the number that follows them. */
export interface Entry {
  /** By ordinal, with the book that takes none at 0: "John" has four. */
  books: (Book | undefined)[];
  isAbbreviation: boolean;
  ambiguity: Ambiguity;
  /** Longer names that end in this word, by the word before it. */
  longer: Lexicon | null;
}

export type Lexicon = Map<string, Entry>;

function add(lexicon: Lexicon, spelling: string, book: Book, traits: Partial<Entry>): void {
  const words = spelling.split(' ');
  const last = words.pop()!;
  const entry = lexicon.get(last) ?? {
    books: [],
    isAbbreviation: false,
    ambiguity: 'none',
    longer: null,
  };
  lexicon.set(last, entry);
  if (words.length > 0) return add((entry.longer ??= new Map()), words.join(' '), book, traits);
  if (entry.books.length === 0) Object.assign(entry, traits);
  entry.books[ordinalOf(book) ?? 0] ??= book;
}

function buildLexicon(language: Language, borrowedFrom: readonly Language[]): Lexicon {
  const lexicon: Lexicon = new Map();
  const ambiguities = ambiguitiesIn(language);
  const spellings = books.map((book) => ({ book, ...spellingsOf(book) }));
  const addAll = (isAbbreviation: boolean, from: Language) => {
    for (const { book, names, abbreviations } of spellings) {
      for (const spelling of isAbbreviation ? abbreviations[from] : names) {
        // Folded, Portuguese "Jó" is "Jo". The scanner tells them apart by the accent.
        if (spelling === 'jo' && book.code === 'JOB') continue;
        const traits = { isAbbreviation, ambiguity: ambiguities.get(spelling) ?? 'none' };
        add(lexicon, spelling, book, traits);
        if (spelling.includes(' ')) add(lexicon, spelling.replaceAll(' ', ''), book, traits);
      }
    }
  };
  addAll(false, language);
  for (const from of [language, ...borrowedFrom]) addAll(true, from);
  return lexicon;
}

function builtOnDemand(borrowedFrom: readonly Language[]): (language: Language) => Lexicon {
  const built: Partial<Record<Language, Lexicon>> = {};
  return (language) => (built[language] ??= buildLexicon(language, borrowedFrom));
}

/** Full names in every language, abbreviations in one. */
export const lexiconOf = builtOnDemand([]);

/** Also the other languages' abbreviations, where they mean nothing in this one. */
export const widerLexiconOf = builtOnDemand(languages);
