import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Text, Touchable, touchTarget, useAnnouncedChange } from '@/ui';
import { useWorkspace } from '../client';
import { SyncSheet } from './SyncSheet';

/** Says quietly where an open note's words are, and opens to say more. */
export const SyncMark = observer(function SyncMark({ noteId }: { noteId: string }): ReactNode {
  const { t } = useTranslation();
  const { kind } = useWorkspace().notes.statusOf(noteId);
  const [open, setOpen] = useState(false);
  const fine = kind !== 'refused' && kind !== 'storage-failing';
  const color = fine ? 'muted' : 'danger';
  useAnnouncedChange(fine ? null : t(`sync.mark.${kind}`));
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.mark}>
        <Icon
          icon={kind === 'sending' ? CloudUpload : fine ? Check : CircleAlert}
          size={15}
          color={color}
        />
        {/* It changes at every pause in typing, so only faults are announced. */}
        <Text
          aria-live={fine ? 'off' : 'polite'}
          variant="caption"
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.words}
        >
          {t(`sync.mark.${kind}`)}
        </Text>
      </Touchable>
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  mark: {
    minHeight: touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  words: { flexShrink: 1 },
});
