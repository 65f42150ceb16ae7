import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TabHeader } from '@/components/TabHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, FloatingButton, Screen, Tabs, useWide, type ButtonProps } from '@/ui';
import { NotebookMenu } from './NotebookMenu';
import { NotebookViews } from './NotebookViews';
import { allBooks, usePlace, useSetPlace } from './place';
import { useNewNote } from './useNewNote';

export function NotebookScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const newNote = useNewNote();
  const newNoteButton = { icon: PenLine, label: t('notebook.newNote'), onPress: () => newNote() };
  return (
    <Screen testID="notebook">
      <TabHeader title={t('common.places.notes')}>
        {wide && <Button {...newNoteButton} style={styles.newNote} />}
      </TabHeader>
      <View style={styles.tabs}>
        <ViewTabs />
        <View style={styles.menu}>
          <NotebookMenu />
        </View>
      </View>
      <NotebookViews />
      {!wide && <FloatingNewNote {...newNoteButton} />}
    </Screen>
  );
}

function ViewTabs(): ReactNode {
  const { t } = useTranslation();
  const setPlace = useSetPlace();
  return (
    <Tabs
      label={t('notebook.views')}
      options={[
        { value: false, label: t('notebook.notes') },
        { value: true, label: t('notebook.passages') },
      ]}
      value={usePlace() !== undefined}
      onChange={(isPassages) => {
        Keyboard.dismiss();
        setPlace(isPassages ? allBooks : undefined);
      }}
    />
  );
}

function FloatingNewNote(props: ButtonProps): ReactNode {
  return usePlace() === undefined && <FloatingButton {...props} />;
}

const styles = StyleSheet.create({
  newNote: { paddingHorizontal: 12 },
  tabs: { marginHorizontal: 16, marginTop: -4 },
  menu: { position: 'absolute', top: 0, right: -10 },
});
