import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useTranslation } from '@/i18n/useTranslation';
import { shareFile } from '@/platform/otherApps/shareSheet';
import { Button, type ButtonProps } from '@/ui';
import { useCrashLog } from './useCrashLog';

export function ShareCrashLogButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const crashLog = useCrashLog();
  const { run } = useAccountAction();

  async function share() {
    const version = `Version ${Constants.expoConfig?.version}`;
    const content = [version, ...(await crashLog.read())].join('\n\n');
    await shareFile({ name: 'crash-log.txt', mimeType: 'text/plain', content });
  }

  return <Button variant={variant} label={t('account.crash.share')} onPress={() => run(share)} />;
}
