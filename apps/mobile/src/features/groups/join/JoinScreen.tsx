import { readInviteCode } from '@notebook/model';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient, WorkspaceContext } from '@/components/client';
import { CommunityGate } from '@/components/community';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Screen, ScreenContent } from '@/ui';
import { Invitation } from './Invitation';
import { JoinOffer } from './JoinOffer';

/** Where an invite link or QR code leads. It is open to people who have no account yet. */
export const JoinScreen = observer(function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const { workspace, user } = useClient().session;
  const code = readInviteCode(useLocalSearchParams<{ code: string }>().code ?? '');
  const leave = (
    <Button variant="text" label={t('common.notNow')} onPress={() => router.replace('/groups')} />
  );

  function content() {
    if (code === null) {
      const message = t('groups.join.brokenLink');
      return <EmptyState icon={Users} title={t('groups.join.failed')} message={message} />;
    }
    if (workspace && user) {
      return (
        <WorkspaceContext value={workspace}>
          <CommunityGate>
            <JoinOffer key={code} code={code} />
          </CommunityGate>
        </WorkspaceContext>
      );
    }
    return <Invitation key={code} code={code} />;
  }

  return (
    <Screen>
      <ScreenContent>
        {content()}
        {leave}
      </ScreenContent>
    </Screen>
  );
});
