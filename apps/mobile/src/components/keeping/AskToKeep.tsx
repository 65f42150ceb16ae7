import { when } from 'mobx';
import { useEffect, type ReactNode } from 'react';
import { askToKeep } from '@/platform/keeping';
import { useWorkspace } from '../client';

/** Asks the browser to keep its storage once a note is written. It may agree on a later visit. */
export function AskToKeep(): ReactNode {
  const { replica } = useWorkspace();
  useEffect(() => {
    let stopListening = () => {};
    const listen = () => {
      stopListening = replica.onChange((collection) => {
        if (collection !== 'notes') return;
        stopListening();
        askToKeep();
      });
    };
    // Until then the changes are old notes being read.
    const stopWaiting = when(() => replica.loaded, listen);
    return () => {
      stopWaiting();
      stopListening();
    };
  }, [replica]);
  return null;
}
