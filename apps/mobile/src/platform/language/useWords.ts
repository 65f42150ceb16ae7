import type { Language } from '@notebook/model';
import { en } from '../../i18n/en';
import { es } from '../../i18n/es';
import { pt } from '../../i18n/pt';
import type { Translation } from '../../i18n/Translation';

export interface LanguageWords {
  language: Language;
  words: Translation<typeof en>;
}

/** The app's words. A browser gives the language before, or none, until the wanted one has come. */
export function useWords(wanted: Language): LanguageWords | undefined {
  return { language: wanted, words: { en, pt, es }[wanted] };
}
