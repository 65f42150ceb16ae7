import type { GroupStore } from '@notebook/client';
import { router, useLocalSearchParams } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { NewsOffer } from '@/components/notifications';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, centeredColumn, IconButton, Screen, Tabs, Text } from '@/ui';
import { ConnectionBanner } from '../ConnectionBanner';
import { FeedList } from '../feed/FeedList';
import { PlanSection } from '../plan/PlanSection';
import { PrayerSection } from '../prayer/PrayerSection';
import { UnconfirmedGroup } from '../suspension/UnconfirmedGroup';
import { FriendMenu } from './FriendMenu';
import { GroupMenu } from './GroupMenu';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';
import { WithGroup } from './WithGroup';

const sections = ['notes', 'prayer', 'plan', 'members'] as const;

export function GroupScreen(): ReactNode {
  return <WithGroup>{(group) => <Group key={group.id} group={group} />}</WithGroup>;
}

const Group = observer(function Group({ group }: { group: GroupStore }): ReactNode {
  const { t } = useTranslation();
  const friend = useWorkspace().community.friendIn(group.id);
  const names = useNames();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const [inviting, setInviting] = useState(false);
  const isPair = group.details.kind === 'pair';
  const section = group.details.awaits
    ? null
    : (!isPair && sections.find((name) => name === tab)) || 'notes';
  const invite = group.isOwner ? () => setInviting(true) : undefined;
  return (
    <Screen>
      <DetailHeader title={names.ofGroup(group.id)} parent="/groups" besideList>
        {invite && (
          <IconButton icon={UserRoundPlus} label={t('groups.invite.title')} onPress={invite} />
        )}
        {isPair ? friend && <FriendMenu friend={friend} /> : <GroupMenu group={group} />}
      </DetailHeader>
      <View style={[centeredColumn, { gap: 12, paddingBottom: 8 }]}>
        {isPair ? (
          <Text variant="small" color="muted">
            {t('groups.friend.between')}
          </Text>
        ) : (
          section && (
            <Tabs
              label={t('groups.group.sections')}
              options={sections.map((value) => ({ value, label: t(`study.tabs.${value}`) }))}
              value={section}
              onChange={(value) => router.setParams({ tab: value })}
            />
          )
        )}
        <ConnectionBanner />
        {section === 'notes' && <NewsOffer groupId={group.id} />}
      </View>
      {section === null && <UnconfirmedGroup group={group} />}
      {section === 'notes' && <FeedList group={group} onInvite={invite} />}
      {section === 'prayer' && <PrayerSection group={group} />}
      {section === 'plan' && <PlanSection group={group} />}
      {section === 'members' && (
        <MemberList
          group={group}
          action={
            invite && (
              <Button
                variant="secondary"
                icon={UserRoundPlus}
                label={t('groups.invite.title')}
                onPress={invite}
              />
            )
          }
        />
      )}
      {inviting && <InviteSheet group={group} onClose={() => setInviting(false)} />}
    </Screen>
  );
});
