import {
  createContext,
  useContext,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { centeredColumn } from '@/ui';

const margin = 8;

interface Page {
  /** The part in which someone is typing. */
  hold(part: View | null): void;
  reveal(): void;
}

const PageContext = createContext<Page | null>(null);

/** For a field inside an `InView`. */
export const FocusHandlers = createContext<{ onFocus(): void; onBlur(): void } | null>(null);

/** Scrolls just enough to keep an `InView` in sight, as the keyboard rises and the text grows. */
export function InViewPage({
  page,
  children,
}: PropsWithChildren<{ page: RefObject<ScrollView | null> }>): ReactNode {
  const content = useRef<View>(null);
  const state = useRef({ part: null as View | null, top: 0, height: 0 });
  const control = useMemo((): Page => {
    function reveal() {
      state.current.part?.measureLayout(content.current!, (_left, start, _width, length) => {
        const { top, height } = state.current;
        // Where both cannot fit, the field wins over its question.
        const y = Math.max(Math.min(top, start - margin), start + length + margin - height, 0);
        if (y !== top) page.current?.scrollTo({ y, animated: false });
      });
    }
    function hold(part: View | null) {
      state.current.part = part;
      reveal();
    }
    return { hold, reveal };
  }, [page]);
  return (
    <ScrollView
      ref={page}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (state.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        state.current.height = nativeEvent.layout.height;
        control.reveal();
      }}
    >
      <View
        ref={content}
        collapsable={false}
        onLayout={control.reveal}
        style={[centeredColumn, { gap: 16, paddingTop: 4, paddingBottom: 24 }]}
      >
        <PageContext value={control}>{children}</PageContext>
      </View>
    </ScrollView>
  );
}

/** A field together with what must be seen while writing in it. */
export function InView({ children, style }: ViewProps): ReactNode {
  const page = useContext(PageContext);
  const outer = useContext(FocusHandlers);
  const view = useRef<View>(null);
  const own = useMemo(
    () => ({ onFocus: () => page?.hold(view.current), onBlur: () => page?.hold(null) }),
    [page],
  );
  return (
    <View ref={view} collapsable={false} style={style}>
      <FocusHandlers value={outer ?? own}>{children}</FocusHandlers>
    </View>
  );
}
