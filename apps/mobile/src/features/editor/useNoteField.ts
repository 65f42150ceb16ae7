import type { NoteDraft } from '@notebook/client';
import type { Note } from '@notebook/model';
import { compareStructural, computed } from 'mobx';
import { useMemo } from 'react';

/** For an observer. Typing stores a new `draft.note` three times a second; this ignores all but one field. */
export function useNoteField<K extends keyof Note>(draft: NoteDraft, key: K): Note[K] {
  return useMemo(
    () => computed(() => draft.note[key], { equals: compareStructural }),
    [draft, key],
  ).get();
}
