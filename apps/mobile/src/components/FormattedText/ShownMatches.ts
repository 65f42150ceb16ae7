import type { TextRange, TextRun } from '@notebook/model';
import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { afterPaint } from '@/ui';

interface Shown {
  ranges: readonly TextRange[];
  current: number;
  /** Scrolls to a place in a block, from 0 at its top to 1 at its foot. */
  reveal(block: View, depth: number): void;
}

/** A search's matches, for the `FormattedText` inside it. */
export const ShownMatches = createContext<Shown | null>(null);

/** For a block's view, which is brought into sight while it holds the current match. */
export function useRevealing(runs: readonly TextRun[]): RefObject<View | null> {
  const view = useRef<View>(null);
  const { current, reveal } = useContext(ShownMatches) ?? {};
  const at = reveal ? runs.findIndex(({ match }) => match === current) : -1;
  // A phone cannot measure a stretch inside a text, so its place is estimated.
  const depth = at < 0 ? null : lengthOf(runs.slice(0, at)) / lengthOf(runs);
  useEffect(() => {
    if (depth !== null) return afterPaint(() => view.current && reveal!(view.current, depth));
  }, [depth, reveal]);
  return view;
}

function lengthOf(runs: readonly TextRun[]): number {
  return runs.reduce((length, { text }) => length + text.length, 0);
}
