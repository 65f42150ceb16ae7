import { useEffect, type ReactNode } from 'react';
import { askToKeep } from '@/platform/storage/keeping';
import { useWorkspace } from '../client';

/** Asks the browser to keep its storage once a note is written. It may agree on a later visit. */
export function AskToKeep(): ReactNode {
  const { notebook } = useWorkspace();
  useEffect(() => {
    const stop = notebook.onNoteChange(() => {
      stop();
      askToKeep();
    });
    return stop;
  }, [notebook]);
  return null;
}
