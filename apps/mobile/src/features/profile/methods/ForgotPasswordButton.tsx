import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui';

/** For a dialog that asks for the password. `onLeave` closes it. */
export function ForgotPasswordButton({ onLeave }: { onLeave(): void }): ReactNode {
  const { t } = useTranslation();
  function askForReset() {
    onLeave();
    router.push('/sign-in?mode=forgot');
  }
  return <Button variant="text" label={t('account.signIn.forgot')} onPress={askForReset} />;
}
