import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { useEffectEvent } from '../useEffectEvent';
import type { KeyActions } from './useOverlayKeys';

export function useOverlayKeys(view: RefObject<View | null>, actions: KeyActions): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const run = actions[event.key];
    const top = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
    const isOnTop = top?.contains(view.current as unknown as Node);
    if (!run || !isOnTop || event.ctrlKey || event.metaKey || event.altKey) return;
    // Or Space would also press whichever button has the focus. Enter still does.
    event.preventDefault();
    event.stopPropagation();
    run();
  });
  useEffect(() => {
    const abort = new AbortController();
    window.addEventListener('keydown', (event) => onKey(event), {
      capture: true,
      signal: abort.signal,
    });
    return () => abort.abort();
  }, []);
}
