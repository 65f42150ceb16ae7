import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { keepRowHeight, keepScrollOffset } from '@/platform/coveredList';

interface RecycledListProps<T> extends FlashListProps<T> {
  /** What the list shows, such as a search. When it changes, the list returns to its top. */
  subject?: string;
}

// FlashList would hold the rows in sight still, and so hide a new row above them.
const rowsMayMove = { disabled: true };
// It would also draw its first screen two rows at a time, measuring the page after each pair.
const oneScreenAtOnce = { initialDrawBatchSize: 8 };

const ListContext = createContext<RefObject<Pick<
  FlashListRef<unknown>,
  'getLayout'
> | null> | null>(null);

/**
 * FlashList, as every long list in the app needs it. It changes its layout while rendering, so
 * its data must not be deferred.
 */
export function RecycledList<T>({ subject, ...props }: RecycledListProps<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => keepScrollOffset(list.current?.getScrollableNode()), []);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  return (
    <ListContext value={list}>
      <FlashList
        ref={list}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={rowsMayMove}
        overrideProps={oneScreenAtOnce}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ListContext>
  );
}

type CellProps = ViewProps & { ref: RefObject<View>; index: number };

function Cell({ onLayout, index, ...props }: CellProps): ReactNode {
  const list = useContext(ListContext);
  useLayoutEffect(() => keepRowHeight(props.ref.current), [props.ref]);
  // A browser reports a row's size late, and FlashList throws if the row has gone by then.
  return (
    <View {...props} onLayout={(event) => list?.current?.getLayout(index) && onLayout?.(event)} />
  );
}
