import { useEffect, useState } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';
import { textMargin, touchTarget, useTextScale } from '@/ui';
import { foldChips } from './foldChips';

const mostRows = 2;
/** More than any two rows hold, so that a note with thousands labels only these. */
const mostShown = 24;
/** The tap that ends the typing must land before the chips move. */
const releaseMs = 600;

// Widths are estimated, a little generously, as measuring would draw the chips unfolded first.
const letterWidth = 7.4;
const chipPadding = { reference: 38, more: 20, last: 46 };

interface Folding<T> {
  labelOf(item: T): string;
  lastLabel: string;
  /** Keeps the rows there are now, whatever comes or goes. */
  holdHeight: boolean;
}

interface FoldedRows<T> {
  rows: T[][];
  folded: number;
  /** The closing chip should give up its label. */
  tight: boolean;
  /** For the view around the rows. */
  frame: ViewProps;
}

export function useFoldedRows<T>(
  items: T[],
  { labelOf, lastLabel, holdHeight }: Folding<T>,
): FoldedRows<T> {
  const window = useWindowDimensions();
  const [layout, setLayout] = useState({
    width: window.width - 2 * textMargin(window.width),
    height: 0,
  });
  const textScale = useTextScale();
  const [held, setHeld] = useState<{ rows: number; height: number } | null>(null);

  const widthOf = (label: string, padding: number) =>
    label.length * letterWidth * textScale + padding;
  const widths = items
    .slice(0, mostShown)
    .map((item) => widthOf(labelOf(item), chipPadding.reference));
  const room = {
    rowWidth: layout.width,
    rows: held?.rows ?? mostRows,
    moreWidth: Math.max(touchTarget, widthOf(`+${items.length}`, chipPadding.more)),
    lastWidth: widthOf(lastLabel, chipPadding.last),
  };
  const roomy = foldChips(widths, room);
  const packed = foldChips(widths, { ...room, lastWidth: touchTarget });
  const tight = !roomy.allFit || packed.counts.length < roomy.counts.length;
  const { counts } = tight ? packed : roomy;

  if (holdHeight && !held) setHeld({ rows: counts.length, height: layout.height });
  useEffect(() => {
    if (holdHeight) return;
    const timer = setTimeout(() => setHeld(null), releaseMs);
    return () => clearTimeout(timer);
  }, [holdHeight]);

  let shown = 0;
  const rows = counts.map((count) => items.slice(shown, (shown += count)));
  return {
    rows,
    folded: items.length - shown,
    tight,
    frame: {
      onLayout: ({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout),
      style: { minHeight: held?.height },
    },
  };
}
