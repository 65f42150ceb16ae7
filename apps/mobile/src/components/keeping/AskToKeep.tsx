import { useEffect, type ReactNode } from 'react';
import { askToKeep } from '@/platform/storage/keeping';
import { useWorkspace } from '../client';

/** Asks the browser to keep its storage once there is work in it. It may agree on a later visit. */
export function AskToKeep(): ReactNode {
  const { notebook } = useWorkspace();
  useEffect(() => {
    const stop = notebook.onWork(() => {
      stop();
      askToKeep();
    });
    return stop;
  }, [notebook]);
  return null;
}
