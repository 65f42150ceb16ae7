import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/appearance';
import type { ColorName } from '../theme/colors';
import { NumberButton } from './NumberButton';
import { numberLook, type NumberButtonProps } from './numberButtonProps';

/** Lays `NumberCell`s out seven to a row: chapters, verses, days. */
export function NumberGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

interface NumberCellProps extends Omit<NumberButtonProps, 'colors'> {
  /** Without one the cell is sunken, or the accent when selected. */
  ground?: ColorName;
  /** Any other colour, in place of the ground. */
  tint?: string;
  ink?: ColorName;
  outlined?: boolean;
}

export function NumberCell({ ground, tint, ink, outlined, ...props }: NumberCellProps): ReactNode {
  const palette = useColors();
  const named = ground ?? (props.selected ? 'accent' : 'sunken');
  const colors = {
    ground: tint ?? palette[named],
    ink: palette[ink ?? (props.selected ? 'onAccent' : 'ink')],
    outline: outlined ? palette[named === 'accent' ? 'ink' : 'accent'] : undefined,
  };
  return <NumberButton {...props} colors={colors} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -numberLook.gap },
});
