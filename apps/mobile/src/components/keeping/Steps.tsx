import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui';

export function Steps({ steps }: { steps: string[] }): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <Text variant="small" color="muted">{`${index + 1}.`}</Text>
          <Text variant="small" style={styles.words}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  step: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
});
