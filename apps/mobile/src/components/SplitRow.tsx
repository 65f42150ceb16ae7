import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable, useColors } from '@/ui';
import { useOpenDetail } from './SplitView';

interface SplitRowProps {
  path: string;
  children: ReactNode;
}

/** A row in a `SplitView`'s list, which opens `path` and is highlighted while that or a path below it is open. */
export function SplitRow({ path, children }: SplitRowProps): ReactNode {
  const colors = useColors();
  const openDetail = useOpenDetail();
  const isOpen = `${usePathname()}/`.startsWith(`${path}/`);
  return (
    <Touchable
      aria-current={isOpen || undefined}
      onPress={() => openDetail(path)}
      style={[
        styles.row,
        { borderColor: colors.line },
        isOpen && { backgroundColor: colors.accentSoft },
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 14, gap: 6, borderBottomWidth: 1 },
});
