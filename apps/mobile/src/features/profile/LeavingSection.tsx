import type { AccountStore } from '@notebook/client';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useAccountAction } from '@/components/account/useAccountAction';
import { useTranslation } from '@/i18n/useTranslation';
import { Row, Section } from '@/ui';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { routeToChange, useOpenChange } from './methods/useOpenChange';
import { WithProof } from './methods/WithProof';
import { SignOutDialog } from './SignOutDialog';

export function LeavingSection({ account }: { account: AccountStore }): ReactNode {
  const { t } = useTranslation();
  const { run } = useAccountAction();
  const [asking, setAsking] = useOpenChange<'sign-out' | 'delete'>(['delete']);
  const close = () => setAsking(null);
  return (
    <>
      <Section title={t('account.profile.account')}>
        <Row
          icon={LogOut}
          label={t('account.signOut.action')}
          onPress={() => setAsking('sign-out')}
        />
        <Row
          icon={MonitorSmartphone}
          label={t('account.profile.signOutOthers')}
          onPress={() => run(() => account.signOutOthers(), t('account.profile.othersSignedOut'))}
        />
        <Row
          danger
          icon={UserRoundX}
          label={t('account.deletion.action')}
          onPress={() => setAsking('delete')}
        />
      </Section>
      {asking === 'sign-out' && <SignOutDialog account={account} onClose={close} />}
      {asking === 'delete' && (
        <WithProof account={account} next={routeToChange(asking)} onClose={close}>
          <DeleteAccountDialog onClose={close} />
        </WithProof>
      )}
    </>
  );
}
