import { referenceKey, type Reference } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { goTo } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { Text, Touchable, touchTarget } from '@/ui';

interface NotesOnChapterProps {
  chapter: Reference;
  onLeave?(): void;
}

/** Says that the reader has written on this chapter before, and leads there. */
export const NotesOnChapter = observer(function NotesOnChapter({
  chapter,
  onLeave,
}: NotesOnChapterProps): ReactNode {
  const { t } = useTranslation();
  const count = useWorkspace().noteIndex.countOnChapter(chapter.bookCode, chapter.chapter);
  if (count === 0) return null;
  return (
    <Touchable
      onPress={() => {
        onLeave?.();
        goTo(`/notes?passage=${encodeURIComponent(referenceKey(chapter))}`);
      }}
      style={styles.target}
    >
      <Text variant="caption" color="accent">
        {t('reading.notesOnChapter', { count })}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // A full touch target that takes up one line.
  target: {
    minHeight: touchTarget,
    marginVertical: -12,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: 12,
  },
});
