import { referenceLabel } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useLanguage } from '@/components/useLanguage';
import { announce, floatingButtonClearance, Text } from '@/ui';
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
      ListHeaderComponent={search.isNarrowed ? ResultCount : null}
      contentContainerStyle={styles.content}
    />
  );
});

const ResultCount = observer(function ResultCount(): ReactNode {
  const { t } = useTranslation();
  const { search, replica } = useWorkspace();
  const language = useLanguage();
  const count = search.results.length;
  const passage = search.query.passages.map((each) => referenceLabel(each, language)).join('; ');
  const isFinal = replica.loaded && !search.isRunning;
  const total = passage ? t('notebook.foundOn', { count, passage }) : t('common.notes', { count });
  const message = isFinal ? total : t('notebook.searching');
  useEffect(() => void (isFinal && announce(message)), [isFinal, message]);
  return (
    <Text role="status" aria-live="polite" variant="caption" color="muted" style={styles.count}>
      {message}
    </Text>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: floatingButtonClearance },
  count: { paddingHorizontal: 16, paddingTop: 10 },
});
