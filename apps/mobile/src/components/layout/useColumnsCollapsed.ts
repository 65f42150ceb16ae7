import { useWide } from '@/ui';
import { useWorkspace } from '../client';
import { useOpenNoteId } from '../navigation';

/** The rail and the list hide only around an open note, whose toolbar can bring them back. */
export function useColumnsCollapsed(): boolean {
  const { device, aside } = useWorkspace();
  const wide = useWide();
  const noteIsOpen = useOpenNoteId() !== undefined;
  return wide && noteIsOpen && device.get('columnsCollapsed') && !aside.isOpen;
}
