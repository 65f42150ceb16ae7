import {
  chaptersLabel,
  referenceLabel,
  type PsalmNumbering,
  type Reference,
} from '@notebook/model';
import { createContext, useContext } from 'react';
import { useLanguage } from '../useLanguage';

export const PsalmsContext = createContext<PsalmNumbering>('hebrew');

/** The reader's numbering. A note's own is `note.psalmNumbering`. */
export function usePsalms(): PsalmNumbering {
  return useContext(PsalmsContext);
}

/** Names a passage in the reader's language and numbering. */
export function useReferenceLabel(): (reference: Reference) => string {
  const [language, psalms] = [useLanguage(), usePsalms()];
  return (reference) => referenceLabel(reference, language, psalms);
}

export function useChaptersLabel(): (chapters: readonly Reference[]) => string {
  const [language, psalms] = [useLanguage(), usePsalms()];
  return (chapters) => chaptersLabel(chapters, language, psalms);
}
