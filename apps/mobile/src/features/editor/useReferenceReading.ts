import type { NoteDraft } from '@notebook/client';
import type { ReferenceReading } from '@notebook/model';
import { compareStructural, computed } from 'mobx';
import { useMemo } from 'react';

/** For an observer. The same object from one save to the next, so that saving restyles no line. */
export function useReferenceReading(draft: NoteDraft): ReferenceReading {
  return useMemo(
    () => computed(() => readingOf(draft.note), { equals: compareStructural }),
    [draft],
  ).get();
}

function readingOf(note: ReferenceReading): ReferenceReading {
  const { title, language, psalmNumbering, references, dismissedReferences, mainPassage } = note;
  return { title, language, psalmNumbering, references, dismissedReferences, mainPassage };
}
