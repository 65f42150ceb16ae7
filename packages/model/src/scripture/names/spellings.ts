import { foldText, languages, type Language } from '../../text';
import type { Book } from '../canon';
import table from './spellings.json';

/** Folded, and without the ordinal of a numbered book. */
export interface Spellings {
  /** Its name in every language, other names and common misspellings. */
  names: string[];
  abbreviations: Record<Language, string[]>;
}

// Numbered books share a row: `#CO` serves 1CO and 2CO.
const rows: Record<string, Record<'names' | Language, string[]>> = table;

export function ordinalOf(book: Book): number | null {
  return Number(book.code[0]) || null;
}

export function spellingsOf(book: Book): Spellings {
  const { names, ...abbreviations } = rows[book.code.replace(/^\d/, '#')]!;
  const ownNames = languages.map((language) => foldText(book.names[language]).replace(/^\d /, ''));
  return { names: [...ownNames, ...names], abbreviations };
}
