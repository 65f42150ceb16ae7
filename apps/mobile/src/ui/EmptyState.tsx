import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { useColors } from './theme/appearance';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** For empty, offline and error states alike. Fills and centres in its parent. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.middle}>
      <View style={[styles.emblem, { backgroundColor: colors.accentSoft }]}>
        <Icon icon={icon} size={28} color="accent" />
      </View>
      <Text role="heading" variant="title" center style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" color="muted" center style={styles.words}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function Loading({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.middle}>
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Text variant="small" color="muted" center>
        {label ?? t('common.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 8 },
  emblem: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
  words: { maxWidth: 320 },
  actions: { maxWidth: '100%', marginTop: 12, gap: 4 },
});
