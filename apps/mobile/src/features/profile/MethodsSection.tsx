import type { AccountStore } from '@notebook/client';
import { signInMethods, type SignInMethod } from '@notebook/model';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useProviders } from '@/components/account/useProviders';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section } from '@/ui';
import { EmailDialog, PasswordDialog, UnlinkDialog } from './CredentialDialogs';
import { MethodRow } from './MethodRow';

export const MethodsSection = observer(function MethodsSection({
  account,
}: {
  account: AccountStore;
}): ReactNode {
  const { t } = useTranslation();
  const { offered, start } = useProviders();
  const { run } = useAccountAction();
  const [editing, setEditing] = useState<'email' | 'password' | null>(null);
  const [unlinking, setUnlinking] = useState<SignInMethod | null>(null);
  const { providers: linked, email } = account.user;
  const shown = signInMethods.filter(
    (method) => method === 'password' || linked.includes(method) || offered.includes(method),
  );

  function link(method: SignInMethod) {
    if (method === 'password') setEditing('password');
    else void run(() => start(method, 'link', '/profile'));
  }

  const close = () => setEditing(null);
  return (
    <>
      <Section
        title={t('account.profile.methods')}
        footer={linked.length === 1 ? t('account.methods.lastStays') : undefined}
      >
        {shown.map((method) => (
          <MethodRow
            key={method}
            method={method}
            linked={linked}
            onLink={() => link(method)}
            onUnlink={() => setUnlinking(method)}
          />
        ))}
        <Row
          chevron
          icon={AtSign}
          label={t(email === null ? 'account.methods.addEmail' : 'account.methods.changeEmail')}
          onPress={() => setEditing('email')}
        />
        {linked.includes('password') && (
          <Row
            chevron
            icon={KeyRound}
            label={t('account.methods.changePassword')}
            onPress={() => setEditing('password')}
          />
        )}
      </Section>
      {editing === 'email' && <EmailDialog account={account} onClose={close} />}
      {editing === 'password' && <PasswordDialog account={account} onClose={close} />}
      {unlinking && (
        <UnlinkDialog account={account} method={unlinking} onClose={() => setUnlinking(null)} />
      )}
    </>
  );
});
