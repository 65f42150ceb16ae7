import type { AccountStore } from '@notebook/client';
import { passwordProofSchema } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { EmailField, Fields, PasswordField } from '@/components/account/Fields';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useAccountForm } from '@/components/account/useAccountForm';
import { useProviders } from '@/components/account/useProviders';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Dialog, type ButtonProps } from '@/ui';
import { ForgotPasswordButton } from './ForgotPasswordButton';

interface ProofDialogProps {
  account: AccountStore;
  next: string;
  onClose(): void;
}

/** Any of the account's ways of signing in will do. */
export const ProofDialog = observer(function ProofDialog({
  account,
  next,
  onClose,
}: ProofDialogProps): ReactNode {
  const { t } = useTranslation();
  const { offered, start } = useProviders();
  const { busy, run } = useAccountAction();
  const form = useAccountForm(passwordProofSchema, { currentPassword: '' }, (proof) =>
    account.prove(proof),
  );
  const { email, providers } = account.user;
  const hasPassword = providers.includes('password');

  const actions: ButtonProps[] = offered
    .filter((provider) => providers.includes(provider))
    .map((provider) => ({
      label: t('account.proof.withProvider', { provider: t(`account.methods.${provider}`) }),
      disabled: busy,
      onPress: () => run(() => start(provider, 'prove', next)),
    }));
  if (hasPassword) {
    actions.unshift({ label: t('account.proof.action'), busy: form.busy, onPress: form.submit });
  }
  return (
    <Dialog
      title={t('account.proof.title')}
      message={t('account.proof.message')}
      actions={actions}
      onClose={onClose}
    >
      {hasPassword && (
        <Fields form={form}>
          <EmailField value={email ?? ''} readOnly />
          <PasswordField
            autoFocus
            label={t('account.fields.currentPassword')}
            {...form.field('currentPassword')}
          />
          <ForgotPasswordButton onLeave={onClose} />
        </Fields>
      )}
      {actions.length === 0 && <Banner message={t('account.proof.elsewhere')} />}
    </Dialog>
  );
});
