import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { touchTarget } from '../theme/layout';
import { mostGrowthOf, numberLook, type NumberButtonProps } from './numberButtonProps';
import { Text } from '../Text';
import { Touchable } from '../taps/Touchable';

export function NumberButton({ number, colors, ...props }: NumberButtonProps): ReactNode {
  const { ground, ink, outline = 'transparent' } = colors;
  return (
    <Touchable {...props} style={styles.target}>
      <Text
        center
        variant="chip"
        maxFontSizeMultiplier={mostGrowthOf(number)}
        style={[styles.face, { backgroundColor: ground, color: ink, borderColor: outline }]}
      >
        {number}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: numberLook.width, minHeight: touchTarget, padding: numberLook.gap },
  face: {
    paddingVertical: numberLook.padding,
    borderRadius: numberLook.radius,
    borderWidth: numberLook.outline,
    overflow: 'hidden',
  },
});
