import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { RecycledList } from '@/components/RecycledList';
import { floatingButtonClearance } from '@/ui';
import { OwnNoteRow } from '../OwnNoteRow';
import { NoNotes } from './NoNotes';

const keyOf = (id: string) => id;

export const NoteList = observer(function NoteList(): ReactNode {
  const { results, query, filters, sort } = useWorkspace().search;
  const renderItem = useCallback(
    ({ item }: { item: string }) => <OwnNoteRow id={item} sought={query} />,
    [query],
  );
  if (results.length === 0) return <NoNotes />;
  return (
    <RecycledList
      subject={JSON.stringify([query, filters, sort])}
      data={results}
      keyExtractor={keyOf}
      renderItem={renderItem}
      drawDistance={500}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: floatingButtonClearance } });
