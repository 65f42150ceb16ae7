import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './appearance';
import type { ColorName } from './colors';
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
  const colors = useColors();
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        cappedSize(typography[variant], maxFontSizeMultiplier),
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
