import { referenceKey, type Reference } from '@notebook/model';
import { router } from 'expo-router';
import { useWide } from '@/ui';
import { useWorkspace } from '../client';
import { goTo, useOpenNoteId } from '../navigation';

/** Goes to all that was written on a passage. */
export function useShowNotes(): (passage: Reference) => void {
  const { device } = useWorkspace();
  const wide = useWide();
  const noteIsOpen = useOpenNoteId() !== undefined;
  return (passage) => {
    const key = referenceKey(passage);
    if (!wide || !noteIsOpen) return goTo(`/notes?passage=${encodeURIComponent(key)}`);
    // On a tablet they appear beside the note, which stays open.
    device.set('columnsCollapsed', false);
    router.setParams({ passage: key });
  };
}
