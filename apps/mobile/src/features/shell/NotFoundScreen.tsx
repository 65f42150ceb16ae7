import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.action')} onPress={() => router.replace('/notes')} />
      </EmptyState>
    </Screen>
  );
}
