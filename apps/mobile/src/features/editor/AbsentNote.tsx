import type { NoteDraft } from '@notebook/client';
import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, EmptyState, Loading, Screen } from '@/ui';

/** In place of a note that is still on its way, was deleted, or never was. */
export const AbsentNote = observer(function AbsentNote({ draft }: { draft: NoteDraft }): ReactNode {
  const { t } = useTranslation();
  const { notes, trash, sync } = useWorkspace();
  const back = (
    <Button
      variant="text"
      label={t('editor.absent.back')}
      onPress={() => router.dismissTo('/notes')}
    />
  );

  function keepCopy() {
    const { id, updatedAt, sharedGroupIds, deletedAt, ...fields } = draft.note;
    const copy = notes.open(notes.create(fields));
    copy.update({ title: draft.title, body: draft.body });
    copy.store();
    copy.close();
    router.replace(`/notes/${copy.id}`);
  }

  function content() {
    if (draft.state === 'loading') return <Loading />;
    const trashed = trash.notes.some((note) => note.id === draft.id);
    if (trashed || draft.title || draft.body) {
      const state = trashed ? 'trashed' : 'elsewhere';
      return (
        <EmptyState
          icon={Trash2}
          title={t(`editor.absent.${state}Title`)}
          message={t(`editor.absent.${state}`)}
        >
          <Button
            label={t(trashed ? 'editor.absent.restore' : 'editor.absent.keep')}
            onPress={trashed ? () => trash.restore(draft.id) : keepCopy}
          />
          {back}
        </EmptyState>
      );
    }
    if (sync.awaitingFirstPull) return <Loading label={t('editor.absent.waiting')} />;
    return (
      <EmptyState
        icon={FileQuestionMark}
        title={t('editor.absent.unknownTitle')}
        message={t('editor.absent.unknown')}
      >
        {back}
      </EmptyState>
    );
  }

  return (
    <Screen ground="surface">
      <DetailHeader parent="/notes" besideList />
      {content()}
    </Screen>
  );
});
