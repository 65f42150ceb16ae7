import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './appearance';
import type { ColorName } from './colors';
import { touchTarget } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const columns = 7;

/** Lays `NumberCell`s out seven to a row: chapters, verses, days. */
export function NumberGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

interface NumberCellProps extends Omit<TouchableProps, 'children' | 'style'> {
  number: number;
  /** Any colour. Without one the cell is sunken, or the accent when selected. */
  ground?: string;
  ink?: ColorName;
  outlined?: boolean;
}

export function NumberCell({
  number,
  ground,
  ink,
  outlined,
  ...props
}: NumberCellProps): ReactNode {
  const colors = useColors();
  const backgroundColor = ground ?? (props.selected ? colors.accent : colors.sunken);
  const outline = backgroundColor === colors.accent ? colors.ink : colors.accent;
  return (
    <Touchable {...props} style={styles.target}>
      <View
        style={[styles.cell, { backgroundColor, borderColor: outlined ? outline : 'transparent' }]}
      >
        <Text
          variant="chip"
          maxFontSizeMultiplier={1.5}
          color={ink ?? (props.selected ? 'onAccent' : 'ink')}
        >
          {number}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  target: { width: `${Math.floor(10_000 / columns) / 100}%`, minHeight: touchTarget, padding: 3 },
  cell: {
    flexGrow: 1,
    borderRadius: 8,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
