import type { Landed } from '@notebook/client';
import type { ScannedNote } from '@notebook/model';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useEffectEvent } from '@/ui/useEffectEvent';
import { useWorkspace } from '../client';

/** Tells a note where its search result matched, also when it was open beside the list already. */
export function useLanding(
  id: string,
  noteNow: () => ScannedNote,
  onLand: (landed: Landed | null) => void,
): void {
  const { landing } = useWorkspace();
  const land = useEffectEvent(() => {
    const landed = landing.take(id, noteNow());
    if (landed !== undefined) onLand(landed);
  });
  useEffect(
    () =>
      reaction(
        () => landing.aim,
        () => land(),
        { fireImmediately: true },
      ),
    [landing],
  );
}
