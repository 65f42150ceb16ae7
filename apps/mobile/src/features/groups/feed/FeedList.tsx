import { NoteFinder, type GroupStore } from '@notebook/client';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { NotLoaded } from '@/components/community';
import { RecycledList } from '@/components/RecycledList';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, centeredColumn, EmptyState, FloatingButton, floatingButtonClearance } from '@/ui';
import { ScreenContent, SearchField, Text } from '@/ui';
import { TodaysReading } from '../plan/TodaysReading';
import { FeedRow } from './FeedRow';
import { OwnNotesSheet } from './OwnNotesSheet';
import { useFinder } from './useFinder';

interface FeedListProps {
  group: GroupStore;
  onInvite?(): void;
}

export const FeedList = observer(function FeedList({ group, onInvite }: FeedListProps): ReactNode {
  const { t } = useTranslation();
  const [sharing, setSharing] = useState(false);
  const { feed } = group;
  const share = { icon: Share, label: t('groups.feed.share'), onPress: () => setSharing(true) };
  const isAlone = onInvite && group.details.memberCount === 1;

  function content() {
    if (feed.notes.length > 0) {
      return (
        <>
          <Notes group={group} />
          <FloatingButton {...share} />
        </>
      );
    }
    if (!feed.isWhole) return <NotLoaded />;
    return (
      <ScreenContent>
        <TodaysReading group={group} />
        <EmptyState
          icon={NotebookPen}
          title={t('groups.feed.emptyTitle')}
          message={t('groups.feed.empty')}
        >
          {isAlone && (
            <Button icon={UserRoundPlus} label={t('groups.invite.title')} onPress={onInvite} />
          )}
          <Button variant={isAlone ? 'text' : 'primary'} {...share} />
        </EmptyState>
      </ScreenContent>
    );
  }

  return (
    <View style={styles.fill}>
      {content()}
      {sharing && <OwnNotesSheet groupId={group.id} onClose={() => setSharing(false)} />}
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
      <RecycledList
        data={notes}
        extraData={query}
        subject={finder.text}
        keyExtractor={(note) => note.shareId}
        renderItem={({ item }) => (
          <View style={[centeredColumn, styles.flush]}>
            <FeedRow note={item} references={finder.referencesOf(item)} query={query} />
          </View>
        )}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: floatingButtonClearance }}
        ListHeaderComponent={
          <View style={centeredColumn}>{query === null && <TodaysReading group={group} />}</View>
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
  older: { padding: 12 },
});
