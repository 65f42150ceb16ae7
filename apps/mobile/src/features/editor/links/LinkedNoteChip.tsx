import NotebookText from 'lucide-react-native/icons/notebook-text';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Chip } from '@/ui';
import { useLinkTarget } from './useLinkTarget';

/** Opens the note that a link leads to, and names it as it is called today. */
export const LinkedNoteChip = observer(function LinkedNoteChip({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { aside, notebook } = useWorkspace();
  const targetOf = useLinkTarget();
  const note = notebook.note(id);
  const title = note ? targetOf(note).title : t('links.absent.title');
  return (
    <Chip
      icon={NotebookText}
      label={title}
      aria-label={t('links.view', { title })}
      onPress={() => aside.open({ kind: 'note', id })}
      style={{ flexShrink: 1 }}
    />
  );
});
