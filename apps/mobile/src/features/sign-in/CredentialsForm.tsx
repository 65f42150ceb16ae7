import { accountLimits, signInSchema, signUpSchema, type Credentials } from '@notebook/model';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { EmailField, Fields, PasswordField } from '@/components/account/Fields';
import { refusalCodeOf } from '@/components/account/problemWords';
import { useAccountForm } from '@/components/account/useAccountForm';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, TextField } from '@/ui';
import { InviteCodeField } from './InviteCodeField';
import { LostAccountCard } from './LostAccountCard';

interface CredentialsFormProps {
  signingUp: boolean;
  email: string;
  onForgot(email: string): void;
}

/** One form for both jobs, so that what was typed survives a change of mind. */
export function CredentialsForm({ signingUp, email, onForgot }: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const [lost, setLost] = useState<{ credentials: Credentials; remade: boolean } | null>(null);

  /** The server cannot say that it lost an account, but this device knows that it had one. */
  async function signIn(credentials: Credentials) {
    setLost(null);
    await session.signIn(credentials).catch((error) => {
      const code = refusalCodeOf(error);
      const remade = code === 'account-remade';
      const couldBeOwn =
        session.account?.standing === 'expired' &&
        credentials.email === session.user?.email &&
        credentials.password.length >= accountLimits.shortestPassword;
      if (remade || (code === 'wrong-credentials' && couldBeOwn)) setLost({ credentials, remade });
      throw error;
    });
  }

  const form = useAccountForm(
    signingUp ? signUpSchema : signInSchema,
    { email, password: '', displayName: '', inviteCode: '' },
    (value) => (signingUp ? session.signUp(value) : signIn(value)),
  );
  return (
    <>
      <Fields
        form={form}
        submitLabel={t(signingUp ? 'account.signIn.create' : 'account.signIn.action')}
      >
        {signingUp && (
          <TextField
            label={t('account.fields.optionalName')}
            autoComplete="name"
            autoCapitalize="words"
            limit={accountLimits.displayName}
            {...form.field('displayName')}
            enterKeyHint="next"
            onSubmitEditing={() => emailInput.current?.focus()}
          />
        )}
        <EmailField
          ref={emailInput}
          {...form.field('email')}
          enterKeyHint="next"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField ref={passwordInput} isNew={signingUp} {...form.field('password')} />
        {signingUp && <InviteCodeField {...form.field('inviteCode')} />}
        {!signingUp && (
          <Button
            variant="text"
            label={t('account.signIn.forgot')}
            onPress={() => onForgot(form.field('email').value ?? '')}
            style={styles.forgot}
          />
        )}
      </Fields>
      {lost && form.problem && (
        <LostAccountCard
          remade={lost.remade}
          move={() =>
            lost.remade
              ? session.moveToAccount(lost.credentials)
              : session.remakeAccount(lost.credentials)
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -10, marginRight: -8 },
});
