import type { Language } from '@notebook/model';
import { useTranslation } from 'react-i18next';

/** The interface language. A note's own language is `note.language`. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
