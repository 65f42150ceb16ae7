import { createContext, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { ItemRow, itemListProps, type ItemsViewProps } from './ItemRow';
import { useScrollToAdded } from './useScrollToAdded';

/** Everything but dragging, for which the menu's "Move up" and "Move down" stand in. */
function StillItems({ items, actions }: ItemsViewProps): ReactNode {
  return (
    <FlatList
      {...itemListProps}
      {...useScrollToAdded(items)}
      data={items}
      renderItem={({ item }) => <ItemRow item={item} actions={actions} />}
    />
  );
}

export const ItemsViewContext = createContext<ComponentType<ItemsViewProps>>(StillItems);

/** The animation libraries that dragging needs are large, so a browser fetches them on demand. */
export function useLoadedItemsView(isNeeded: boolean): ComponentType<ItemsViewProps> {
  const [view, setView] = useState<ComponentType<ItemsViewProps>>(() => StillItems);
  useEffect(() => {
    if (!isNeeded) return;
    import('./DraggableItems').then(
      ({ DraggableItems }) => setView(() => DraggableItems),
      () => {
        // Offline before the app was stored on the device.
      },
    );
  }, [isNeeded]);
  return view;
}
