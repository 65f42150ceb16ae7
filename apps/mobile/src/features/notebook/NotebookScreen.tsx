import PenLine from 'lucide-react-native/icons/pen-line';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { TabHeader } from '@/components/layout/TabHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, FloatingButton, Screen, Tabs, useWide, type ButtonProps } from '@/ui';
import { NotebookMenu } from './NotebookMenu';
import { NotebookViews } from './NotebookViews';
import { allBooks, allSeries, usePlace, useSetPlace } from './place';
import { SelectionBar } from './selection/SelectionBar';
import { SelectionHeader } from './selection/SelectionHeader';
import { useNewNote } from './useNewNote';

export const NotebookScreen = observer(function NotebookScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const newNote = useNewNote();
  const isSelecting = useWorkspace().selection.isActive;
  const [headHeight, setHeadHeight] = useState(0);
  const newNoteButton = { icon: PenLine, label: t('notebook.newNote'), onPress: () => newNote() };
  return (
    <Screen testID="notebook">
      {/* The head keeps its height, so that no row moves under the finger that began to select. */}
      {isSelecting ? (
        <SelectionHeader minHeight={headHeight} />
      ) : (
        <View onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}>
          <TabHeader title={t('common.places.notes')}>
            {wide && <Button {...newNoteButton} style={styles.newNote} />}
          </TabHeader>
          <View style={styles.tabs}>
            <ViewTabs />
            <View style={styles.menu}>
              <NotebookMenu />
            </View>
          </View>
        </View>
      )}
      <NotebookViews />
      {isSelecting ? <SelectionBar /> : !wide && <FloatingNewNote {...newNoteButton} />}
    </Screen>
  );
});

function ViewTabs(): ReactNode {
  const { t } = useTranslation();
  const place = usePlace();
  const setPlace = useSetPlace();
  return (
    <Tabs
      bare
      label={t('notebook.views')}
      options={[
        { value: 'notes', label: t('notebook.notes') },
        { value: allBooks, label: t('notebook.passages') },
        { value: allSeries, label: t('notebook.series.title') },
      ]}
      value={place === undefined ? 'notes' : place === allSeries ? allSeries : allBooks}
      onChange={(tab) => {
        Keyboard.dismiss();
        setPlace(tab === 'notes' ? undefined : tab);
      }}
    />
  );
}

function FloatingNewNote(props: ButtonProps): ReactNode {
  return usePlace() === undefined && <FloatingButton overTabs {...props} />;
}

const styles = StyleSheet.create({
  newNote: { paddingHorizontal: 12 },
  tabs: { marginHorizontal: 16, marginTop: -4, paddingRight: 34 },
  menu: { position: 'absolute', top: 0, right: -10 },
});
