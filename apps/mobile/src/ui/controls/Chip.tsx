import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../theme/appearance';
import { Dot } from '../Dot';
import { Icon, type IconSource } from '../Icon';
import { touchTarget } from '../theme/layout';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../taps/Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconSource;
  /** A tag's colour. */
  dot?: string;
  /** For "+ Tag" and the like. */
  quiet?: boolean;
  /** Shows a cross: tapping the chip removes it. Give it an `aria-label` that says so. */
  removable?: boolean;
}

/** Drawn 32 pt tall inside a full touch target, so rows of chips need no gap between them. */
export function Chip({
  label,
  icon,
  dot,
  quiet,
  removable,
  style,
  ...props
}: ChipProps): ReactNode {
  const colors = useColors();
  const ink = props.selected ? 'background' : quiet ? 'muted' : 'ink';
  const look = props.selected
    ? { backgroundColor: colors.ink, borderColor: colors.ink }
    : { borderColor: colors.line };
  return (
    <Touchable {...props} style={[styles.target, style]}>
      <View style={[styles.chip, look]}>
        {icon && <Icon icon={icon} size={15} color={ink} />}
        {dot && <Dot color={dot} />}
        <Text variant="chip" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {removable && <Icon icon={X} size={14} color="muted" />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  target: {
    minHeight: touchTarget,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 32,
    minWidth: touchTarget,
    paddingHorizontal: 12,
    borderRadius: 999,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
