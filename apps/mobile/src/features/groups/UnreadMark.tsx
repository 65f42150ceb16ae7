import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, textSize, useColors } from '@/ui';

interface UnreadMarkProps {
  label: string;
  /** For a label that is only a number. */
  spoken?: string;
}

export function UnreadMark({ label, spoken = label }: UnreadMarkProps): ReactNode {
  return (
    <View
      role="img"
      aria-label={spoken}
      style={[styles.mark, { backgroundColor: useColors().accent }]}
    >
      <Text variant="chip" color="onAccent" center style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    maxWidth: '45%',
    minWidth: 22,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 11,
  },
  label: { ...textSize(12, 16), fontWeight: '600' },
});
