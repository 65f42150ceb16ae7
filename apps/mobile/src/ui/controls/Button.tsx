import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../theme/appearance';
import type { ColorName } from '../theme/colors';
import { Icon, type IconSource } from '../Icon';
import { touchTarget } from '../theme/layout';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../taps/Touchable';

interface Look {
  ink: ColorName;
  ground?: ColorName;
  border?: ColorName;
}

const looks = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'ink', border: 'line' },
  text: { ink: 'accent' },
  danger: { ink: 'surface', ground: 'danger' },
  dangerText: { ink: 'danger' },
} satisfies Record<string, Look>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** `primary` is for the one main action of a screen. */
  variant?: keyof typeof looks;
  icon?: IconSource;
  trailingIcon?: IconSource;
  /** Waiting for the server. Personal edits are instant and never use it. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  busy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ink, ground, border }: Look = looks[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[
        styles.button,
        !ground && !border && styles.bare,
        ground && { backgroundColor: colors[ground] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} center style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  bare: { paddingHorizontal: 8 },
  label: { flexShrink: 1 },
});
