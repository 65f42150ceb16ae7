import { accountLimits } from '@notebook/model';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Button, IconButton, TextField, type TextFieldProps } from '@/ui';
import type { AccountForm } from './useAccountForm';

interface FieldsProps {
  form: AccountForm;
  /** Left out in a dialog, which has buttons of its own. */
  submitLabel?: string;
  children: ReactNode;
}

/** A real form element in a browser, which password managers look for. */
export function Fields({ form, submitLabel, children }: FieldsProps): ReactNode {
  return (
    <View role="form" style={styles.fields}>
      {children}
      {form.problem && <Banner tone="danger" message={form.problem} />}
      {submitLabel && <Button label={submitLabel} busy={form.busy} onPress={form.submit} />}
    </View>
  );
}

export function EmailField(props: Partial<TextFieldProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.fields.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: Partial<TextFieldProps> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const count = accountLimits.shortestPassword;
  return (
    <TextField
      label={t('account.fields.password')}
      hint={isNew ? t('account.fields.passwordHint', { count }) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      // Browsers send what they check for spelling to their makers.
      spellCheck={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          size={20}
          color="muted"
          label={t('account.fields.reveal')}
          selected={shown}
          onPress={() => setShown(!shown)}
          style={styles.reveal}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  reveal: { marginVertical: -1.5, backgroundColor: 'transparent' },
});
