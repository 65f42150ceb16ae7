import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, textSize, useColorStyles } from '@/ui';

interface ReferenceLabelProps {
  /** A reference's label, or a count such as "+2". */
  label: string;
  /** The size for a row of a list. */
  small?: boolean;
  /** Outlined, beside a note's main passage. */
  quiet?: boolean;
  /** Leaves room at its end for an arrow that is laid over it. */
  beforeArrow?: boolean;
}

/** How a reference looks. `ReferenceChip` is the one that can be tapped. */
export const ReferenceLabel = memo(function ReferenceLabel({
  label,
  small,
  quiet,
  beforeArrow,
}: ReferenceLabelProps): ReactNode {
  const { ground, border } = useColorStyles();
  return (
    <Text
      variant="chip"
      color="reference"
      numberOfLines={small ? 1 : undefined}
      style={[
        styles.label,
        small && styles.small,
        quiet ? [styles.quiet, border.line] : ground.referenceGround,
        beforeArrow && styles.beforeArrow,
      ]}
    >
      {label}
    </Text>
  );
});

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
    overflow: 'hidden',
    fontWeight: '600',
  },
  small: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: 6, ...textSize(12, 16) },
  quiet: { borderWidth: 1, paddingHorizontal: 9, paddingVertical: 6 },
  beforeArrow: { minWidth: 80, paddingRight: 28 },
});
