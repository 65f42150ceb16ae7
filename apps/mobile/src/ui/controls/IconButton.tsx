import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme/appearance';
import type { ColorName } from '../theme/colors';
import { Icon, type IconSource } from '../Icon';
import { touchTarget } from '../theme/layout';
import { Touchable, type TouchableProps } from '../taps/Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconSource;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'ink',
  size,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, props.selected && { backgroundColor: colors.sunken }, style]}
    >
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
