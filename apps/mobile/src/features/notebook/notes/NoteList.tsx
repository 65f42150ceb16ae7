import type { Query } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { memo, useCallback, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { RecycledList } from '@/components/RecycledList';
import { floatingButtonClearance } from '@/ui';
import { OwnNoteRow } from '../OwnNoteRow';
import { NoNotes } from './NoNotes';

/** The rows are deferred, so that a letter typed in the search field never waits for them. */
export const NoteList = observer(function NoteList(): ReactNode {
  const { search } = useWorkspace();
  const ids = useDeferredValue(search.results);
  const query = useDeferredValue(search.query);
  const subject = useDeferredValue(JSON.stringify([search.query, search.filters, search.sort]));
  if (search.results.length === 0 && ids.length === 0) return <NoNotes />;
  return <Rows ids={ids} query={query} subject={subject} />;
});

interface RowsProps {
  ids: readonly string[];
  query: Query;
  subject: string;
}

const keyOf = (id: string) => id;

const Rows = memo(function Rows({ ids, query, subject }: RowsProps): ReactNode {
  const renderItem = useCallback(
    ({ item }: { item: string }) => <OwnNoteRow id={item} sought={query} />,
    [query],
  );
  return (
    <RecycledList
      subject={subject}
      data={ids}
      keyExtractor={keyOf}
      renderItem={renderItem}
      // Each keystroke redraws every row, so a search keeps fewer of them out of sight.
      drawDistance={query.terms.length + query.passages.length > 0 ? 150 : 500}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: floatingButtonClearance } });
