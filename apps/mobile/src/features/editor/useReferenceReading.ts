import type { Note, ReferenceReading } from '@notebook/model';
import { useMemo } from 'react';

/** The same object from one save to the next, so that saving restyles no line. */
export function useReferenceReading({ language, dismissedReferences }: Note): ReferenceReading {
  const dismissed = dismissedReferences.join('\n');
  return useMemo(
    () => ({ language, dismissedReferences: dismissed.split('\n') }),
    [language, dismissed],
  );
}
