import type { Language } from '../text';
import { widerLexiconOf } from './names/lexicon';
import { referenceProblem, type Reference, type ReferenceProblem } from './reference';
import { scanText, type FoundReference } from './scanner/scanText';
import { suggestBooks } from './suggestBooks';

export type PassageReading =
  | { kind: 'references'; references: Reference[] }
  | { kind: 'book'; bookCode: string }
  | { kind: 'problem'; bookCode: string; problem: ReferenceProblem }
  | { kind: 'none' };

/** What may stand around references: marks, joining words, "São", and a translation after them. */
const filler = /^[\s.,;:()&–-]*(?:(?:and|e|y|s[aã]o|san|st)[\s.]+)?$/i;
const translation = /(?<=[a-z].*\d \(?)[A-Z]{3,5}\d{0,4}\)?$/;
const nameAndNumbers = /^(\d?\D{3,}?) ?(\d[^a-z]*)$/i;
const longestPassage = 200;

/**
 * For a search box or the picker, where the whole input is meant as a passage: "rm 8",
 * "jo 3 16", "filip 4", or a book alone. Other languages' abbreviations are understood too.
 */
export function readPassage(typed: string, language: Language): PassageReading {
  if (typed.length > longestPassage) return { kind: 'none' };
  const text = typed.trim().replace(translation, '');
  const references = readWhole(text, language) ?? readWhole(withFullName(text, language), language);
  if (!references) {
    const [book] = /\d\W*$/.test(text) ? [] : (readWhole(`${text} 1`, language) ?? []);
    return book ? { kind: 'book', bookCode: book.bookCode } : { kind: 'none' };
  }
  for (const reference of references) {
    const problem = referenceProblem(reference);
    if (problem) return { kind: 'problem', bookCode: reference.bookCode, problem };
  }
  return { kind: 'references', references };
}

export interface ReferenceList {
  references: Reference[];
  /** The pieces between semicolons or line breaks that hold no reference, or an impossible one. */
  unread: string[];
}

/** For a pasted list, read as leniently as `readPassage` reads. */
export function readReferenceList(text: string, language: Language): ReferenceList {
  const found = scanLeniently(text, language);
  const list: ReferenceList = { references: [], unread: [] };
  let next = 0;
  for (const { 0: piece, index } of text.matchAll(/[^;\r\n]+/g)) {
    const inPiece = [];
    while (found[next] && found[next]!.start < index + piece.length)
      inPiece.push(found[next++]!.reference);
    const valid = inPiece.filter((reference) => !referenceProblem(reference));
    for (const reference of valid) list.references.push(reference);
    const isRead = valid.length > 0 && valid.length === inPiece.length;
    if (!isRead && piece.trim() !== '') list.unread.push(piece.trim());
  }
  return list;
}

function scanLeniently(text: string, language: Language): FoundReference[] {
  return scanText({ text, language, lexicon: widerLexiconOf(language), floor: 0, lenient: true });
}

function readWhole(text: string, language: Language): Reference[] | null {
  const found = scanLeniently(text, language);
  const gaps = [...found, null].map((next, at) => text.slice(found[at - 1]?.end, next?.start));
  const isWhole = found.length > 0 && gaps.every((gap) => filler.test(gap));
  return isWhole ? found.map(({ reference }) => reference) : null;
}

/** The start of a name is enough where only one book starts so. */
function withFullName(text: string, language: Language): string {
  const [, name, numbers] = nameAndNumbers.exec(text) ?? [];
  const books = name ? suggestBooks(name, language, 73) : [];
  return books.length === 1 ? `${books[0]!.names[language]} ${numbers}` : text;
}
