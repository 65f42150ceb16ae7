import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { RecycledList } from '@/components/RecycledList';
import { floatingButtonClearance } from '@/ui';
import { ListedNote } from './ListedNote';
import { NoNotes } from './NoNotes';

const keyOf = (id: string) => id;

export const NoteList = observer(function NoteList(): ReactNode {
  const { results, query, filters, order } = useWorkspace().search;
  const renderItem = useCallback(
    ({ item, index }: { item: string; index: number }) => (
      <ListedNote id={item} previousId={results[index - 1]} query={query} />
    ),
    [results, query],
  );
  if (results.length === 0) return <NoNotes />;
  return (
    <RecycledList
      subject={JSON.stringify([query, filters, order])}
      data={results}
      keyExtractor={keyOf}
      renderItem={renderItem}
      drawDistance={500}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: floatingButtonClearance } });
