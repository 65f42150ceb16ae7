import { useEffect, useEffectEvent } from 'react';
import type { InnerSteps } from './useInnerSteps';

/** The router gives a change of parameters no entry in the browser's history, so this does. */
export function useInnerSteps({ path, follow }: InnerSteps): () => void {
  const onPopState = useEffectEvent((event: PopStateEvent) => {
    if (location.pathname !== path) return;
    // The router knows nothing of these entries, and would build every screen afresh.
    event.stopImmediatePropagation();
    follow(new URLSearchParams(location.search));
  });
  useEffect(() => {
    const abort = new AbortController();
    addEventListener('popstate', (event) => onPopState(event), {
      capture: true,
      signal: abort.signal,
    });
    return () => abort.abort();
  }, []);
  return addEntry;
}

function addEntry(): void {
  history.pushState(history.state, '');
}
