import type { ListItem } from '@notebook/model';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ReferenceChip } from '@/components/references/ReferenceChip';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { centeredColumn, Icon, IconButton, Text, Touchable, touchTarget, useColors } from '@/ui';

export interface ItemActions {
  move(item: ListItem, toIndex: number): void;
  editNote(item: ListItem): void;
  showOptions(item: ListItem): void;
}

export interface ItemsViewProps {
  items: ListItem[];
  actions: ItemActions;
}

interface ItemRowProps {
  item: ListItem;
  actions: ItemActions;
  /** Starts a drag. Absent while dragging is not available. */
  onGrab?(): void;
}

export const ItemRow = memo(function ItemRow({ item, actions, onGrab }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const passage = useReferenceLabel()(item.reference);
  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      {/* Screen readers and keyboards reorder through the options instead. */}
      <View
        aria-hidden
        testID={onGrab && 'drag-handle'}
        onPointerDown={({ nativeEvent }) => nativeEvent.button === 0 && onGrab?.()}
        onTouchStart={onGrab}
        style={[styles.handle, onGrab ? grabbable : styles.inert]}
      >
        <Icon icon={GripVertical} size={20} color="muted" />
      </View>
      <View style={styles.words}>
        <ReferenceChip reference={item.reference} />
        {item.note !== '' && (
          <Touchable
            accessibilityHint={t('lists.item.editNote')}
            onPress={() => actions.editNote(item)}
            style={styles.note}
          >
            <Text variant="writing">{item.note}</Text>
          </Touchable>
        )}
      </View>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t('lists.item.options', { passage })}
        onPress={() => actions.showOptions(item)}
      />
    </View>
  );
});

// Without `touchAction` a browser takes a finger on the handle for a scroll.
const grabbable = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
} as object as ViewStyle;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: 6, paddingLeft: 0, borderBottomWidth: 1 },
  handle: { width: touchTarget, paddingTop: 12, alignItems: 'center' },
  inert: { opacity: 0.3 },
  words: { flex: 1, alignItems: 'flex-start' },
  note: { alignSelf: 'stretch', minHeight: 36, paddingBottom: 8 },
  list: { ...centeredColumn, paddingHorizontal: 0, paddingBottom: 24 },
});

/** Only the rows near the screen exist, so 500 items open as quickly as 10. */
export const itemListProps = {
  keyExtractor: (item: ListItem) => item.id,
  initialNumToRender: 8,
  maxToRenderPerBatch: 4,
  windowSize: 11,
  contentContainerStyle: styles.list,
};
