import type { Reference } from '@notebook/model';
import { useWorkspace } from '@/components/client';
import { useOpenDetail } from '@/components/layout/SplitView';

/** A note begun from the list takes the tags that it is filtered by, and so appears in it. */
export function useNewNote(): (references?: Reference[]) => void {
  const { notes, search } = useWorkspace();
  const openDetail = useOpenDetail();
  return (references) =>
    openDetail(
      `/notes/${notes.create(references ? { references } : { tagIds: [...search.filters.tagIds] })}`,
    );
}
