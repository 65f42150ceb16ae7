import { NoteChoices } from '@notebook/client';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useWorkspace } from '../client';
import { useOpenNoteId } from '../navigation';

/** Searches the other notes for `text`, while the caller is mounted. */
export function useNoteChoices(text: string): NoteChoices {
  const workspace = useWorkspace();
  const openId = useOpenNoteId();
  const [choices] = useState(() => new NoteChoices(workspace, openId));
  useLayoutEffect(() => choices.setText(text), [choices, text]);
  useEffect(() => choices.start(), [choices]);
  return choices;
}
