import { NoteFinder, type GroupStore } from '@notebook/client';
import type { GroupNote, Prayer } from '@notebook/model';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { NotLoaded } from '@/components/community';
import { goTo } from '@/components/navigation';
import { RecycledList } from '@/components/RecycledList';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, centeredColumn, EmptyState, FloatingButton, floatingButtonClearance } from '@/ui';
import { Menu, ScreenContent, SearchField, Text } from '@/ui';
import { TodaysReading } from '../plan/TodaysReading';
import { PrayerCard } from '../prayer/PrayerCard';
import { PrayerSheet } from '../prayer/PrayerSheet';
import { usePrayersSeen } from '../prayer/usePrayersSeen';
import { FeedRow } from './FeedRow';
import { OwnNotesSheet } from './OwnNotesSheet';
import { Unsent } from './Unsent';
import { useFinder } from './useFinder';

interface FeedListProps {
  group: GroupStore;
  onInvite?(): void;
}

export const FeedList = observer(function FeedList({ group, onInvite }: FeedListProps): ReactNode {
  const { t } = useTranslation();
  const { posting } = useWorkspace();
  const [sheet, setSheet] = useState<'menu' | 'notes' | 'prayer' | null>(null);
  usePrayersSeen(group);
  const { feed } = group;
  const close = () => setSheet(null);
  const post = { icon: PenLine, label: t('study.post.new'), onPress: () => setSheet('menu') };
  const kinds = [
    {
      icon: PenLine,
      label: t('study.post.write'),
      detail: t('study.post.writeWhy'),
      onPress: () => goTo(`/notes/${posting.begin(group.id)}`),
    },
    { icon: HandHeart, label: t('study.prayer.ask'), onPress: () => setSheet('prayer') },
    {
      icon: Share,
      label: t('groups.feed.share'),
      detail: t('study.post.shareWhy'),
      onPress: () => setSheet('notes'),
    },
  ];
  const isAlone = onInvite && group.details.memberCount === 1;

  function content() {
    if (feed.notes.length + group.prayers.all.length > 0) {
      return (
        <>
          <Notes group={group} />
          <FloatingButton {...post} />
        </>
      );
    }
    if (!feed.isWhole) return <NotLoaded />;
    return (
      <ScreenContent>
        <Unsent group={group} />
        <TodaysReading group={group} />
        <EmptyState
          icon={NotebookPen}
          title={t('groups.feed.emptyTitle')}
          message={t('groups.feed.empty')}
        >
          {isAlone && (
            <Button icon={UserRoundPlus} label={t('groups.invite.title')} onPress={onInvite} />
          )}
          <Button variant={isAlone ? 'text' : 'primary'} {...post} />
        </EmptyState>
      </ScreenContent>
    );
  }

  return (
    <View style={styles.fill}>
      {content()}
      {sheet === 'menu' && <Menu title={post.label} items={kinds} onClose={close} />}
      {sheet === 'notes' && <OwnNotesSheet groupId={group.id} onClose={close} />}
      {sheet === 'prayer' && <PrayerSheet group={group} onClose={close} />}
    </View>
  );
});

const Notes = observer(function Notes({ group }: { group: GroupStore }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { feed } = group;
  const finder = useFinder(
    () =>
      new NoteFinder(
        workspace,
        () => feed.notes,
        (note) => [note.author.displayName, ...note.speakers],
      ),
  );
  const { notes, query } = finder.found;
  const isFetching = !feed.isWhole && workspace.community.link.state === 'online';
  return (
    <>
      <View style={[centeredColumn, styles.search]}>
        <SearchField
          label={t('groups.feed.search')}
          value={finder.text}
          onChangeText={(text) => finder.setText(text)}
        />
      </View>
      <RecycledList<GroupNote | Prayer>
        data={query === null ? group.posts : notes}
        extraData={query}
        subject={finder.text}
        keyExtractor={(post) => ('shareId' in post ? post.shareId : `prayer ${post.id}`)}
        getItemType={(post) => ('shareId' in post ? 'note' : 'prayer')}
        renderItem={({ item }) =>
          !('shareId' in item) ? (
            <View style={[centeredColumn, styles.prayer]}>
              <PrayerCard key={item.id} group={group} prayer={item} />
            </View>
          ) : (
            <View style={[centeredColumn, styles.flush]}>
              <FeedRow note={item} references={finder.referencesOf(item)} query={query} />
            </View>
          )
        }
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: floatingButtonClearance }}
        ListHeaderComponent={
          <View style={centeredColumn}>
            <Unsent group={group} />
            {query === null && <TodaysReading group={group} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t('groups.feed.noMatchTitle')}
            message={t('groups.feed.noMatch')}
          />
        }
        ListFooterComponent={
          <Text role="status" variant="caption" color="muted" center style={styles.older}>
            {isFetching && t('groups.feed.older')}
            {!isFetching && query !== null && feed.partialCount > 0 && t('groups.feed.partial')}
          </Text>
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingTop: 4, paddingBottom: 8 },
  flush: { paddingHorizontal: 0 },
  prayer: { paddingVertical: 8 },
  older: { padding: 12 },
});
