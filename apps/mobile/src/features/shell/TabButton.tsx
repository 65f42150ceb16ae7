import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Dot, Icon, Text, Touchable, useColors, type IconSource } from '@/ui';

interface TabButtonProps {
  icon: IconSource;
  label: string;
  /** Left out for Tools and Profile, which are no tabs. */
  selected?: boolean;
  /** How many things wait there. */
  waiting?: number;
  onPress(): void;
}

export function TabButton({
  icon,
  label,
  selected,
  waiting = 0,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'tab'}
      aria-label={
        waiting > 0 ? t('common.places.waiting', { place: label, count: waiting }) : label
      }
      selected={selected}
      onPress={onPress}
      style={styles.button}
    >
      <View>
        <Icon icon={icon} color={color} />
        {waiting > 0 && (
          <View style={styles.badge}>
            <Dot color={colors.accent} />
          </View>
        )}
      </View>
      {/* Five labels share a phone's width, so like the systems' own tab bars they barely grow. */}
      <Text
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.label, selected && styles.selected]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 62,
    minHeight: 62,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  badge: { position: 'absolute', top: -2, right: -7 },
  label: { fontSize: 11, lineHeight: 14 },
  selected: { fontWeight: '700' },
});
