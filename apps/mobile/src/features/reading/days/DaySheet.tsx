import { chapterKeyOf, type Reference } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { useTranslation } from '@/i18n/useTranslation';
import { afterOverlayCloses, Sheet } from '@/ui';
import { ChapterRow } from './ChapterRow';
import { DayActions, type DayProps } from './DayActions';

/** One day's chapters, to open or to tick. Before the plan is started they can only be opened. */
export const DaySheet = observer(function DaySheet({ plan, day, onClose }: DayProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const { reading: store, readingPrompt } = useWorkspace();
  const reading = store.find(plan.id);
  const { chapters } = plan.days[day - 1]!;
  const date = reading?.status === 'active' && reading.dateOfDay(day);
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

const styles = StyleSheet.create({ chapters: { paddingBottom: 8 } });
