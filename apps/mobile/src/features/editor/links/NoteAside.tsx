import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { AsideView } from '@/components/aside';
import { useWorkspace } from '@/components/client';
import { Sheet, useWide, type OverlayCardProps } from '@/ui';
import { focusAfterPicker } from '../bar/focusAfterPicker';
import type { Surface } from '../surface';

/** For the note in front. It shows other notes over it on a phone, and gives the caret back after them. */
export const NoteAside = observer(function NoteAside({ surface }: { surface: Surface }): ReactNode {
  const { aside } = useWorkspace();
  useEffect(() => {
    const stops = [
      reaction(
        () => surface.hasCaret,
        (hasCaret) => aside.setDraft(hasCaret ? surface.noteId : null),
        { fireImmediately: true },
      ),
      reaction(
        () => aside.isOpen,
        (isOpen) =>
          !isOpen && aside.returnsToCaret && surface.hasCaret && focusAfterPicker(surface),
      ),
    ];
    return () => {
      for (const stop of stops) stop();
      aside.setDraft(null);
      aside.close();
    };
  }, [aside, surface]);
  return !useWide() && aside.isOpen && <AsideView Frame={TallSheet} />;
});

function TallSheet(card: OverlayCardProps): ReactNode {
  return <Sheet tall {...card} />;
}
