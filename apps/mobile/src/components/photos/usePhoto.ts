import type { PhotoView, SharedSource } from '@notebook/client';
import { useEffect, useState } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { useWorkspace } from '../client';

/** Neither is there while the photo is loading. */
export interface ShownPhoto {
  uri?: string;
  /** Why there is no picture. */
  notice?: string;
}

/** Observable. The file is held while the caller is mounted. */
export function usePhoto(id: string, from?: SharedSource): ShownPhoto {
  const { t } = useTranslation();
  const { photos } = useWorkspace();
  const [opened, setOpened] = useState<{ id: string; view: PhotoView }>();
  const { groupId, noteId, authorId } = from ?? {};
  useEffect(() => {
    const view = photos.show(
      id,
      groupId && noteId && authorId ? { groupId, noteId, authorId } : undefined,
    );
    setOpened({ id, view });
    return () => view.close();
  }, [photos, id, groupId, noteId, authorId]);
  // A list gives a row to another note, whose photo this is not.
  if (opened?.id !== id) return {};
  const { state, uri } = opened.view;
  return state === 'offline' || state === 'absent' ? { notice: t(`photos.${state}`) } : { uri };
}
