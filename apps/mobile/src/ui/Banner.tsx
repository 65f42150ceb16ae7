import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { announce } from './announce';
import { useColors } from './theme/appearance';
import { useTextScale } from './theme/textScale';
import { Button } from './controls/Button';
import { Icon, type IconSource } from './Icon';
import { IconButton } from './controls/IconButton';
import { Text } from './Text';

const grounds = { neutral: 'sunken', accent: 'accentSoft', danger: 'dangerSoft' } as const;

// The action stands beside a message that then takes about three lines, and below a longer one.
const widthPerLetter = 2.4;
const leastWidth = 120;

interface BannerProps {
  message: string;
  tone?: keyof typeof grounds;
  icon?: IconSource;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays in the page, and is announced when it appears. */
export function Banner({
  message,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const ink = tone === 'danger' ? 'danger' : 'ink';
  const flexBasis = Math.max(leastWidth, message.length * widthPerLetter) * useTextScale();
  useEffect(() => announce(message), [message]);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[grounds[tone]] }, style]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={18} color={ink} />
        </View>
      )}
      <View style={styles.content}>
        <Text variant="small" color={ink} style={[styles.message, { flexBasis }]}>
          {message}
        </Text>
        {action && <Button variant="text" {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          size={18}
          color="muted"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: 12,
  },
  icon: { alignSelf: 'flex-start', paddingTop: 12 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', paddingVertical: 10 },
  dismiss: { marginHorizontal: -8 },
});
