import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useEffectEvent } from '../useEffectEvent';
import type { Shortcut } from './useShortcut';

export const hasShortcuts: boolean = true;

/** Listens while the calling screen is the one in front. */
export function useShortcut({ code, mod = false, alt = false }: Shortcut, run: () => void): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const matches =
      event.code === code && (event.ctrlKey || event.metaKey) === mod && event.altKey === alt;
    if (!matches || event.shiftKey || document.querySelector('[role="dialog"]')) return;
    event.preventDefault();
    event.stopPropagation();
    run();
  });
  useEffect(() => {
    if (!focused) return;
    const abort = new AbortController();
    // Captured, because text inputs stop key events from bubbling.
    window.addEventListener('keydown', (event) => onKey(event), {
      capture: true,
      signal: abort.signal,
    });
    return () => abort.abort();
  }, [focused]);
}
