import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { CommunityGate } from '@/components/community';
import { useOpenDetail } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Screen, Tabs } from '@/ui';
import { ConnectionBanner } from '../ConnectionBanner';
import { UnconfirmedShares } from '../suspension/UnconfirmedShares';
import { FriendList } from './FriendList';
import { GroupList } from './GroupList';

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('groups.title')} />
      <CommunityGate>
        <GroupsAndFriends />
      </CommunityGate>
    </Screen>
  );
}

const GroupsAndFriends = observer(function GroupsAndFriends(): ReactNode {
  const { t } = useTranslation();
  const { community } = useWorkspace();
  const openDetail = useOpenDetail();
  const detailShowsBanner = /^\/groups\/(?!safety)/.test(usePathname());
  const [shown, setShown] = useState<'groups' | 'friends'>('groups');
  // Where the notification of a friend request leads.
  const asksForFriends = useGlobalSearchParams().show === 'friends';
  if (asksForFriends && shown !== 'friends') setShown('friends');
  useEffect(() => void (asksForFriends && router.setParams({ show: undefined })), [asksForFriends]);
  const withCount = (place: string, count: number) =>
    count > 0 ? t('groups.list.withNews', { place, count }) : place;
  const { groups, friends } = community.waiting;
  return (
    <>
      <View style={styles.top}>
        <Tabs<typeof shown>
          label={t('groups.title')}
          value={shown}
          onChange={setShown}
          options={[
            { value: 'groups', label: withCount(t('groups.title'), groups) },
            { value: 'friends', label: withCount(t('groups.friends'), friends) },
          ]}
        />
        {!detailShowsBanner && <ConnectionBanner />}
        <UnconfirmedShares />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.content}>{shown === 'groups' ? <GroupList /> : <FriendList />}</View>
        <Button
          variant="text"
          icon={ShieldCheck}
          label={t('groups.safety.title')}
          onPress={() => openDetail('/groups/safety')}
          style={styles.safety}
        />
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  top: { paddingHorizontal: 16, gap: 12 },
  content: { flexGrow: 1 },
  safety: { alignSelf: 'center', marginVertical: 8 },
});
