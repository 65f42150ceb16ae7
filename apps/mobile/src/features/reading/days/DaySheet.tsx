import { chapterKeyOf, dateOfDay, referenceLabel, type Reference } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Icon, IconButton, Sheet, Text, Touchable } from '@/ui';
import { DayActions, type DayProps } from './DayActions';

/** One day's chapters, to open or to tick. Before the plan is started they can only be opened. */
export const DaySheet = observer(function DaySheet({ plan, day, onClose }: DayProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const { reading: store, readingPrompt } = useWorkspace();
  const reading = store.find(plan.id);
  const { chapters } = plan.days[day - 1]!;
  const date = reading?.status === 'active' && dateOfDay(reading.progress.startedAt, day);
  const title = [t('reading.grid.day', { day }), date && dates.near(date)];

  function open(chapter: Reference) {
    onClose();
    afterOverlayCloses(() => void readingPrompt.open(plan.id, chapter));
  }

  return (
    <Sheet
      title={title.filter(Boolean).join(' · ')}
      onClose={onClose}
      scroll={false}
      footer={reading && <DayActions plan={plan} day={day} onClose={onClose} />}
    >
      {/* A short plan of one's own can put hundreds of chapters in a day. */}
      <FlatList
        data={chapters}
        extraData={reading}
        keyExtractor={chapterKeyOf}
        initialNumToRender={16}
        contentContainerStyle={styles.chapters}
        renderItem={({ item }) => (
          <ChapterRow
            chapter={item}
            read={reading?.isRead(chapterKeyOf(item))}
            onMark={(read) => store.mark(plan.id, [chapterKeyOf(item)], read)}
            onOpen={() => open(item)}
          />
        )}
      />
    </Sheet>
  );
});

interface ChapterRowProps {
  chapter: Reference;
  read: boolean | undefined;
  onMark(read: boolean): void;
  onOpen(): void;
}

function ChapterRow({ chapter, read, onMark, onOpen }: ChapterRowProps): ReactNode {
  const { t } = useTranslation();
  const label = referenceLabel(chapter, useLanguage());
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
  chapters: { paddingBottom: 8 },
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
