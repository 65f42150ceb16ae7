import CloudOff from 'lucide-react-native/icons/cloud-off';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { goBack } from '@/components/navigation';
import { useOnDemand } from '@/components/useOnDemand';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Loading, Screen, ScreenContent } from '@/ui';

const load = () => import('./screens');

/** A route whose screen is not in a browser's first script. */
export function laterScreen(name: keyof Awaited<ReturnType<typeof load>>): ComponentType {
  return function LaterScreen(): ReactNode {
    const { t } = useTranslation();
    const { loaded, retry } = useOnDemand(load);
    if (typeof loaded !== 'string') return createElement(loaded[name]);
    return (
      <Screen>
        <ScreenContent>
          {loaded === 'loading' ? (
            <Loading />
          ) : (
            <EmptyState
              icon={CloudOff}
              title={t('common.notLoaded.title')}
              message={t('common.notLoaded.message')}
            >
              <Button label={t('common.tryAgain')} onPress={retry} />
              <Button variant="text" label={t('common.back')} onPress={() => goBack()} />
            </EmptyState>
          )}
        </ScreenContent>
      </Screen>
    );
  };
}

/** Has them ready before they are asked for, and before the signal is lost. */
export function LoadLaterScreens(): null {
  useOnDemand(load);
  return null;
}
