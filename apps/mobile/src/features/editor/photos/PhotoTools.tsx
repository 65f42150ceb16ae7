import type { NoteDraft } from '@notebook/client';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Linking } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { choosePictures, takePicture } from '@/platform/pictures/pickPictures';
import { useToast } from '@/ui';
import type { Surface } from '../surface';
import { EditorPhotos } from './EditorPhotos';
import { NotePhotos } from './NotePhotos';
import { OwnPhotoViewer } from './OwnPhotoViewer';

interface Tools {
  take(): void;
  choose(): void;
  /** By its place among the note's photos. */
  open(index: number): void;
}

const ToolsContext = createContext<Tools | null>(null);
const durationMs = 8000;

export function usePhotoTools(): Tools {
  return useContext(ToolsContext)!;
}

interface PhotoToolsProps extends PropsWithChildren {
  draft: NoteDraft;
  surface: Surface;
}

/** Gives an open note its photos: the ways in, the editor's pictures and the viewer. */
export function PhotoTools({ draft, surface, children }: PhotoToolsProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const [opened, setOpened] = useState<number | null>(null);
  const photos = useMemo(
    () =>
      new NotePhotos(workspace, surface, (trouble) => toast({ message: t(trouble), durationMs })),
    [workspace, surface, toast, t],
  );

  const tools = useMemo(() => {
    /** The system may end the app while another is in front, so all is stored before leaving. */
    async function leaveFor(pick: typeof takePicture) {
      draft.flush();
      workspace.device.set('awaitedPhoto', { noteId: draft.id, caret: surface.caret });
      const picked = await pick().catch(() => 'failed' as const);
      workspace.device.set('awaitedPhoto', null);
      if (picked === 'failed') return toast({ message: t('photos.notPicked'), durationMs });
      if (picked === 'denied') {
        const action = { label: t('photos.settings'), onPress: () => void Linking.openSettings() };
        return toast({ message: t('photos.denied'), action, durationMs });
      }
      await photos.add(picked);
      if (picked.length > 0) surface.focus();
    }

    function open(index: number) {
      surface.blur();
      setOpened(index);
    }

    return {
      take: () => void leaveFor(takePicture),
      choose: () => void leaveFor(choosePictures),
      open,
    };
  }, [draft, surface, photos, workspace, toast, t]);

  useLayoutEffect(
    () =>
      surface.listenForPhotos({
        onOpen: tools.open,
        onPicture: (source) => void photos.add([{ source }]),
      }),
    [surface, tools, photos],
  );

  return (
    <ToolsContext value={tools}>
      {children}
      <EditorPhotos surface={surface} />
      {opened !== null && (
        <OwnPhotoViewer
          draft={draft}
          photos={photos}
          first={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </ToolsContext>
  );
}
