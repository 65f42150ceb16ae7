import type { Reference } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, IconButton, Text, Touchable } from '@/ui';

interface ChapterRowProps {
  chapter: Reference;
  read: boolean | undefined;
  onMark(read: boolean): void;
  onOpen(): void;
}

export function ChapterRow({ chapter, read, onMark, onOpen }: ChapterRowProps): ReactNode {
  const { t } = useTranslation();
  const label = useReferenceLabel()(chapter);
  return (
    <View style={styles.row}>
      {read === undefined ? (
        <View style={styles.chapter}>
          <Text>{label}</Text>
        </View>
      ) : (
        <Touchable
          role="checkbox"
          selected={read}
          onPress={() => onMark(!read)}
          style={styles.chapter}
        >
          <Icon icon={read ? CircleCheck : Circle} size={24} color={read ? 'accent' : 'muted'} />
          <Text style={styles.label}>{label}</Text>
        </Touchable>
      )}
      <IconButton
        icon={ArrowUpRight}
        color="accent"
        label={t('reading.grid.openChapter', { chapter: label })}
        onPress={onOpen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  chapter: {
    flex: 1,
    minHeight: 48,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  label: { flex: 1 },
});
