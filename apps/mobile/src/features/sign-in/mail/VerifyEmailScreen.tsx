import { useEffect, useState, type ReactNode } from 'react';
import { problemWords, refusalCodeOf } from '@/components/account/problemWords';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Loading } from '@/ui';
import { enterApp } from '../enterApp';
import { FrontPage, Lead } from '../front/FrontPage';
import { useMailToken } from './useMailToken';

export function VerifyEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useClient();
  const token = useMailToken();
  const [outcome, setOutcome] = useState<'done' | { error: unknown } | null>(null);
  const [tries, setTries] = useState(0);
  useEffect(() => {
    setOutcome(null);
    session.verifyEmail(token).then(
      () => setOutcome('done'),
      (error) => setOutcome({ error }),
    );
  }, [session, token, tries]);

  const open = { label: t('common.notFound.action'), onPress: () => enterApp() };
  if (outcome === null) {
    return (
      <FrontPage>
        <Loading label={t('account.verify.working')} />
      </FrontPage>
    );
  }
  if (outcome === 'done') {
    return (
      <FrontPage>
        <Lead title={t('account.verify.doneTitle')} message={t('account.verify.done')} />
        <Button {...open} />
      </FrontPage>
    );
  }
  const dead = !token || refusalCodeOf(outcome.error) === 'link-expired';
  return (
    <FrontPage>
      <Lead
        title={t(dead ? 'account.verify.expiredTitle' : 'account.verify.failedTitle')}
        message={dead ? t('account.verify.expired') : problemWords(outcome.error, t)}
      />
      {!dead && <Button label={t('common.tryAgain')} onPress={() => setTries(tries + 1)} />}
      <Button variant="secondary" {...open} />
    </FrontPage>
  );
}
