import type { Language } from '../../text';
import { lexiconOf } from '../names/lexicon';
import { scanText, type FoundReference } from './scanText';

export type { FoundReference };

/**
 * The references typed in a text, in order, with offsets into it. Full names are read in every
 * language and abbreviations in `language`. No reference spans a line break.
 */
export function findReferences(text: string, language: Language): FoundReference[] {
  return scanText({ text, language, lexicon: lexiconOf(language), floor: 0, lenient: false });
}
