import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useSingleTap, type SeriesProps } from './singleTaps';
import { toggleProps } from './toggleProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'>, SeriesProps {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** On or off, told to screen readers in the way that suits the role. */
  selected?: boolean;
}

/** The base of all that can be tapped: a button unless told otherwise, dimmed while pressed. */
export function Touchable({
  style,
  role = 'button',
  selected,
  series,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const press = useSingleTap(onPress, series);
  return (
    <Pressable
      role={role}
      {...toggleProps(role, selected)}
      {...props}
      onPress={onPress && press}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.4 },
      ]}
    />
  );
}
