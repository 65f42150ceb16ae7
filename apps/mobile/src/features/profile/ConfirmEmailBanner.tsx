import type { AccountStore } from '@notebook/client';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState, type ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { unsentWords, useMailDelivery } from '@/components/account/useMailDelivery';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';

interface ConfirmEmailBannerProps {
  account: AccountStore;
  email: string;
}

/** Asks for the address to be confirmed, and says what became of the link. */
export function ConfirmEmailBanner({ account, email }: ConfirmEmailBannerProps): ReactNode {
  const { t } = useTranslation();
  const { run } = useAccountAction();
  const follow = () => () => account.verificationDelivery();
  const [read, setRead] = useState(follow);
  const { state = 'unknown', contact } = useMailDelivery(read) ?? {};
  // A new reader follows the new mail.
  const resend = () => run(() => account.resendVerification().then(() => setRead(follow)));

  const fate =
    state === 'sent'
      ? t('account.verify.resent', { email })
      : state !== 'unknown' && unsentWords(state, { contact, email }, t);
  return (
    <Banner
      icon={MailWarning}
      message={[t('account.verify.waiting'), fate].filter(Boolean).join(' ')}
      action={{ label: t('account.verify.resend'), onPress: resend }}
    />
  );
}
