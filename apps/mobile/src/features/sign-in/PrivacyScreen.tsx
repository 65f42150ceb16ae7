import { hostOf } from '@notebook/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '@/components/client';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Screen, ScreenContent, Text } from '@/ui';

const topics = [
  'device',
  'server',
  'photos',
  'people',
  'others',
  'notifications',
  'crashes',
  'leaving',
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { url } = useClient().ports.server;
  const host = url ? hostOf(url) : t('servers.unchosen');
  return (
    <Screen ground="surface">
      <DetailHeader title={t('account.privacy.title')} parent="/" />
      <ScreenContent>
        {/* Focusable, so that a keyboard can scroll the page. */}
        <View role="article" tabIndex={0} style={styles.topics}>
          <Text variant="writing">{t('account.privacy.lead')}</Text>
          {topics.map((topic) => (
            <View key={topic} style={styles.topic}>
              <Text role="heading" aria-level={2} variant="heading">
                {t(`account.privacy.${topic}.title`)}
              </Text>
              <Text variant="writing" color="muted">
                {t(`account.privacy.${topic}.text`, { host })}
              </Text>
            </View>
          ))}
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ topics: { gap: 24 }, topic: { gap: 4 } });
