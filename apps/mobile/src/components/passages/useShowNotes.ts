import { referenceKey, type Reference } from '@notebook/model';
import { router } from 'expo-router';
import { useWide } from '@/ui';
import { useWorkspace } from '../client';
import { goTo, useOpenNoteId } from '../navigation';

/** Shows all that was written on a passage, without leaving an open note. */
export function useShowNotes(): (passage: Reference) => void {
  const { device, aside } = useWorkspace();
  const wide = useWide();
  const noteIsOpen = useOpenNoteId() !== undefined;
  return (passage) => {
    if (!noteIsOpen) return goToPassage(passage);
    if (!wide) return aside.open({ kind: 'passage', passage });
    // On a tablet they appear beside the note, which stays open.
    device.set('columnsCollapsed', false);
    aside.close();
    router.setParams({ passage: referenceKey(passage) });
  };
}

export function goToPassage(passage: Reference): void {
  goTo(`/notes?passage=${encodeURIComponent(referenceKey(passage))}`);
}
