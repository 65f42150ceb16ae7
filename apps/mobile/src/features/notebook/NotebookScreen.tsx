import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '@/components/TabHeader';
import { Button, FloatingButton, Screen, Tabs, useWide } from '@/ui';
import { NotebookMenu } from './NotebookMenu';
import { NotesTab } from './notes/NotesTab';
import { PassagesTab } from './passages/PassagesTab';
import { allBooks, usePlace, useSetPlace } from './place';
import { useNewNote } from './useNewNote';

export function NotebookScreen(): ReactNode {
  const { t } = useTranslation();
  const place = usePlace();
  const setPlace = useSetPlace();
  const wide = useWide();
  const newNote = useNewNote();
  const newNoteButton = { icon: PenLine, label: t('notebook.newNote'), onPress: () => newNote() };
  return (
    <Screen testID="notebook">
      <TabHeader title={t('common.places.notes')}>
        {wide && <Button {...newNoteButton} style={styles.newNote} />}
      </TabHeader>
      <View style={styles.tabs}>
        <Tabs
          label={t('notebook.views')}
          options={[
            { value: false, label: t('notebook.notes') },
            { value: true, label: t('notebook.passages') },
          ]}
          value={place !== undefined}
          onChange={(isPassages) => setPlace(isPassages ? allBooks : undefined)}
        />
        <View style={styles.menu}>
          <NotebookMenu />
        </View>
      </View>
      {place === undefined ? <NotesTab /> : <PassagesTab place={place} />}
      {place === undefined && !wide && <FloatingButton {...newNoteButton} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  newNote: { paddingHorizontal: 12 },
  tabs: { marginHorizontal: 16, marginTop: -4 },
  menu: { position: 'absolute', top: 0, right: -10 },
});
