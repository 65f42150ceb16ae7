import type { AccountStore } from '@notebook/client';
import { signInMethods, type IdentityProvider, type SignInMethod } from '@notebook/model';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useProviders } from '@/components/account/useProviders';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Row, Section } from '@/ui';
import { EmailDialog, PasswordDialog, UnlinkDialog } from './CredentialDialogs';
import { MethodRow } from './MethodRow';
import { routeToChange, useOpenChange } from './useOpenChange';
import { WithProof } from './WithProof';

const unlinkings = signInMethods.map((method) => `unlink-${method}` as const);
const changes = ['email', 'password', ...unlinkings] as const;

export const MethodsSection = observer(function MethodsSection({
  account,
}: {
  account: AccountStore;
}): ReactNode {
  const { t } = useTranslation();
  const { offered, start } = useProviders();
  const { run } = useAccountAction();
  const visit = useAccountAction();
  const [editing, setEditing] = useOpenChange(changes);
  const [linking, setLinking] = useState<IdentityProvider | null>(null);
  const unlinking = signInMethods.find((method) => editing === `unlink-${method}`);
  const { providers: linked, email } = account.user;
  const shown = signInMethods.filter(
    (method) => method === 'password' || linked.includes(method) || offered.includes(method),
  );

  function link(method: SignInMethod) {
    if (method === 'password') setEditing('password');
    // Asked anew, since a refusal would come only after the provider's page.
    else void run(() => account.checkProof().then(() => setLinking(method)));
  }

  function beginLink(provider: IdentityProvider) {
    setLinking(null);
    afterOverlayCloses(() => visit.run(() => start(provider, 'link', '/profile')));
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
            onUnlink={() => setEditing(`unlink-${method}`)}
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
      {editing && (
        <WithProof
          account={account}
          next={routeToChange(editing)}
          exempt={unlinking ? unlinking === 'password' : linked.includes('password')}
          onClose={close}
        >
          {editing === 'email' && <EmailDialog account={account} onClose={close} />}
          {editing === 'password' && <PasswordDialog account={account} onClose={close} />}
          {unlinking && <UnlinkDialog account={account} method={unlinking} onClose={close} />}
        </WithProof>
      )}
      {linking && (
        <WithProof account={account} next="/profile" onClose={() => setLinking(null)}>
          <AtOnce run={() => beginLink(linking)} />
        </WithProof>
      )}
    </>
  );
});

/** A change that has no dialog of its own. `run` unmounts it. */
function AtOnce({ run }: { run(): void }): ReactNode {
  useEffect(run, [run]);
  return null;
}
