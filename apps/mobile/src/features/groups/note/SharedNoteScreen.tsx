import { Study, type GroupStore } from '@notebook/client';
import type { GroupNote } from '@notebook/model';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useWorkspace } from '@/components/client';
import { ShownMatches } from '@/components/FormattedText';
import { DetailHeader } from '@/components/layout/DetailHeader';
import {
  AboveKeyboard,
  afterPaint,
  centeredColumn,
  Divider,
  Screen,
  useColors,
  usePageInsets,
} from '@/ui';
import { ConnectionBanner } from '../ConnectionBanner';
import { WithGroup } from '../group/WithGroup';
import { InViewPage } from '../talk/InView';
import { Questions } from '../talk/Questions';
import { NoteActions } from './NoteActions';
import { NoteGone } from './NoteGone';
import { NoteOpening } from './NoteOpening';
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
  useFocusEffect(useCallback(() => group.wantWhole(shareId), [group, shareId]));
  const note = group.feed.find(shareId);
  if (!note) return <NoteGone group={group} thread={group.thread(shareId)} />;
  if (note.partial) return <NoteOpening group={group} note={note} />;
  return <SharedNote key={shareId} group={group} note={note} />;
});

const SharedNote = observer(function SharedNote({
  group,
  note,
}: {
  group: GroupStore;
  note: GroupNote;
}): ReactNode {
  const workspace = useWorkspace();
  const colors = useColors();
  const { bottom } = usePageInsets();
  const page = useRef<ScrollView>(null);
  const { shown, text, bar } = useMatches(note, page);
  const parent = `/groups/${group.id}`;
  const thread = group.thread(note.shareId);
  const study = useMemo(() => new Study(thread, workspace), [thread, workspace]);
  useFocusEffect(useCallback(() => void group.markRead([note]), [group, note]));
  // Beside questions the general box goes to the page's end, where nobody takes it for an answer's.
  const asks = study.topics.some(({ start }) => start !== undefined);
  const composer = (
    <ReplyComposer thread={thread} onSent={() => afterPaint(() => page.current?.scrollToEnd())} />
  );
  return (
    <Screen ground={asks ? 'background' : 'surface'}>
      <AboveKeyboard style={styles.fill}>
        <DetailHeader parent={parent} onBack={() => router.dismissTo(parent)}>
          <NoteActions group={group} note={note} />
        </DetailHeader>
        <InViewPage page={page}>
          <ConnectionBanner />
          <View ref={text} collapsable={false}>
            <Questions group={group} study={study}>
              <ShownMatches value={shown}>
                <SharedNoteText
                  note={note}
                  memberCount={asks ? group.details.memberCount : undefined}
                />
              </ShownMatches>
            </Questions>
          </View>
          <Divider />
          <Replies group={group} study={study} />
          {asks && <View style={{ paddingBottom: bottom }}>{composer}</View>}
        </InViewPage>
        {bar}
        {!asks && (
          <View style={[styles.dock, { borderColor: colors.line, paddingBottom: bottom + 8 }]}>
            <View style={centeredColumn}>{composer}</View>
          </View>
        )}
      </AboveKeyboard>
    </Screen>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dock: { borderTopWidth: 1, paddingTop: 8 },
});
