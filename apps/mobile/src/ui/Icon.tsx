import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { useColors } from './theme/appearance';
import type { ColorName } from './theme/colors';

/** Import each from `lucide-react-native/icons/<name>`: the barrel adds megabytes. */
export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
}

const unshrinking = { flexShrink: 0 };

export const Icon = memo(function Icon({
  icon: Drawing,
  size = 22,
  color = 'ink',
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Drawing aria-hidden size={size} color={colors[color]} strokeWidth={1.75} style={unshrinking} />
  );
});
