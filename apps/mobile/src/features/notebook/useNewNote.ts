import type { Reference } from '@notebook/model';
import { useWorkspace } from '@/components/client';
import { useOpenDetail } from '@/components/SplitView';

export function useNewNote(): (references?: Reference[]) => void {
  const { notes } = useWorkspace();
  const openDetail = useOpenDetail();
  return (references = []) => openDetail(`/notes/${notes.create({ references })}`);
}
