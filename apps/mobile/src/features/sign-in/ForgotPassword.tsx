import { resetRequestSchema } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { EmailField, Fields } from '@/components/account/Fields';
import { useAccountForm } from '@/components/account/useAccountForm';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui';
import { FrontPage, Lead } from './FrontPage';

export function ForgotPassword({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useAccountForm(resetRequestSchema, { email }, async (request) => {
    await session.requestPasswordReset(request.email);
    setSentTo(request.email);
  });
  return (
    <FrontPage onBack={onBack}>
      {sentTo ? (
        <Lead
          title={t('account.reset.sentTitle')}
          message={t('account.reset.sent', { email: sentTo })}
        />
      ) : (
        <>
          <Lead title={t('account.reset.title')} message={t('account.reset.message')} />
          <Fields form={form} submitLabel={t('account.reset.send')}>
            <EmailField autoFocus enterKeyHint="send" {...form.field('email')} />
          </Fields>
        </>
      )}
      <Button
        variant={sentTo ? 'secondary' : 'text'}
        label={t('account.reset.back')}
        onPress={onBack}
      />
    </FrontPage>
  );
}
