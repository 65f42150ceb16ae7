import type { GroupStore } from '@notebook/client';
import type { GroupNote } from '@notebook/model';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ShownMatches } from '@/components/FormattedText';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { AboveKeyboard, centeredColumn, Divider, Screen } from '@/ui';
import { ConnectionBanner } from '../ConnectionBanner';
import { WithGroup } from '../group/WithGroup';
import { NoteActions } from './NoteActions';
import { NoteGone } from './NoteGone';
import { Replies } from './Replies';
import { ReplyComposer } from './ReplyComposer';
import { SharedNoteText } from './SharedNoteText';
import { useMatches } from './useMatches';

export function SharedNoteScreen(): ReactNode {
  const { shareId } = useLocalSearchParams<{ shareId: string }>();
  return <WithGroup>{(group) => <NoteOrGone group={group} shareId={shareId} />}</WithGroup>;
}

const NoteOrGone = observer(function NoteOrGone({
  group,
  shareId,
}: {
  group: GroupStore;
  shareId: string;
}): ReactNode {
  const note = group.feed.find(shareId);
  if (!note) return <NoteGone group={group} thread={group.thread(shareId)} />;
  return <SharedNote key={shareId} group={group} note={note} />;
});

function SharedNote({ group, note }: { group: GroupStore; note: GroupNote }): ReactNode {
  const page = useRef<ScrollView>(null);
  const { shown, text, bar } = useMatches(note, page);
  const parent = `/groups/${group.id}`;
  const thread = group.thread(note.shareId);
  useFocusEffect(useCallback(() => void group.markRead([note]), [group, note]));
  return (
    <Screen ground="surface">
      <AboveKeyboard style={styles.fill}>
        <DetailHeader parent={parent} onBack={() => router.dismissTo(parent)}>
          <NoteActions group={group} note={note} />
        </DetailHeader>
        <View style={centeredColumn}>
          <ConnectionBanner />
        </View>
        <ScrollView
          ref={page}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[centeredColumn, styles.page]}
        >
          <View ref={text} collapsable={false}>
            <ShownMatches value={shown}>
              <SharedNoteText note={note} />
            </ShownMatches>
          </View>
          <Divider />
          <Replies group={group} note={note} thread={thread} />
        </ScrollView>
        {bar}
        <ReplyComposer thread={thread} onSent={() => page.current?.scrollToEnd()} />
      </AboveKeyboard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { gap: 16, paddingTop: 4, paddingBottom: 24 },
});
