import type { Language } from '../text';
import type { PsalmNumbering } from './psalms/psalmNumbering';
import { referenceProblem, type Reference, type ReferenceProblem } from './reference';
import { lenientScan } from './scanner/Scan';
import { scanText } from './scanner/scanText';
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
export function readPassage(
  typed: string,
  language: Language,
  psalms?: PsalmNumbering,
): PassageReading {
  if (typed.length > longestPassage) return { kind: 'none' };
  const text = typed.trim().replace(translation, '');
  const references =
    readWhole(text, language, psalms) ?? readWhole(withFullName(text, language), language, psalms);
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

function readWhole(text: string, language: Language, psalms?: PsalmNumbering): Reference[] | null {
  const found = scanText(lenientScan(text, language, psalms));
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
