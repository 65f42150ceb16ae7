import type { ListItem } from '@notebook/model';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { ItemRow, itemListProps, type ItemActions, type ItemsViewProps } from './ItemRow';
import { useScrollToAdded } from './useScrollToAdded';

export function DraggableItems({ items, actions }: ItemsViewProps): ReactNode {
  // Sideways movement is left to the system's swipe back.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-2, 2]));
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => <DraggableRow item={item} actions={actions} />,
    [actions],
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <ReorderableList
        {...itemListProps}
        {...useScrollToAdded(items)}
        data={items}
        renderItem={renderItem}
        panGesture={pan}
        contentContainerStyle={[itemListProps.contentContainerStyle, useRemeasuring(items)]}
        onReorder={({ from, to }) => items[from] && actions.move(items[from], to)}
      />
    </GestureHandlerRootView>
  );
}

function DraggableRow(props: { item: ListItem; actions: ItemActions }): ReactNode {
  return <ItemRow {...props} onGrab={useReorderableDrag()} />;
}

/**
 * The list learns where its rows are from `onLayout`, which a browser fires only when a row's size
 * changes, not when it shifts. Changing every row's width by less than a pixel makes it fire.
 */
function useRemeasuring(items: ListItem[]): { paddingRight: number } {
  const [measured, setMeasured] = useState({ items, odd: false });
  if (measured.items !== items) setMeasured({ items, odd: !measured.odd });
  return { paddingRight: measured.odd ? 0.1 : 0 };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
