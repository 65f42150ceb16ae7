import type { PsalmNumbering } from '../scripture';
import type { Language, Localized } from '../text';

export interface Translation {
  /** As the link takes it. */
  id: string;
  name: string;
  language: Language;
  /** Has the deuterocanonical books. */
  catholic?: true;
  psalms?: PsalmNumbering;
}

/**
 * Link templates. `{c}` is the chapter, `{v}` and `{w}` the first and last verse, `{d}` the
 * last chapter, `{ver}` the translation and `{lang}` the language. Any other name is a column of
 * `bookIds.json`. A number after a colon pads with zeros.
 */
export interface LinkForms {
  chapter: string;
  verse: string;
  /** Without it a range opens at its first verse. */
  range?: string;
  /** Without it a range into a later chapter opens from its first verse to that chapter's end. */
  across?: string;
  /** Whole chapters, where `across` with every verse would read badly. */
  chapters?: string;
}

export interface BibleApp extends LinkForms {
  id: string;
  name: string;
  /** A `web` link always opens; an `app` link only where the app is installed. */
  kind: 'app' | 'web';
  /** The languages it is offered in. Left out for all three. */
  languages?: Language[];
  onlyOn?: 'android';
  onAndroid?: LinkForms;
  languageCodes?: Localized;
  /** The first of each language is that language's default. */
  translations?: Translation[];
  /** It has the deuterocanonical books whichever translation is chosen. */
  catholic?: true;
  /** Where it has one translation, so that its links name none. */
  psalms?: PsalmNumbering;
  /** It stays in whichever of these was read last, so the reader's choice only numbers the psalms. */
  staysIn?: Translation[];
}
