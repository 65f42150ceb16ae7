import { useEffect } from 'react';
import { useWorkspace } from '@/components/client';
import { useOpenNoteId } from '@/components/navigation';
import { useWide } from '@/ui';

/** The note that is open beside the list keeps its place, so that no row moves under a tap. */
export function SteadyList(): null {
  const { search } = useWorkspace();
  const openId = useOpenNoteId();
  const wide = useWide();
  useEffect(
    () => (wide && openId ? search.holdPlaceOf(openId) : undefined),
    [search, wide, openId],
  );
  return null;
}
