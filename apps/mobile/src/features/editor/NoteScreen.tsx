import type { NoteDraft } from '@notebook/client';
import { router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { Screen } from '@/ui';
import { AbsentNote } from './AbsentNote';
import { OpenNote } from './OpenNote';

export function NoteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoteById key={id} id={id} />;
}

const NoteById = observer(function NoteById({ id }: { id: string }): ReactNode {
  const { notes } = useWorkspace();
  const [draft, setDraft] = useState<NoteDraft | null>(null);
  useLayoutEffect(() => {
    const opened = notes.open(id);
    setDraft(opened);
    return opened.close;
  }, [notes, id]);

  // The screen is still in sight while it slides away, and should not turn into "deleted" then.
  const [leaving, setLeaving] = useState(false);
  function remove() {
    setLeaving(true);
    notes.remove(id);
    if (router.canDismiss()) router.dismiss();
    else router.replace('/notes');
  }

  if (!draft || leaving) return <Screen ground="surface" />;
  if (draft.state !== 'ready') return <AbsentNote draft={draft} />;
  return <OpenNote draft={draft} onDelete={remove} />;
});
