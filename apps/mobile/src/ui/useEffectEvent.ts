import { useCallback, useInsertionEffect, useRef } from 'react';

/** React 19.2's own keeps its first render's values inside `memo`, and so inside every `observer`. */
export function useEffectEvent<Args extends unknown[], Result>(
  run: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(run);
  useInsertionEffect(() => void (latest.current = run));
  return useCallback((...args) => latest.current(...args), []);
}
