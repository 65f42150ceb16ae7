import type { NoteDraft } from '@notebook/client';
import type { ReferenceReading } from '@notebook/model';
import { useMemo } from 'react';
import { useNoteField } from './useNoteField';

/** The same object from one save to the next, so that saving restyles no line. */
export function useReferenceReading(draft: NoteDraft): ReferenceReading {
  const language = useNoteField(draft, 'language');
  const dismissedReferences = useNoteField(draft, 'dismissedReferences');
  return useMemo(() => ({ language, dismissedReferences }), [language, dismissedReferences]);
}
