import { passwordResetSchema } from '@notebook/model';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Fields, PasswordField } from '@/components/account/Fields';
import { refusalCodeOf } from '@/components/account/problemWords';
import { useAccountForm } from '@/components/account/useAccountForm';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, useToast } from '@/ui';
import { enterApp } from './enterApp';
import { FrontPage, Lead } from './FrontPage';
import { useMailToken } from './useMailToken';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { session } = useClient();
  const token = useMailToken();
  const [deadToken, setDeadToken] = useState('');
  const form = useAccountForm(passwordResetSchema, { token, password: '' }, async (reset) => {
    try {
      await session.resetPassword(reset);
    } catch (error) {
      if (refusalCodeOf(error) === 'link-expired') return setDeadToken(token);
      // The password was changed, and the account that is open here stays open.
      if (refusalCodeOf(error) !== 'other-account') throw error;
    }
    toast({ message: t('account.reset.done') });
    enterApp();
  });

  if (!token || token === deadToken) {
    const askAgain = () => router.replace('/sign-in?mode=forgot');
    return (
      <FrontPage>
        <Lead title={t('account.reset.title')} message={t('account.problems.link-expired')} />
        <Button label={t('account.reset.askAgain')} onPress={askAgain} />
      </FrontPage>
    );
  }
  return (
    <FrontPage>
      <Lead title={t('account.reset.chooseTitle')} message={t('account.reset.chooseMessage')} />
      <Fields form={form} submitLabel={t('account.reset.save')}>
        <PasswordField
          isNew
          autoFocus
          label={t('account.fields.newPassword')}
          {...form.field('password')}
        />
      </Fields>
    </FrontPage>
  );
}
