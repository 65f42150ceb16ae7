import type { PlanReading } from '@notebook/client';
import { chapterKeyOf } from '@notebook/model';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Button, Text } from '@/ui';
import { ChapterRow } from '../days/ChapterRow';
import { NotesOnChapter } from '../NotesOnChapter';
import { MovedNotice } from './MovedNotice';

// A short plan of one's own can put hundreds of chapters in a day.
const partsShown = 10;

/** The whole of the first day that has something unread. */
export const NextReading = observer(function NextReading({
  reading,
}: {
  reading: PlanReading;
}): ReactNode {
  const { t } = useTranslation();
  const { reading: store, readingPrompt } = useWorkspace();
  const { plan, standing, daysBehind } = reading;
  if (!standing.next) return null;
  const {
    day,
    chapters: [next],
  } = standing.next;
  const { chapters } = plan.days[day - 1]!;
  const first = chapters.indexOf(next) - (chapters.indexOf(next) % partsShown);
  const parts = chapters.slice(first, first + partsShown);
  const later = chapters.length - first - parts.length;
  return (
    <>
      <MovedNotice reading={reading} />
      <View>
        <Text variant="caption" color="muted">
          {`${t(daysBehind === 0 ? 'common.today' : 'reading.next')} · ${t('reading.grid.day', { day })}`}
        </Text>
        {parts.map((part) => {
          const key = chapterKeyOf(part);
          return (
            <View key={key}>
              <View style={styles.part}>
                <ChapterRow
                  chapter={part}
                  read={reading.isRead(key)}
                  onMark={(read) => store.mark(plan.id, [key], read)}
                  onOpen={() => readingPrompt.open(plan.id, part)}
                />
              </View>
              {part === next && <NotesOnChapter chapter={part} />}
            </View>
          );
        })}
        {later > 0 && (
          <Text
            variant="small"
            color="muted"
          >{`+ ${t('reading.chapters', { count: later })}`}</Text>
        )}
      </View>
      <Button
        label={t('reading.continue')}
        trailingIcon={ArrowUpRight}
        onPress={() => readingPrompt.continue(plan.id)}
      />
    </>
  );
});

const styles = StyleSheet.create({ part: { marginHorizontal: -16 } });
