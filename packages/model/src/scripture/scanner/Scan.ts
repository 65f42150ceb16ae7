import type { Language } from '../../text';
import type { Lexicon } from '../names/lexicon';

/** One pass over one text. */
export interface Scan {
  text: string;
  language: Language;
  lexicon: Lexicon;
  /** The end of the last reference. What lies before it is taken. */
  floor: number;
  /** The whole text is meant as references, so none of it is prose. */
  lenient: boolean;
}
