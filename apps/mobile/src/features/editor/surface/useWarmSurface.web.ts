import { when } from 'mobx';
import { useEffect, useState } from 'react';
import { useWorkspace } from '@/components/client';
import { afterPaint, useIsCovered } from '@/ui';

const pauseMs = 150;

const steps = [
  () => import('@codemirror/state'),
  () => import('@codemirror/view'),
  () => import('@codemirror/commands'),
  () => import('./codemirror/createEditorView'),
  rehearse,
];

/** The first editor costs three times a later one, so that part is done in pieces after launch. */
export function useWarmSurface(): void {
  const { replica, sync } = useWorkspace();
  const [isWarm, setWarm] = useState(false);
  // Another screen may be busy, as the import is.
  const isDue = !useIsCovered() && !isWarm;
  useEffect(() => {
    if (!isDue) return;
    const abort = new AbortController();
    async function warm() {
      await when(() => replica.loaded && !sync.awaitingFirstPull, abort);
      for (const step of steps) {
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
        abort.signal.throwIfAborted();
        await step();
      }
      setWarm(true);
    }
    warm().catch(() => {});
    return () => abort.abort();
  }, [isDue, replica, sync]);
}

/** Draws an editor for one frame where nobody sees it, which compiles its code and loads its fonts. */
async function rehearse(): Promise<void> {
  const { createEditorView } = await import('./codemirror/createEditorView');
  const page = document.body.appendChild(document.createElement('div'));
  page.dataset.writingPage = '';
  page.style.cssText = 'position: fixed; top: 0; width: 100%; visibility: hidden';
  const { view } = createEditorView(
    page,
    { text: '# A\n- **b** *c* John 3:16', write() {} },
    { reading: { language: 'en', dismissedReferences: [] }, label: '', placeholder: '' },
    () => {},
  );
  afterPaint(() => {
    view.destroy();
    page.remove();
  });
}
