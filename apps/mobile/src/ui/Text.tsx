import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './colors';
import { usePaints } from './paints';
import { cappedSize, mostGrowth, typography, type TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  center,
  maxFontSizeMultiplier = mostGrowth[variant],
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        cappedSize(typography[variant], maxFontSizeMultiplier),
        usePaints().ink[color],
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
