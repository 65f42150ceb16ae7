import { memo, type ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { Touchable, useColorStyles } from '@/ui';
import { useDetailBeside, useOpenDetail } from './SplitView';

/** Makes a row one of several that can be selected. */
export interface RowSelection {
  /** Undefined while nothing is being selected. */
  ticked: boolean | undefined;
  /** `asRun` also takes the rows from the one ticked last. */
  tick(asRun: boolean): void;
}

interface SplitRowProps {
  path: string;
  selection?: RowSelection;
  /** Called just before `path` is opened. With true it has shown the row in its own way. */
  onOpen?(): boolean | void;
  style?: ViewStyle;
  children: ReactNode;
}

/** A row in a `SplitView`'s list, which opens `path` and is highlighted while that or a path below it is open beside it. */
export function SplitRow(props: SplitRowProps): ReactNode {
  return <DrawnRow {...props} isOpen={`${useDetailBeside()}/`.startsWith(`${props.path}/`)} />;
}

const DrawnRow = memo(function DrawnRow({
  path,
  isOpen,
  selection,
  onOpen,
  style,
  children,
}: SplitRowProps & { isOpen: boolean }): ReactNode {
  const { border, ground } = useColorStyles();
  const openDetail = useOpenDetail();
  const ticked = selection?.ticked;
  const isSelecting = ticked !== undefined;

  function press({ nativeEvent }: Partial<GestureResponderEvent> = {}) {
    // Only a browser's events say which keys are held.
    const { shiftKey = false, ctrlKey, metaKey } = (nativeEvent ?? {}) as Partial<MouseEvent>;
    if (selection && (isSelecting || shiftKey || ctrlKey || metaKey))
      return selection.tick(shiftKey);
    if (!onOpen?.()) openDetail(path);
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      selected={ticked}
      aria-current={isOpen || undefined}
      onPress={press}
      onLongPress={selection && (() => selection.tick(false))}
      style={[
        styles.row,
        selection && styles.selectable,
        style,
        border.line,
        (ticked ?? isOpen) && ground.accentSoft,
      ]}
    >
      {children}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 14, gap: 6, borderBottomWidth: 1 },
  // A long press or a Shift-click would select the row's words.
  selectable: { userSelect: 'none' },
});
