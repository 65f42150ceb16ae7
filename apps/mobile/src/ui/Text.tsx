import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColorStyles } from './theme/colorStyles';
import { cappedSize, mostGrowth, typography, type TextVariant } from './theme/typography';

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
        useColorStyles().ink[color],
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
