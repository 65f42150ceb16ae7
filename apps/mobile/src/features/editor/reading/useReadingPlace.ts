import type { NoteDraft } from '@notebook/client';
import { untracked } from 'mobx';
import { useState } from 'react';
import { useWorkspace } from '@/components/client';
import { ReadingPlace } from './ReadingPlace';

/** A note that opens in its reading view was reloaded, and goes on where it was. Others start at the top. */
export function useReadingPlace(draft: NoteDraft, isReading: boolean): ReadingPlace {
  const { device } = useWorkspace();
  const [place] = useState(() =>
    untracked(() => {
      const kept = device.get('readingPlace');
      const goesOn = isReading && kept?.noteId === draft.id;
      return new ReadingPlace(draft.body, goesOn ? kept.position : undefined);
    }),
  );
  return place;
}
