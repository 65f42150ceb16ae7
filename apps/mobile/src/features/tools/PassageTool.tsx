import { noteLimits, referenceKey, type Reference } from '@notebook/model';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { goBack, leaveFor } from '@/components/navigation';
import { PassageChooser } from '@/components/ReferencePicker';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';

export function PassageTool(): ReactNode {
  const { t } = useTranslation();
  const { bibleLinks, notes } = useWorkspace();
  const { note: openNoteId } = useLocalSearchParams<{ note?: string }>();
  const toast = useToast();

  function addToNote(references: Reference[]) {
    const draft = notes.open(openNoteId ?? notes.create());
    const all = [
      ...new Map(
        [...draft.note.references, ...references].map((each) => [referenceKey(each), each]),
      ).values(),
    ];
    const fits = all.length <= noteLimits.references;
    if (fits) draft.update({ references: all });
    draft.close();
    if (!fits)
      return toast({ message: t('tools.tooManyReferences', { limit: noteLimits.references }) });
    if (openNoteId) goBack();
    else leaveFor(`/notes/${draft.id}`);
  }

  return (
    <PassageChooser
      actions={[
        { label: t('common.open'), onPress: ([first]) => void bibleLinks.open(first!) },
        { label: t(openNoteId ? 'tools.addToNote' : 'tools.newNote'), onPress: addToNote },
      ]}
    />
  );
}
