import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable, usePaints } from '@/ui';
import { useDetailBeside, useOpenDetail } from './SplitView';

interface SplitRowProps {
  path: string;
  children: ReactNode;
}

/** A row in a `SplitView`'s list, which opens `path` and is highlighted while that or a path below it is open beside it. */
export function SplitRow(props: SplitRowProps): ReactNode {
  return <DrawnRow {...props} isOpen={`${useDetailBeside()}/`.startsWith(`${props.path}/`)} />;
}

const DrawnRow = memo(function DrawnRow({
  path,
  isOpen,
  children,
}: SplitRowProps & { isOpen: boolean }): ReactNode {
  const { border, ground } = usePaints();
  const openDetail = useOpenDetail();
  return (
    <Touchable
      aria-current={isOpen || undefined}
      onPress={() => openDetail(path)}
      style={[styles.row, border.line, isOpen && ground.accentSoft]}
    >
      {children}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 14, gap: 6, borderBottomWidth: 1 },
});
