import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface RecycledListProps<T> extends FlashListProps<T> {
  /** What the list shows, such as a search. When it changes, the list returns to its top. */
  subject?: string;
}

// FlashList would hold the rows in sight still, and so hide a new row above them.
const rowsMayMove = { disabled: true };
// It would also draw its first screen two rows at a time, measuring the page after each pair.
const oneScreenAtOnce = { initialDrawBatchSize: 8 };

/** FlashList, as every long list in the app needs it. */
export function RecycledList<T>({ subject, ...props }: RecycledListProps<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  return (
    <FlashList
      ref={list}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={rowsMayMove}
      overrideProps={oneScreenAtOnce}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** A browser reports a row's size late, and FlashList throws if the row has gone by then. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => (current.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
