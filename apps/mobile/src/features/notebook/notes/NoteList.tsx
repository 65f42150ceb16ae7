import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { floatingButtonClearance } from '@/ui';
import { NotebookList } from '../NotebookList';
import { OwnNoteRow } from '../OwnNoteRow';
import { NoNotes } from './NoNotes';

const keyOf = (id: string) => id;

export const NoteList = observer(function NoteList(): ReactNode {
  const { search } = useWorkspace();
  const { results, query, filters, sort } = search;
  const renderItem = useCallback(
    ({ item }: { item: string }) => <OwnNoteRow id={item} sought={query} />,
    [query],
  );
  if (results.length === 0) return <NoNotes />;
  return (
    <NotebookList
      subject={JSON.stringify([query, filters, sort])}
      data={results}
      keyExtractor={keyOf}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: floatingButtonClearance } });
