import { listLimits, type ListItem } from '@notebook/model';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { goTo } from '@/components/navigation';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Button, Dialog, Sheet, TextField, typography } from '@/ui';

interface ItemNoteSheetProps {
  listId: string;
  item: ListItem;
  onClose(): void;
}

/** Saves as it is typed. Text past the limit stays in the field, and is never dropped unasked. */
export function ItemNoteSheet({ listId, item, onClose }: ItemNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { lists, notes } = useWorkspace();
  const passage = useReferenceLabel()(item.reference);
  const [unsaved, setUnsaved] = useState<string | null>(null);
  const [noteAtOpening] = useState(item.note);
  const [asking, setAsking] = useState(false);
  const close = () => (unsaved === null ? onClose() : setAsking(true));

  function answer(act: () => void) {
    setAsking(false);
    afterOverlayCloses(act);
  }

  function keepInNotebook(body: string) {
    const noteId = notes.create({ title: passage, body, references: [item.reference] });
    // What was saved while typing stops wherever the limit fell.
    lists.setNote(listId, item.id, noteAtOpening);
    onClose();
    goTo(`/notes/${noteId}`);
  }

  return (
    <Sheet
      title={passage}
      onClose={close}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      <TextField
        autoFocus
        multiline
        numberOfLines={5}
        label={t('lists.item.note')}
        limit={listLimits.itemNote}
        value={unsaved ?? item.note}
        onChangeText={(text) => setUnsaved(lists.setNote(listId, item.id, text) ? null : text)}
        style={typography.writing}
      />
      {asking && unsaved !== null && (
        <Dialog
          title={t('lists.item.tooLong')}
          message={t('lists.item.tooLongMessage', { limit: listLimits.itemNote })}
          actions={[
            {
              label: t('lists.item.keepInNotebook'),
              onPress: () => answer(() => keepInNotebook(unsaved)),
            },
            {
              label: t('lists.item.discard'),
              variant: 'dangerText',
              onPress: () => answer(onClose),
            },
          ]}
          closeLabel={t('lists.item.keepEditing')}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
