import type { AccountStore, JoinOffer } from '@notebook/client';
import { router, usePathname } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useSessionNotice } from '@/components/account/useSessionNotice';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { EdgeBanner } from '@/ui';
import { JoinDialog } from './JoinDialog';
import { LeftNotesDialog } from './LeftNotesDialog';

/** What the session has to ask, whichever screen is showing. */
export const SessionPrompts = observer(function SessionPrompts(): ReactNode {
  const { account, join } = useClient().session;
  const ended = useSessionNotice();
  const work = join && !join.declined && join.work;
  return (
    <>
      {ended && account && account.standing !== 'valid' && (
        <EndedSession account={account} standing={account.standing} />
      )}
      {work && !join.postponed && <JoinDialog join={join} work={work} />}
      {work && join.postponed && !ended && <WorkLeftOut join={join} />}
    </>
  );
});

/** A banner and never a dialog, which would take the keyboard from someone who is writing. */
function EndedSession({
  account,
  standing,
}: {
  account: AccountStore;
  standing: Exclude<AccountStore['standing'], 'valid'>;
}): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  // Profile covers this place, and so has the same notice in its own page.
  if (usePathname() === '/profile') return null;
  return (
    <>
      <EdgeBanner
        edge="bottom"
        tone="accent"
        message={t(`account.${standing}.banner`)}
        action={
          standing === 'gone'
            ? { label: t('account.gone.choose'), onPress: () => setChoosing(true) }
            : {
                label: t(
                  standing === 'suspended' ? 'account.suspended.more' : 'account.signIn.action',
                ),
                onPress: () => router.push('/sign-in'),
              }
        }
        onDismiss={() => account.dismissNotice()}
      />
      {choosing && <LeftNotesDialog onClose={() => setChoosing(false)} />}
    </>
  );
}

/** Stays until the question is answered: the notes that it is about are out of sight. */
function WorkLeftOut({ join }: { join: JoinOffer }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('account.gone.choose'), onPress: () => join.askAgain() };
  return (
    <EdgeBanner edge="bottom" tone="accent" message={t('account.join.waiting')} action={action} />
  );
}
