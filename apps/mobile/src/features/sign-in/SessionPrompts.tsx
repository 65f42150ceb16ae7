import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';
import { JoinDialog } from './JoinDialog';
import { LeftNotesDialog } from './LeftNotesDialog';

/** What the session has to ask, whichever screen is showing. */
export const SessionPrompts = observer(function SessionPrompts(): ReactNode {
  const { account, join } = useClient().session;
  return (
    <>
      {account && account.standing !== 'valid' && (
        <EndedSession key={account.standing} gone={account.standing === 'gone'} />
      )}
      {join?.work && !join.declined && <JoinDialog join={join} work={join.work} />}
    </>
  );
});

/** A banner and never a dialog, which would take the keyboard from someone who is writing. */
function EndedSession({ gone }: { gone: boolean }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [dismissed, setDismissed] = useState(false);
  const [choosing, setChoosing] = useState(false);
  if (dismissed) return null;
  return (
    <>
      <Banner
        tone="accent"
        message={t(gone ? 'account.gone.banner' : 'account.expired.banner')}
        action={
          gone
            ? { label: t('account.gone.choose'), onPress: () => setChoosing(true) }
            : { label: t('account.signIn.action'), onPress: () => router.push('/sign-in') }
        }
        onDismiss={() => setDismissed(true)}
        style={{ borderRadius: 0, paddingBottom: bottom }}
      />
      {choosing && <LeftNotesDialog onClose={() => setChoosing(false)} />}
    </>
  );
}
