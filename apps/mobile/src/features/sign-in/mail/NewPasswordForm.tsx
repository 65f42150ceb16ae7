import { passwordResetSchema, type IdentityProvider, type ResetLink } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { EmailField, Fields, PasswordField } from '@/components/account/Fields';
import { refusalCodeOf } from '@/components/account/problemWords';
import { ProviderLogo } from '@/components/account/ProviderLogo';
import { useAccountForm } from '@/components/account/useAccountForm';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner, Row, Section, useToast } from '@/ui';
import { enterApp } from '../enterApp';
import { Lead } from '../front/FrontPage';

interface NewPasswordFormProps {
  token: string;
  link: ResetLink;
  onExpired(error: unknown): void;
}

export function NewPasswordForm({ token, link, onExpired }: NewPasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { session } = useClient();
  // Nothing is kept unless it is ticked: a stranger's way in must not stay by being overlooked.
  const [keep, setKeep] = useState<IdentityProvider[]>([]);
  const methods = link.identities
    .filter(({ provider }) => !keep.includes(provider))
    .map(({ provider }) => t(`account.methods.${provider}`))
    .join(', ');

  const form = useAccountForm(passwordResetSchema, { token, password: '' }, async (reset) => {
    try {
      await session.resetPassword({ ...reset, keep });
    } catch (error) {
      const code = refusalCodeOf(error);
      if (code === 'link-expired') return onExpired(error);
      // The password was changed, and the account that is open here stays open.
      if (code !== 'other-account' && code !== 'account-remade') throw error;
    }
    toast({
      message: methods ? t('account.reset.doneUnlinked', { methods }) : t('account.reset.done'),
    });
    enterApp();
  });

  const toggle = (provider: IdentityProvider) =>
    setKeep(
      keep.includes(provider) ? keep.filter((kept) => kept !== provider) : [...keep, provider],
    );

  const otherWays = link.emailVerified ? (
    <Section title={t('account.reset.otherWays')} footer={t('account.reset.keepHint')}>
      {link.identities.map(({ provider, email }) => (
        <Row
          key={provider}
          role="checkbox"
          leading={<ProviderLogo provider={provider} />}
          label={t('account.reset.keep', { method: t(`account.methods.${provider}`) })}
          detail={email ?? undefined}
          selected={keep.includes(provider)}
          onPress={() => toggle(provider)}
        />
      ))}
    </Section>
  ) : (
    <Banner message={t('account.reset.allGo', { methods })} />
  );
  return (
    <>
      <Lead
        title={t('account.reset.chooseTitle')}
        message={`${t('account.reset.forAccount', { email: link.email })} ${t('account.reset.chooseMessage')}`}
      />
      <Fields form={form} submitLabel={t('account.reset.save')}>
        {/* It also tells a password manager whose password this is. */}
        <EmailField value={link.email} readOnly />
        {link.identities.length > 0 && otherWays}
        <PasswordField
          isNew
          autoFocus={link.identities.length === 0}
          label={t('account.fields.newPassword')}
          {...form.field('password')}
        />
      </Fields>
    </>
  );
}
