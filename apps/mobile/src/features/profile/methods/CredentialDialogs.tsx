import type { AccountStore } from '@notebook/client';
import { emailChangeSchema, newCredentialsSchema, passwordChangeSchema } from '@notebook/model';
import { confirmationSchema, type PasswordChange, type SignInMethod } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { EmailField, PasswordField } from '@/components/account/Fields';
import { useAccountForm } from '@/components/account/useAccountForm';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { FormDialog } from './FormDialog';

interface CredentialDialogProps {
  account: AccountStore;
  onClose(): void;
}

export function EmailDialog({ account, onClose }: CredentialDialogProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { email, providers } = account.user;
  const hasPassword = providers.includes('password');
  const initial = { email: email ?? '', ...(hasPassword && { currentPassword: '' }) };
  const form = useAccountForm(emailChangeSchema, initial, async (change) => {
    await account.changeEmail(change);
    if (change.email !== email) toast({ message: t('account.verify.changed') });
    onClose();
  });
  const title = t(email === null ? 'account.methods.addEmail' : 'account.methods.changeEmail');
  return (
    <FormDialog title={title} form={form} onClose={onClose}>
      <EmailField autoFocus label={t('account.fields.newEmail')} {...form.field('email')} />
      {hasPassword && (
        <PasswordField
          label={t('account.fields.currentPassword')}
          {...form.field('currentPassword')}
        />
      )}
    </FormDialog>
  );
}

/** Changes the password or adds one, with an email too where the account has none. */
export function PasswordDialog({ account, onClose }: CredentialDialogProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [{ email, providers }] = useState(account.user);
  const hasPassword = providers.includes('password');
  const form = useAccountForm<PasswordChange & { email?: string }>(
    email === null ? newCredentialsSchema : passwordChangeSchema,
    {
      password: '',
      ...(email === null && { email: '' }),
      ...(hasPassword && { currentPassword: '' }),
    },
    async ({ email: newEmail, ...change }) => {
      if (newEmail) await account.changeEmail({ email: newEmail });
      await account.setPassword(change);
      if (hasPassword) toast({ message: t('account.reset.done') });
      onClose();
    },
  );

  return (
    <FormDialog
      title={t(hasPassword ? 'account.methods.changePassword' : 'account.methods.addPassword')}
      message={hasPassword ? t('account.reset.chooseMessage') : undefined}
      form={form}
      onClose={onClose}
    >
      {/* Also when it cannot be edited, it tells a password manager whose password this is. */}
      <EmailField {...(email === null ? form.field('email') : { value: email, readOnly: true })} />
      {hasPassword && (
        <PasswordField
          autoFocus
          label={t('account.fields.currentPassword')}
          {...form.field('currentPassword')}
        />
      )}
      <PasswordField isNew label={t('account.fields.newPassword')} {...form.field('password')} />
      {hasPassword && <ForgotPasswordButton onLeave={onClose} />}
    </FormDialog>
  );
}

export function UnlinkDialog({
  account,
  method,
  onClose,
}: CredentialDialogProps & { method: SignInMethod }): ReactNode {
  const { t } = useTranslation();
  const asksPassword = method === 'password';
  const form = useAccountForm(
    confirmationSchema,
    asksPassword ? { currentPassword: '' } : {},
    (confirmation) => account.unlink(method, confirmation).then(onClose),
  );
  return (
    <FormDialog
      title={t('account.methods.unlinkTitle', { method: t(`account.methods.${method}`) })}
      message={t('account.methods.unlinkMessage')}
      action={{ label: t('account.methods.unlink'), variant: 'danger' }}
      form={form}
      onClose={onClose}
    >
      {asksPassword && (
        <PasswordField
          label={t('account.fields.currentPassword')}
          {...form.field('currentPassword')}
        />
      )}
    </FormDialog>
  );
}
