import type { PlanReading } from '@notebook/client';
import { chaptersLabel, type PlanDay } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { usePsalms } from '@/components/references/useReferenceLabel';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { Text, Touchable, useColors, useTextScale } from '@/ui';

const looks = {
  read: { ground: 'accent', ink: 'onAccent' },
  partly: { ground: 'accentSoft', ink: 'accent' },
  unread: { ground: 'sunken', ink: 'muted' },
} as const;

const unbreakingDash = '–\u2060';

type DayState = keyof typeof looks;

function stateOf({ day, chapters }: PlanDay, reading: PlanReading | undefined): DayState {
  const read = reading?.standing.readPerDay[day - 1] ?? 0;
  if (read === chapters.length) return 'read';
  return read > 0 ? 'partly' : 'unread';
}

/** Looked up once for all the cells, which then redraw only when their own day changes. */
function useDayWords() {
  const { t } = useTranslation();
  const language = useLanguage();
  const psalms = usePsalms();
  return useMemo(
    () => ({
      language,
      psalms,
      day: t('reading.grid.day', { day: '#' }),
      today: t('common.today'),
      states: t('reading.grid.states', { returnObjects: true }),
    }),
    [t, language, psalms],
  );
}

function columnsFor(windowWidth: number): number {
  if (windowWidth >= 1150) return 7;
  return windowWidth >= 360 ? 3 : 2;
}

interface DayCellsProps {
  days: PlanDay[];
  /** Absent for a plan that has not been started. */
  reading?: PlanReading;
  onOpen(day: number): void;
}

export const DayCells = observer(function DayCells({
  days,
  reading,
  onOpen,
}: DayCellsProps): ReactNode {
  const words = useDayWords();
  const columns = columnsFor(useWindowDimensions().width / useTextScale());
  const today = reading?.status === 'active' ? reading.todayNumber : null;
  return (
    <View style={styles.grid}>
      {days.map((planDay) => (
        <DayCell
          key={planDay.day}
          planDay={planDay}
          state={stateOf(planDay, reading)}
          isToday={planDay.day === today}
          words={words}
          columns={columns}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
});

interface DayCellProps {
  planDay: PlanDay;
  state: DayState;
  isToday: boolean;
  columns: number;
  words: ReturnType<typeof useDayWords>;
  onOpen(day: number): void;
}

const DayCell = memo(function DayCell({
  planDay,
  state,
  isToday,
  columns,
  words,
  onOpen,
}: DayCellProps) {
  const { day, chapters } = planDay;
  const { ground, ink } = looks[state];
  const colors = useColors();
  const passages = chaptersLabel(chapters, words.language, words.psalms);
  const label = [
    words.day.replace('#', `${day}`),
    passages,
    isToday && words.today,
    words.states[state],
  ];
  const outline = colors[state === 'read' ? 'ink' : 'accent'];
  return (
    <View style={[styles.slot, { width: `${99.9 / columns}%` }]}>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => onOpen(day)}
        style={[
          styles.cell,
          { backgroundColor: colors[ground], borderColor: isToday ? outline : colors[ground] },
        ]}
      >
        <Text variant="chip" color={state === 'unread' ? 'ink' : ink}>
          {day}
        </Text>
        <Text variant="caption" color={ink} numberOfLines={6}>
          {passages.replaceAll('; ', '\n').replaceAll('–', unbreakingDash)}
        </Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  slot: { padding: 3 },
  cell: { flexGrow: 1, minHeight: 48, padding: 6, borderRadius: 8, borderWidth: 2 },
});
