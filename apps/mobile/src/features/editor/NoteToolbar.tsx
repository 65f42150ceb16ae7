import { daysInTrash, type NoteDraft } from '@notebook/client';
import Sun from 'lucide-react-native/icons/sun';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '@/components/SyncMark';
import { SharedWarning } from '@/components/suspension';
import { useTranslation } from '@/i18n/useTranslation';
import { Dialog, IconButton, useAppearance, useToast } from '@/ui';
import { NoteHeader } from './NoteHeader';
import { NoteMenu } from './NoteMenu';
import { useNoteField } from './useNoteField';
import { useToolsShown } from './useToolsShown';

interface NoteToolbarProps {
  draft: NoteDraft;
  onShare(): void;
  onRead(): void;
  onFind(): void;
  onDelete(): void;
}

export const NoteToolbar = observer(function NoteToolbar({
  draft,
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

  return (
    <NoteHeader>
      <View style={styles.status}>{!draft.isNew && <SyncMark noteId={id} />}</View>
      <IconButton
        icon={Sun}
        label={t('editor.alwaysLight')}
        selected={light}
        onPress={toggleLight}
      />
      <IconButton icon={Users} label={t('editor.share')} onPress={onShare} />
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

const styles = StyleSheet.create({
  status: { flex: 1, height: 44, alignItems: 'flex-start', justifyContent: 'center' },
});
