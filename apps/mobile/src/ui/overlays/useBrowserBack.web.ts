import { useEffect } from 'react';
import { useEffectEvent } from '../useEffectEvent';

/** Calls `run` in place of going back, in a browser that has the Navigation API. */
export function useBrowserBack(run: (() => void) | null): void {
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    // The router moves through history too, and must not be stopped.
    if (!run || event.navigationType !== 'traverse' || !event.userInitiated) return;
    event.preventDefault();
    run();
  });
  useEffect(() => {
    const abort = new AbortController();
    window.navigation?.addEventListener('navigate', (event) => onNavigate(event), abort);
    return () => abort.abort();
  }, []);
}
