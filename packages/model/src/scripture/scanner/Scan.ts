import type { Language } from '../../text';
import { lexiconOf, widerLexiconOf, type Lexicon } from '../names/lexicon';
import type { PsalmNumbering } from '../psalms/psalmNumbering';

/** One pass over one text. */
export interface Scan {
  text: string;
  language: Language;
  psalms?: PsalmNumbering;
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
export function proseScan(written: string, language: Language, psalms?: PsalmNumbering): Scan {
  const text = written.replace(highlightMark, '**');
  return { text, language, psalms, lexicon: lexiconOf(language), floor: 0, lenient: false };
}

export function lenientScan(text: string, language: Language, psalms?: PsalmNumbering): Scan {
  return { text, language, psalms, lexicon: widerLexiconOf(language), floor: 0, lenient: true };
}
