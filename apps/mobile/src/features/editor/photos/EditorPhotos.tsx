import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { usePhoto } from '@/components/photos';
import { editorAddress } from '@/platform/pictures/editorAddress';
import type { Surface } from '../surface';

/** Draws nothing. It holds the photos that the editor has in view, and hands them over. */
export const EditorPhotos = observer(function EditorPhotos({
  surface,
}: {
  surface: Surface;
}): ReactNode {
  return surface.wantedPhotos.map(({ id, request }) => (
    <HandedPhoto key={request} id={id} surface={surface} />
  ));
});

const HandedPhoto = observer(function HandedPhoto({
  id,
  surface,
}: {
  id: string;
  surface: Surface;
}): ReactNode {
  const { uri, notice } = usePhoto(id);
  useEffect(() => {
    if (notice) surface.showPhoto(id, { notice });
    if (uri) void editorAddress(uri).then((address) => surface.showPhoto(id, { uri: address }));
  }, [surface, id, uri, notice]);
  return null;
});
