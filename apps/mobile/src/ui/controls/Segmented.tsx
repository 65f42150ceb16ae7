import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/appearance';
import { touchTarget } from '../theme/layout';
import type { ChoiceProps } from './Tabs';
import { Text } from '../Text';
import { Touchable } from '../taps/Touchable';

/** A setting with two to four values, all in sight. */
export function Segmented<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.sunken },
              selected && { backgroundColor: colors.accent },
            ]}
          >
            <Text variant="chip" center color={selected ? 'onAccent' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 12 },
  segment: {
    flexGrow: 1,
    minHeight: touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 4,
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 3,
  },
});
