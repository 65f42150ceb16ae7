import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { AlertSetting } from '@/components/alerts/AlertSetting';
import { useClient } from '@/components/client';
import { goBack } from '@/components/navigation';
import { NewsSection } from '@/components/notifications';
import { useTranslation } from '@/i18n/useTranslation';
import { Panel } from '@/ui';
import { AccountCard, NoAccountCard } from './AccountCard';
import { DataSection, PrivacySection } from './DataSection';
import { LeavingSection } from './LeavingSection';
import { MethodsSection } from './methods/MethodsSection';
import { PreferenceSections } from './PreferenceSections';
import { StorageSection } from './StorageSection';

export const ProfilePanel = observer(function ProfilePanel(): ReactNode {
  const { t } = useTranslation();
  const { account } = useClient().session;
  return (
    <Panel title={t('common.places.profile')} onClose={() => goBack()}>
      {account ? <AccountCard account={account} /> : <NoAccountCard />}
      <PreferenceSections />
      <AlertSetting />
      <NewsSection />
      {account && <MethodsSection account={account} />}
      {account && <StorageSection />}
      <DataSection />
      <PrivacySection />
      {account && <LeavingSection account={account} />}
    </Panel>
  );
});
