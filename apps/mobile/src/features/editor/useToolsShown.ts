import { usePainted, useWide } from '@/ui';

/** On a phone a note's words are painted first. Beside the list, its tools would blink. */
export function useToolsShown(): boolean {
  const wide = useWide();
  return usePainted() || wide;
}
