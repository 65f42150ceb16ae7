import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, useState, type ReactNode } from 'react';
import { useExport } from '@/components/account/useExport';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { restartApp } from '@/platform/crashes';
import { Button, EmptyState, Loading, Screen, ScreenContent } from '@/ui';
import { ShareCrashLogButton } from './ShareCrashLogButton';

/** Drafts live in the stores, so they outlast the screens. It says "saved" only once they are. */
export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const { workspace } = useClient().session;
  const exporting = useExport();
  const [writing, setWriting] = useState<'safe' | 'unsaved' | null>(null);
  useEffect(() => {
    Promise.resolve(workspace?.notebook.flush()).then(
      () => setWriting('safe'),
      () => setWriting('unsaved'),
    );
  }, [workspace]);

  return (
    <Screen>
      <ScreenContent>
        {writing === null ? (
          <Loading />
        ) : (
          <EmptyState
            icon={LifeBuoy}
            title={t('account.crash.title')}
            message={t(`account.crash.${writing}`)}
          >
            <Button label={t('account.crash.restart')} onPress={restartApp} />
            {workspace && <Button variant="text" {...exporting} />}
            <ShareCrashLogButton variant="text" />
          </EmptyState>
        )}
      </ScreenContent>
    </Screen>
  );
}
