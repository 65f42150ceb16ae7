import AppWindow from 'lucide-react-native/icons/app-window';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Screen } from '@/ui';

interface LaunchProblemProps {
  problem: 'other-tab' | 'failed';
  onRetry(): void;
}

export function LaunchProblem({ problem, onRetry }: LaunchProblemProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      {problem === 'other-tab' ? (
        <EmptyState
          icon={AppWindow}
          title={t('common.otherTab.title')}
          message={t('common.otherTab.message')}
        >
          <Button label={t('common.otherTab.action')} onPress={onRetry} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title={t('common.cannotOpen.title')}
          message={t('common.cannotOpen.message')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}
