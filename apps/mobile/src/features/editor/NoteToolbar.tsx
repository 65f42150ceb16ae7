import { daysInTrash, type NoteDraft } from '@notebook/client';
import Share from 'lucide-react-native/icons/share';
import Sun from 'lucide-react-native/icons/sun';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '@/components/SyncMark';
import { SharedWarning } from '@/components/suspension';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Dialog, IconButton, useAppearance, useToast } from '@/ui';
import { FoldedHead } from './head/FoldedHead';
import { NoteHeader } from './NoteHeader';
import { NoteMenu } from './NoteMenu';
import { useNoteField } from './useNoteField';
import { useToolsShown } from './useToolsShown';

interface NoteToolbarProps {
  draft: NoteDraft;
  /** While typing it holds the note's head in place of its controls. */
  folded: boolean;
  /** Ends the typing. */
  onDone(): void;
  onShare(): void;
  onRead(): void;
  onFind(): void;
  onDelete(): void;
}

export const NoteToolbar = observer(function NoteToolbar({
  draft,
  folded,
  onDone,
  onShare,
  onRead,
  onFind,
  onDelete,
}: NoteToolbarProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const appearance = useAppearance();
  const [confirming, setConfirming] = useState(false);
  const id = useNoteField(draft, 'id');
  const light = useNoteField(draft, 'theme') === 'light';

  if (!useToolsShown()) return <NoteHeader />;

  function toggleLight() {
    draft.update({ theme: light ? 'auto' : 'light' });
    // In a light app nothing else would show what the button did.
    if (!light && appearance === 'light') toast({ message: t('editor.staysLight') });
  }

  // Keyed, so that the sheet which it opens outlasts the unfolding.
  const mark = !draft.isNew && <SyncMark key="mark" noteId={id} compact={folded} />;
  if (folded) {
    return (
      <NoteHeader folded>
        <FoldedHead draft={draft} />
        {mark}
        <Button variant="text" label={t('common.done')} onPress={onDone} />
      </NoteHeader>
    );
  }
  return (
    <NoteHeader>
      {mark || <View style={styles.space} />}
      <IconButton
        icon={Sun}
        label={t('editor.alwaysLight')}
        selected={light}
        onPress={toggleLight}
      />
      <IconButton icon={Share} label={t('editor.share')} onPress={onShare} />
      <IconButton
        icon={Trash2}
        label={t('editor.delete.action')}
        onPress={draft.isNew ? onDelete : () => setConfirming(true)}
      />
      <NoteMenu draft={draft} onRead={onRead} onFind={onFind} />
      {confirming && (
        <Dialog
          title={t('editor.delete.title')}
          message={t('editor.delete.message', { days: daysInTrash })}
          actions={[{ label: t('common.delete'), variant: 'danger', onPress: onDelete }]}
          onClose={() => setConfirming(false)}
        >
          <SharedWarning noteId={id} />
        </Dialog>
      )}
    </NoteHeader>
  );
});

const styles = StyleSheet.create({ space: { flex: 1 } });
