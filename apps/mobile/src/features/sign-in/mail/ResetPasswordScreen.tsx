import type { ResetLink } from '@notebook/model';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { problemWords, refusalCodeOf } from '@/components/account/problemWords';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Loading } from '@/ui';
import { FrontPage, Lead } from '../front/FrontPage';
import { NewPasswordForm } from './NewPasswordForm';
import { useMailToken } from './useMailToken';

/** Checks the link first, so that nobody chooses a password for one that no longer works. */
export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const token = useMailToken();
  const [outcome, setOutcome] = useState<{ link: ResetLink } | { error: unknown } | null>(null);
  const [tries, setTries] = useState(0);
  const fail = (error: unknown) => setOutcome({ error });
  useEffect(() => {
    setOutcome(null);
    session.readResetLink(token).then((link) => setOutcome({ link }), fail);
  }, [session, token, tries]);

  if (outcome === null) {
    return (
      <FrontPage>
        <Loading label={t('account.reset.checking')} />
      </FrontPage>
    );
  }
  if ('link' in outcome) {
    return (
      <FrontPage>
        <NewPasswordForm token={token} link={outcome.link} onExpired={fail} />
      </FrontPage>
    );
  }
  const dead = !token || refusalCodeOf(outcome.error) === 'link-expired';
  return (
    <FrontPage>
      <Lead
        title={t('account.reset.title')}
        message={dead ? t('account.problems.link-expired') : problemWords(outcome.error, t)}
      />
      {dead ? (
        <Button
          label={t('account.reset.askAgain')}
          onPress={() => router.replace('/sign-in?mode=forgot')}
        />
      ) : (
        <Button label={t('common.tryAgain')} onPress={() => setTries(tries + 1)} />
      )}
    </FrontPage>
  );
}
