import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Text, Touchable, touchTarget, useAnnouncedChange, useTextScale } from '@/ui';
import { useWorkspace } from '../client';
import { SyncSheet } from './SyncSheet';

interface SyncMarkProps {
  noteId: string;
  /** Only its sign shows, for as long as all is well. */
  compact?: boolean;
}

// The words' width is estimated, a little generously, as measuring would draw them cut off first.
const letterWidth = 6.3;
const signWidth = 19;
const mostGrowth = 1.3;

/** Says quietly, on one line, where an open note's words are, and opens to say more. */
export const SyncMark = observer(function SyncMark({ noteId, compact }: SyncMarkProps): ReactNode {
  const { t } = useTranslation();
  const { kind } = useWorkspace().notes.statusOf(noteId);
  const [open, setOpen] = useState(false);
  const fine = kind !== 'refused' && kind !== 'storage-failing';
  const color = fine ? 'muted' : 'danger';
  const words = t(`sync.mark.${kind}`);
  const [room, setRoom] = useState(Infinity);
  const scale = Math.min(useTextScale(), mostGrowth);
  const fits = (text: string) => signWidth + text.length * letterWidth * scale <= room;
  const canShorten = kind === 'on-device' || kind === 'in-account';
  const shown = canShorten && !fits(words) ? t(`sync.shortMark.${kind}`) : words;
  const signOnly = fine && (compact || !fits(shown));
  useAnnouncedChange(fine ? null : words);
  return (
    <View
      style={!compact && styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        !compact && layout.width > 0 && setRoom(layout.width)
      }
    >
      <Touchable
        aria-label={words}
        onPress={() => setOpen(true)}
        style={[styles.mark, compact && styles.compact]}
      >
        <Icon
          icon={kind === 'sending' ? CloudUpload : fine ? Check : CircleAlert}
          size={15}
          color={color}
        />
        {/* It changes at every pause in typing, so only faults are announced. */}
        {!signOnly && (
          <Text
            aria-live={fine ? 'off' : 'polite'}
            variant="caption"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={mostGrowth}
            style={styles.words}
          >
            {shown}
          </Text>
        )}
      </Touchable>
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'flex-start' },
  mark: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  compact: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
