import { plainExcerpt, type Note } from '@notebook/model';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { RecycledList } from '@/components/RecycledList';
import { DetailHeader } from '@/components/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import {
  afterOverlayCloses,
  Button,
  centeredColumn,
  Dialog,
  Divider,
  EmptyState,
  Row,
  Screen,
  Sheet,
  Text,
  useToast,
} from '@/ui';

export const RecentlyDeletedScreen = observer(function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const { trash } = useWorkspace();
  const toast = useToast();
  const [shown, setShown] = useState<Note | null>(null);
  const [erasing, setErasing] = useState<Note[] | null>(null);
  const titleOf = (note: Note) => note.title || plainExcerpt(note.body, 40) || t('common.untitled');

  function restore(note: Note) {
    trash.restore(note.id);
    setShown(null);
    toast({ message: t('sync.trash.restored') });
  }

  function erase(notes: Note[]) {
    notes.forEach(({ id }) => trash.erase(id));
    setErasing(null);
    afterOverlayCloses(() => setShown(null));
  }

  const question = erasing && (
    <Dialog
      title={t('sync.trash.eraseTitle', { count: erasing.length })}
      message={t('sync.trash.eraseMessage')}
      actions={[{ label: t('sync.trash.erase'), variant: 'danger', onPress: () => erase(erasing) }]}
      onClose={() => setErasing(null)}
    />
  );

  return (
    <Screen>
      <View style={styles.column}>
        <DetailHeader title={t('sync.trash.title')} parent="/notes" />
        {trash.notes.length === 0 ? (
          <EmptyState
            icon={Trash}
            title={t('sync.trash.empty')}
            message={t('sync.trash.explanation')}
          />
        ) : (
          <RecycledList
            data={trash.notes}
            keyExtractor={(note) => note.id}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <View style={styles.header}>
                <Text variant="small" color="muted" style={styles.explanation}>
                  {t('sync.trash.explanation')}
                </Text>
                <Button
                  variant="dangerText"
                  label={t('sync.trash.eraseAll')}
                  onPress={() => setErasing(trash.notes)}
                />
              </View>
            }
            renderItem={({ item: note }) => (
              <Row
                label={titleOf(note)}
                detail={t('sync.trash.daysLeft', { count: trash.daysLeft(note) })}
                onPress={() => setShown(note)}
                trailing={
                  <Button
                    variant="text"
                    label={t('sync.trash.restore')}
                    aria-label={t('sync.trash.restoreNote', { title: titleOf(note) })}
                    onPress={() => restore(note)}
                  />
                }
              />
            )}
          />
        )}
      </View>
      {shown ? (
        <Sheet
          title={titleOf(shown)}
          onClose={() => setShown(null)}
          footer={
            <>
              <Button label={t('sync.trash.restore')} onPress={() => restore(shown)} />
              <Button
                variant="dangerText"
                label={t('sync.trash.erase')}
                onPress={() => setErasing([shown])}
              />
            </>
          }
        >
          <Text selectable variant="writing">
            {shown.body}
          </Text>
          {question}
        </Sheet>
      ) : (
        question
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  column: { ...centeredColumn, flex: 1, paddingHorizontal: 0 },
  list: { paddingBottom: 48 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 8,
    paddingBottom: 8,
  },
  explanation: { flexGrow: 1, flexBasis: 180 },
});
