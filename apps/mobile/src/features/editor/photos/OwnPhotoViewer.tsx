import type { NoteDraft } from '@notebook/client';
import { photoLinesIn } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { PhotoViewer } from '@/components/photos';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';
import type { NotePhotos } from './NotePhotos';

interface OwnPhotoViewerProps {
  draft: NoteDraft;
  photos: NotePhotos;
  first: number;
  onClose(): void;
}

export const OwnPhotoViewer = observer(function OwnPhotoViewer({
  draft,
  photos,
  ...viewer
}: OwnPhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();

  async function remove(index: number) {
    const onPress = await photos.remove(index);
    toast({ message: t('photos.removed'), action: { label: t('common.undo'), onPress } });
  }

  const edits = {
    caption: photos.caption.bind(photos),
    rotate: photos.rotate.bind(photos),
    remove,
  };
  return <PhotoViewer {...viewer} photos={photoLinesIn(draft.body)} edits={edits} />;
});
