import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from './colors';
import { touchTarget } from './layout';
import { usePaints } from './paints';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const columns = 7;

/** Lays `NumberCell`s out seven to a row: chapters, verses, days. */
export function NumberGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

interface NumberCellProps extends Omit<TouchableProps, 'children' | 'style'> {
  number: number;
  /** Without one the cell is sunken, or the accent when selected. */
  ground?: ColorName;
  /** Any other colour, in place of the ground. */
  tint?: string;
  ink?: ColorName;
  outlined?: boolean;
}

export function NumberCell({
  number,
  ground,
  tint,
  ink,
  outlined,
  ...props
}: NumberCellProps): ReactNode {
  const paints = usePaints();
  const named = ground ?? (props.selected ? 'accent' : 'sunken');
  return (
    <Touchable {...props} style={styles.target}>
      <Text
        center
        variant="chip"
        maxFontSizeMultiplier={number < 100 ? 1.5 : 1.25}
        color={ink ?? (props.selected ? 'onAccent' : 'ink')}
        style={[
          styles.cell,
          tint ? { backgroundColor: tint } : paints.ground[named],
          outlined && paints.border[named === 'accent' ? 'ink' : 'accent'],
        ]}
      >
        {number}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  target: { width: `${Math.floor(10_000 / columns) / 100}%`, minHeight: touchTarget, padding: 3 },
  cell: {
    paddingVertical: 8,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: 'transparent',
    overflow: 'hidden',
  },
});
