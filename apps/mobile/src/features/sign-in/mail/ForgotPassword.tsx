import { resetRequestSchema } from '@notebook/model';
import { useCallback, useState, type ReactNode } from 'react';
import { EmailField, Fields } from '@/components/account/Fields';
import { useAccountForm } from '@/components/account/useAccountForm';
import { unsentWords, useMailDelivery } from '@/components/account/useMailDelivery';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui';
import { FrontPage, Lead } from '../front/FrontPage';

interface Request {
  email: string;
  receipt: string;
}

export function ForgotPassword({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const [request, setRequest] = useState<Request | null>(null);
  const form = useAccountForm(resetRequestSchema, { email }, async ({ email }) => {
    setRequest({ email, receipt: await session.requestPasswordReset(email) });
  });
  return (
    <FrontPage onBack={onBack}>
      {request ? (
        <ResetMail {...request} onRetry={() => setRequest(null)} />
      ) : (
        <>
          <Lead title={t('account.reset.title')} message={t('account.reset.message')} />
          <Fields form={form} submitLabel={t('account.reset.send')}>
            <EmailField autoFocus enterKeyHint="send" {...form.field('email')} />
          </Fields>
        </>
      )}
      <Button
        variant={request ? 'secondary' : 'text'}
        label={t('account.reset.back')}
        onPress={onBack}
      />
    </FrontPage>
  );
}

function ResetMail({ email, receipt, onRetry }: Request & { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const read = useCallback(() => session.resetDelivery(receipt), [session, receipt]);
  const { state = 'sending', contact } = useMailDelivery(read) ?? {};
  if (state === 'sent') {
    return (
      <Lead title={t('account.reset.sentTitle')} message={t('account.reset.sent', { email })} />
    );
  }
  return (
    <>
      <Lead
        title={t(state === 'sending' ? 'account.reset.sendingTitle' : 'account.reset.notSentTitle')}
        message={unsentWords(state, { contact, email }, t)}
      />
      {(state === 'failed' || state === 'unknown') && (
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </>
  );
}
