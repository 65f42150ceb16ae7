import type { ListItem } from '@notebook/model';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

type ScrollProps = Pick<FlatListProps<ListItem>, 'onContentSizeChange' | 'onViewableItemsChanged'>;

/** Props for the list. Rows are drawn in instalments, so it follows the end until the new row shows. */
export function useScrollToAdded(
  items: ListItem[],
): ScrollProps & { ref: RefObject<FlatList<ListItem> | null> } {
  const ref = useRef<FlatList<ListItem>>(null);
  const before = useRef(items);
  const sought = useRef<string | null>(null);
  useEffect(() => {
    const last = items.at(-1);
    if (items === before.current) return;
    sought.current = last && !before.current.some(({ id }) => id === last.id) ? last.id : null;
    before.current = items;
    if (sought.current) ref.current?.scrollToEnd({ animated: false });
  }, [items]);
  const [handlers] = useState<ScrollProps>(() => ({
    onContentSizeChange(_width, height) {
      if (sought.current) ref.current?.scrollToOffset({ offset: height, animated: false });
    },
    onViewableItemsChanged({ viewableItems }) {
      if (viewableItems.some(({ key }) => key === sought.current)) sought.current = null;
    },
  }));
  return { ref, ...handlers };
}
