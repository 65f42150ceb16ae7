import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsCovered, usePainted } from '@/ui';

interface RecycledListProps<T> extends FlashListProps<T> {
  /** What the list shows, such as a search. When it changes, the list returns to its top. */
  subject?: string;
}

// FlashList would hold the rows in sight still, and so hide a new row above them.
const rowsMayMove = { disabled: true };

const ListContext = createContext<{
  list: RefObject<Pick<
    FlashListRef<unknown>,
    'getLayout' | 'getWindowSize' | 'getAbsoluteLastScrollOffset'
  > | null>;
  painted: boolean;
} | null>(null);

/**
 * FlashList, as every long list in the app needs it. New rows in sight are painted before those
 * below them are drawn. A covered list stays as it was, or undrawn if it was never seen. FlashList
 * changes its layout while rendering, so its data must not be deferred.
 */
export function RecycledList<T>({
  subject,
  drawDistance,
  ...props
}: RecycledListProps<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  const covered = useIsCovered();
  const first = props.data?.[0];
  const painted = usePainted(`${subject} ${first && props.keyExtractor?.(first, 0)}`);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  return (
    <ListContext value={useMemo(() => ({ list, painted }), [painted])}>
      <Held held={covered}>
        {!covered && (
          <FlashList
            ref={list}
            CellRendererComponent={Cell}
            maintainVisibleContentPosition={rowsMayMove}
            keyboardShouldPersistTaps="handled"
            drawDistance={painted ? drawDistance : 0}
            {...props}
          />
        )}
      </Held>
    </ListContext>
  );
}

type CellProps = ViewProps & { index: number };

function Cell({ onLayout, index, children, ...props }: CellProps): ReactNode {
  const { list, painted } = useContext(ListContext)!;
  const shown = list.current;
  const waits =
    !painted &&
    shown !== null &&
    (shown.getLayout(index)?.y ?? 0) >
      shown.getAbsoluteLastScrollOffset() + shown.getWindowSize().height;
  return (
    // A browser reports a row's size late, and FlashList throws if the row has gone by then.
    <View {...props} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)}>
      <Held held={waits}>{children}</Held>
    </View>
  );
}

/** Goes on showing what it did, for as long as it is held. */
const Held = memo(
  ({ children }: PropsWithChildren<{ held: boolean }>) => children,
  (_, { held }) => held,
);
