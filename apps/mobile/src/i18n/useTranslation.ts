import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';

/** A change of language makes a new translator, so a component has nothing else to listen to. */
export const TranslationContext = createContext<{ t: TFunction } | null>(null);

export function useTranslation(): { t: TFunction } {
  return useContext(TranslationContext)!;
}
