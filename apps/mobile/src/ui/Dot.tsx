import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const Dot = memo(function Dot({ color, size }: { color: string; size?: number }): ReactNode {
  return (
    <View
      style={[styles.dot, { backgroundColor: color }, !!size && { width: size, height: size }]}
    />
  );
});

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 999 } });
