import type { Language } from '../../text';
import { lexiconOf, widerLexiconOf, type Lexicon } from '../names/lexicon';

/** One pass over one text. */
export interface Scan {
  text: string;
  language: Language;
  lexicon: Lexicon;
  /** The end of the last reference. What lies before it is taken. */
  floor: number;
  /** Where the last name and number end that were taken for a person's. */
  personEnd?: number;
  /** The whole text is meant as references, so none of it is prose. */
  lenient: boolean;
}

const highlightMark = /(?<![=<])==(?![=>])/g;

/** A highlight is read as bold is. Their marks are equally long, so nothing moves. */
export function proseScan(written: string, language: Language): Scan {
  const text = written.replace(highlightMark, '**');
  return { text, language, lexicon: lexiconOf(language), floor: 0, lenient: false };
}

export function lenientScan(text: string, language: Language): Scan {
  return { text, language, lexicon: widerLexiconOf(language), floor: 0, lenient: true };
}
