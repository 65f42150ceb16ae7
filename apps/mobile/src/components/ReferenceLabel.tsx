import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, textSize, useColors } from '@/ui';

interface ReferenceLabelProps {
  /** A reference's label, or a count such as "+2". */
  label: string;
  /** The size for a row of a list. */
  small?: boolean;
  trailing?: ReactNode;
}

/** How a reference looks. `ReferenceChip` is the one that can be tapped. */
export function ReferenceLabel({ label, small, trailing }: ReferenceLabelProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.label, small && styles.small, { backgroundColor: colors.referenceGround }]}
    >
      <Text
        variant="chip"
        color="reference"
        numberOfLines={small ? 1 : 2}
        style={[styles.text, small && styles.smallText]}
      >
        {label}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  small: { minHeight: 22, paddingHorizontal: 7, borderRadius: 6 },
  text: { fontWeight: '600', flexShrink: 1 },
  smallText: textSize(12, 16),
});
