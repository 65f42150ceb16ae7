import type { GroupStore } from '@notebook/client';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { CommunityGate, NotLoaded, useCommunity } from '@/components/community';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Screen } from '@/ui';

interface WithGroupProps {
  children(group: GroupStore): ReactNode;
}

/** Finds the group that the route names, or says why it cannot be shown. */
export const WithGroup = observer(function WithGroup({ children }: WithGroupProps): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const community = useCommunity(id);
  const group = community.find(id);
  // A link can bring someone who never was a member.
  const [wasShown, setShown] = useState(Boolean(group));
  if (group && !wasShown) setShown(true);
  const why = wasShown ? 'noAccess' : 'membersOnly';
  // Namesakes are told apart on every screen of the group.
  useEffect(() => group?.roster.watch(), [group]);
  if (group) return children(group);
  return (
    <Screen>
      <DetailHeader parent="/groups" besideList />
      <CommunityGate>
        {community.link.state === 'online' ? (
          <EmptyState
            icon={Lock}
            title={t(`groups.state.${why}`)}
            message={t(`groups.state.${why}Why`)}
          >
            <Button label={t('groups.state.toGroups')} onPress={backToGroups} />
          </EmptyState>
        ) : (
          <NotLoaded />
        )}
      </CommunityGate>
    </Screen>
  );
});

export function backToGroups(): void {
  router.dismissTo('/groups');
}
