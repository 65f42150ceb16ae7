import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme/appearance';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = total > 0 ? (100 * value) / total : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4, overflow: 'hidden' } });
