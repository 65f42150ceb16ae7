import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../taps/Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-label'
> {
  label: string;
  /** A second line. */
  detail?: string;
  icon?: IconSource;
  leading?: ReactNode;
  /** Controls at the end, outside the part that is tapped. */
  trailing?: ReactNode;
  /** Shows that tapping leads somewhere. */
  chevron?: boolean;
  danger?: boolean;
  /** Makes it a radio button, or with `role="checkbox"` a checkbox. */
  selected?: boolean;
}

export function Row({
  label,
  detail,
  icon,
  leading,
  trailing,
  chevron,
  danger,
  ...touchable
}: RowProps): ReactNode {
  const [on, off] = touchable.role === 'checkbox' ? [SquareCheck, Square] : [Check, null];
  const mark = touchable.selected ? on : off;
  const content = (
    <>
      {icon && <Icon icon={icon} size={20} color={danger ? 'danger' : 'muted'} />}
      {leading}
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'ink'}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {mark && <Icon icon={mark} size={20} color={touchable.selected ? 'accent' : 'muted'} />}
      {chevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {touchable.onPress ? (
        <Touchable
          role={touchable.selected === undefined ? 'button' : 'radio'}
          {...touchable}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 8, maxWidth: '60%' },
});
