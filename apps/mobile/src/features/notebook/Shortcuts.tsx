import { router } from 'expo-router';
import { useWorkspace } from '@/components/client';
import { useOpenNoteId } from '@/components/navigation';
import { useShortcut, useWide } from '@/ui';
import { useSetPlace } from './place';
import { useRequestSearchFocus } from './searchFocus';

/** Works from the list and from an open note alike. Alt+N alone would take the tilde from Mac users. */
export function Shortcuts(): null {
  const { aside, notes, search, landing, device } = useWorkspace();
  const setPlace = useSetPlace();
  const requestSearchFocus = useRequestSearchFocus();
  const openId = useOpenNoteId();
  const wide = useWide();

  function open(id: string | undefined) {
    if (id) router[openId ? 'replace' : 'push'](`/notes/${id}`);
  }

  function step(direction: 1 | -1) {
    const id = search.neighbourOf(openId, direction);
    if (id) landing.aimAt(id, search.query);
    open(id);
  }

  useShortcut({ code: 'KeyN', mod: true, alt: true }, () =>
    open(notes.create({ tagIds: [...search.filters.tagIds] })),
  );
  useShortcut({ code: 'ArrowDown', alt: true }, () => step(1));
  useShortcut({ code: 'ArrowUp', alt: true }, () => step(-1));
  useShortcut({ code: 'KeyK', mod: true }, () => {
    if (openId && !wide) router.dismissTo('/notes');
    device.set('columnsCollapsed', false);
    aside.close(false);
    setPlace(undefined);
    requestSearchFocus();
  });
  return null;
}
