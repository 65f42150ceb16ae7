import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { describeProblem } from '@/components/ReferencePicker/describeProblem';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, floatingButtonClearance, Loading } from '@/ui';
import { useNewNote } from '../useNewNote';

/** Says why the list is empty, and what to do next. */
export function NoNotes(): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Reason />
    </ScrollView>
  );
}

const Reason = observer(function Reason(): ReactNode {
  const { t } = useTranslation();
  const { search, sync, preferences } = useWorkspace();
  const language = useLanguage();
  const newNote = useNewNote();
  if (!search.isFinal)
    return <Loading label={search.isNarrowed ? t('notebook.searching') : undefined} />;
  if (sync.awaitingFirstPull) return <Loading label={t('notebook.arriving.loading')} />;
  if (search.isNarrowed) {
    const { problem } = search.query;
    const message = problem
      ? describeProblem(problem, { t, language, canonSize: preferences.values.canonSize })
      : t('notebook.noResults.message');
    return (
      <EmptyState icon={SearchX} title={t('notebook.noResults.title')} message={message}>
        <Button
          variant="secondary"
          label={t('notebook.noResults.clear')}
          onPress={() => search.clear()}
        />
      </EmptyState>
    );
  }
  if (!sync.firstPullDone) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('notebook.arriving.title')}
        message={t('notebook.arriving.message')}
      >
        <Button variant="secondary" label={t('common.tryAgain')} onPress={() => sync.syncNow()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={NotebookPen}
      title={t('notebook.empty.title')}
      message={t('notebook.empty.message')}
    >
      <Button variant="secondary" label={t('notebook.empty.create')} onPress={() => newNote()} />
      <Button
        variant="text"
        label={t('transfer.importNotes')}
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: floatingButtonClearance },
});
