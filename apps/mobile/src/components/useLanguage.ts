import type { Language } from '@notebook/model';
import { createContext, useContext } from 'react';

export const LanguageContext = createContext<Language>('en');

/** The interface language. A note's own language is `note.language`. */
export function useLanguage(): Language {
  return useContext(LanguageContext);
}
