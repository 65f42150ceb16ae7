import { formatInviteCode, readInviteCode } from '@notebook/model';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useClient } from '@/components/client';
import { goBack } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { afterPaint, Banner, Button, Screen, Tabs, useAndroidBack } from '@/ui';
import { CredentialsForm } from './CredentialsForm';
import { enterApp, safeRoute } from './enterApp';
import { FrontPage, Lead } from './front/FrontPage';
import { LeftNotesDialog } from './LeftNotesDialog';
import { ForgotPassword } from './mail/ForgotPassword';
import { OrRule, ProviderButtons } from './ProviderButtons';
import { ServerRow } from './server/ServerRow';
import { Welcome } from './Welcome';

/** For someone signed out, someone without an account, and someone whose session has ended. */
export const SignInScreen = observer(function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { session, ports } = useClient();
  const hasServer = ports.server.url !== null;
  const { account, workspace, admission } = session;
  const params = useLocalSearchParams<{
    next?: string;
    mode?: 'sign-in' | 'sign-up' | 'forgot';
    invite?: string;
  }>();
  const next = safeRoute(params.next);
  const [signingUp, setSigningUp] = useState(params.mode === 'sign-up');
  const [forgot, setForgot] = useState(params.mode === 'forgot');
  const [email, setEmail] = useState(account?.user.email ?? '');
  const [givingUp, setGivingUp] = useState(account?.standing === 'gone');
  // Whoever came by a link, or from inside the notebook, came for the form.
  const [hasWelcome] = useState(!workspace && !params.mode && !params.next);
  const [welcoming, setWelcoming] = useState(hasWelcome);
  useAndroidBack(hasWelcome && !welcoming && !forgot ? () => setWelcoming(true) : null);
  const starting = useAccountAction();

  useEffect(() => {
    if (!welcoming) void admission.load();
    // A suspension may be over.
    if (account?.standing === 'suspended') void account.refresh();
  }, [admission, account, welcoming]);
  const { signUp: policy, contact } = admission.terms;
  const linkedCode = readInviteCode(params.invite ?? (next.startsWith('/join/') ? next : ''));
  useEffect(() => {
    if (linkedCode && policy === 'invited') admission.setCode(formatInviteCode(linkedCode));
  }, [admission, linkedCode, policy]);
  const withContact = (message: string) =>
    contact ? `${message} ${t('account.admission.ask', { contact })}` : message;

  const signedIn = account?.standing === 'valid' && !forgot;
  const focused = useIsFocused();
  const [resuming] = useState(account !== null && !params.next);
  useEffect(() => {
    if (!signedIn || !focused) return;
    // Opening the account and drawing the app's first screen would make one long stall.
    return afterPaint(() => (resuming ? goBack() : enterApp(next)));
  }, [signedIn, focused, resuming, next]);

  if (signedIn) return <Screen />;
  if (forgot) return <ForgotPassword email={email} onBack={() => setForgot(false)} />;

  const modes = [
    { value: false, label: t('account.signIn.action') },
    { value: true, label: t('account.signIn.create') },
  ];
  const startWithoutAccount = () => session.startWithoutAccount().then(() => enterApp(next));
  if (welcoming) {
    return (
      <Welcome
        onStart={() => starting.run(startWithoutAccount)}
        onChoose={(isNew) => {
          setSigningUp(isNew);
          setWelcoming(false);
        }}
      />
    );
  }
  return (
    <FrontPage
      compact={account !== null}
      onBack={workspace && !starting.busy ? () => goBack() : undefined}
    >
      {account?.standing === 'suspended' ? (
        <Lead
          title={t('account.suspended.title')}
          message={withContact(t('account.suspended.message'))}
        />
      ) : account ? (
        <Lead title={t('account.expired.title')} message={t('account.expired.message')} />
      ) : (
        hasServer && (
          <Tabs
            label={t('account.signIn.choice')}
            options={modes}
            value={signingUp}
            onChange={setSigningUp}
          />
        )
      )}

      <ServerRow />
      {signingUp && !account && policy === 'closed' ? (
        <Banner tone="accent" message={withContact(t('account.problems.sign-up-closed'))} />
      ) : (
        hasServer && (
          <>
            <CredentialsForm
              signingUp={signingUp && !account}
              email={email}
              onForgot={(typed) => {
                setEmail(typed);
                setForgot(true);
              }}
            />
            <OrRule />
            <ProviderButtons next={next} />
          </>
        )
      )}
      {account ? (
        <Button
          variant="secondary"
          label={t('account.expired.cannot')}
          onPress={() => setGivingUp(true)}
        />
      ) : (
        <Button
          variant="secondary"
          label={t(
            workspace && !starting.busy ? 'common.notNow' : 'account.welcome.withoutAccount',
          )}
          onPress={() => (workspace ? goBack() : starting.run(startWithoutAccount))}
        />
      )}
      {account && givingUp && <LeftNotesDialog onClose={() => setGivingUp(false)} />}
    </FrontPage>
  );
});
