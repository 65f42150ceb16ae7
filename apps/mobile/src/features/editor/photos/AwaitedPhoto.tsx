import { useEffect, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { pendingPictures } from '@/platform/pictures/pickPictures';
import { useToast } from '@/ui';
import { useEffectEvent } from '@/ui/useEffectEvent';
import { Surface } from '../surface';
import { NotePhotos, type PhotoTrouble } from './NotePhotos';

/** If Android ended the app while the camera was open, the photo still reaches its note. */
export function AwaitedPhoto(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const say = useEffectEvent((trouble: PhotoTrouble | 'photos.notPicked') =>
    toast({ message: t(trouble) }),
  );
  useEffect(() => {
    const awaited = workspace.device.get('awaitedPhoto');
    if (!awaited) return;
    workspace.device.set('awaitedPhoto', null);
    const surface = Object.assign(new Surface(awaited.noteId), { caret: awaited.caret });
    pendingPictures().then(
      (pictures) => new NotePhotos(workspace, surface, say).add(pictures),
      () => say('photos.notPicked'),
    );
  }, [workspace]);
  return null;
}
