import { NoteFinder } from '@notebook/client';
import { plainExcerpt, type Note } from '@notebook/model';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { goTo } from '@/components/navigation';
import { RecycledList } from '@/components/RecycledList';
import { ShareToggle } from '@/components/ShareSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, SearchField, Sheet, Text } from '@/ui';
import { useFinder } from './useFinder';

interface OwnNotesSheetProps {
  groupId: string;
  onClose(): void;
}

/** Sharing from the group's side: tick the notes that it should see. */
export const OwnNotesSheet = observer(function OwnNotesSheet({
  groupId,
  onClose,
}: OwnNotesSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const dates = useDateFormats();
  // Taken once, so that no row moves under the finger while notes sync.
  const [own] = useState(() => [...workspace.notebook.notes].sort(newestFirst));
  const finder = useFinder(() => new NoteFinder(workspace, () => own));

  function writeFirstNote() {
    onClose();
    goTo(`/notes/${workspace.posting.begin(groupId)}`);
  }

  const footer = <Button label={t('common.done')} onPress={onClose} />;

  return (
    <Sheet tall scroll={false} title={t('groups.feed.share')} footer={footer} onClose={onClose}>
      <View style={styles.top}>
        <Text variant="small" color="muted">
          {t('groups.share.whatTheySee')}
        </Text>
        <SearchField
          label={t('groups.feed.searchOwn')}
          value={finder.text}
          onChangeText={(text) => finder.setText(text)}
        />
      </View>
      <RecycledList
        data={finder.found.notes}
        subject={finder.text}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => (
          <ShareToggle
            key={item.id}
            noteId={item.id}
            groupId={groupId}
            label={item.title || plainExcerpt(item.body, 60) || t('common.untitled')}
            detail={dates.near(item.studyDate)}
          />
        )}
        ListEmptyComponent={
          own.length > 0 ? (
            <EmptyState icon={Search} title={t('groups.feed.noOwnNotes')} />
          ) : (
            <EmptyState icon={NotebookPen} title={t('notebook.empty.title')}>
              <Button
                variant="secondary"
                label={t('notebook.empty.create')}
                onPress={writeFirstNote}
              />
            </EmptyState>
          )
        }
      />
    </Sheet>
  );
});

function newestFirst(a: Note, b: Note): number {
  return a.updatedAt < b.updatedAt ? 1 : -1;
}

const styles = StyleSheet.create({ top: { paddingHorizontal: 16, paddingBottom: 8, gap: 12 } });
