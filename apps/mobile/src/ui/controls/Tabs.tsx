import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/appearance';
import { touchTarget } from '../theme/layout';
import { Text } from '../Text';
import { Touchable } from '../taps/Touchable';

export interface ChoiceProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

interface TabsProps<T> extends ChoiceProps<T> {
  /** Without the hairline under the row. */
  bare?: boolean;
}

/** Underlined tabs that switch what a screen shows. */
export function Tabs<T>({ label, options, value, onChange, bare }: TabsProps<T>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.tabs, { borderColor: bare ? 'transparent' : colors.line }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: selected ? colors.accent : 'transparent' }]}
          >
            <Text variant="label" color={selected ? 'ink' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, borderBottomWidth: 1 },
  tab: {
    minHeight: touchTarget,
    paddingTop: 6,
    justifyContent: 'center',
    borderBottomWidth: 2,
    marginBottom: -1,
  },
});
