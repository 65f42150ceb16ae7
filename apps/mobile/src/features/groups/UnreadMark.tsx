import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, textSize, useColors } from '@/ui';

export function UnreadMark({ label }: { label: string }): ReactNode {
  return (
    <View style={[styles.mark, { backgroundColor: useColors().accent }]}>
      <Text variant="chip" color="onAccent" center style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { maxWidth: '45%', paddingHorizontal: 8, paddingVertical: 3, borderRadius: 11 },
  label: { ...textSize(12, 16), fontWeight: '600' },
});
