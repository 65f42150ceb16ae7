import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './appearance';
import type { ColorName } from './colors';

/** Import each from `lucide-react-native/icons/<name>`: the barrel adds megabytes. */
export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Drawing, size = 22, color = 'ink' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} strokeWidth={1.75} />
    </View>
  );
}
