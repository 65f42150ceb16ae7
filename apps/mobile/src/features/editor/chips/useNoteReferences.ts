import type { NoteDraft } from '@notebook/client';
import { noteReferences, NoteScanner, type Reference } from '@notebook/model';
import { compareStructural, computed } from 'mobx';
import { useMemo } from 'react';

/** The note's chips. It is saved often, so only changed lines are scanned. */
export function useNoteReferences(draft: NoteDraft): Reference[] {
  return useMemo(() => {
    const scanner = new NoteScanner();
    return computed(() => noteReferences(draft.note, scanner), { equals: compareStructural });
  }, [draft]).get();
}
