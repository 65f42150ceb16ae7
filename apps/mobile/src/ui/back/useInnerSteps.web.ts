import { useCallback, useEffect, useRef } from 'react';
import { useEffectEvent } from '../useEffectEvent';
import type { InnerSteps } from './useInnerSteps';

/** The router gives a change of parameters no entry in the browser's history, so this does. */
export function useInnerSteps({ path, follow }: InnerSteps): () => void {
  // A screen above this one has closed, and the router has yet to take the browser back here.
  const isReturning = useRef(false);
  useEffect(() => void (isReturning.current = location.pathname !== path), [path]);

  const onPopState = useEffectEvent((event: PopStateEvent) => {
    const isOwn = location.pathname === path && !isReturning.current;
    isReturning.current = false;
    if (!isOwn) return;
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

  return useCallback(() => {
    isReturning.current = false;
    history.pushState(history.state, '');
  }, []);
}
