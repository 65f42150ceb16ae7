import type { PlanReading } from '@notebook/client';
import { chaptersLabel, type PlanDay } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { memo, useMemo, type ReactNode } from 'react';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { NumberCell, NumberGrid } from '@/ui';

const looks = {
  read: { ground: 'accent', ink: 'onAccent' },
  partly: { ground: 'accentSoft', ink: 'accent' },
  unread: { ground: 'sunken', ink: 'muted' },
} as const;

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
  return useMemo(
    () => ({
      language,
      day: t('reading.grid.day', { day: '#' }),
      today: t('common.today'),
      states: t('reading.grid.states', { returnObjects: true }),
    }),
    [t, language],
  );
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
  const today = reading?.status === 'active' ? reading.todayNumber : null;
  return (
    <NumberGrid>
      {days.map((planDay) => (
        <DayCell
          key={planDay.day}
          planDay={planDay}
          state={stateOf(planDay, reading)}
          isToday={planDay.day === today}
          words={words}
          onOpen={onOpen}
        />
      ))}
    </NumberGrid>
  );
});

interface DayCellProps {
  planDay: PlanDay;
  state: DayState;
  isToday: boolean;
  words: ReturnType<typeof useDayWords>;
  onOpen(day: number): void;
}

const DayCell = memo(function DayCell({ planDay, state, isToday, words, onOpen }: DayCellProps) {
  const { day, chapters } = planDay;
  const { ground, ink } = looks[state];
  const label = [
    words.day.replace('#', `${day}`),
    isToday && words.today,
    chaptersLabel(chapters, words.language),
    words.states[state],
  ];
  return (
    <NumberCell
      number={day}
      aria-label={label.filter(Boolean).join(', ')}
      ground={ground}
      ink={isToday && state === 'unread' ? 'ink' : ink}
      outlined={isToday}
      onPress={() => onOpen(day)}
    />
  );
});
