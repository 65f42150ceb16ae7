import type { PlanReading } from '@notebook/client';
import { chaptersLabel, type PlanDay } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/components/useLanguage';
import { NumberCell, NumberGrid, useColors } from '@/ui';

interface DayCellsProps {
  days: PlanDay[];
  /** Absent for a plan that has not been started. */
  reading?: PlanReading;
  onOpen(day: number): void;
}

const looks = {
  read: { ground: 'accent', ink: 'onAccent' },
  partly: { ground: 'accentSoft', ink: 'accent' },
  unread: { ground: 'sunken', ink: 'muted' },
} as const;

function stateOf(read: number, chapters: number): keyof typeof looks {
  if (read === chapters) return 'read';
  return read > 0 ? 'partly' : 'unread';
}

export const DayCells = observer(function DayCells({
  days,
  reading,
  onOpen,
}: DayCellsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = reading?.status === 'active' ? reading.todayNumber : null;
  // Looked up once, not once a cell: a year of them must open at a tap.
  const dayName = t('reading.grid.day', { day: '#' });
  const todayName = t('common.today');
  const stateNames = {
    read: t('reading.grid.read'),
    partly: t('reading.grid.partly'),
    unread: t('reading.grid.unread'),
  };
  return (
    <NumberGrid>
      {days.map(({ day, chapters }) => {
        const state = stateOf(reading?.standing.readPerDay[day - 1] ?? 0, chapters.length);
        const label = [
          dayName.replace('#', `${day}`),
          day === today && todayName,
          chaptersLabel(chapters, language),
          reading && stateNames[state],
        ];
        return (
          <DayCell
            key={day}
            day={day}
            label={label.filter(Boolean).join(', ')}
            state={state}
            isToday={day === today}
            onOpen={onOpen}
          />
        );
      })}
    </NumberGrid>
  );
});

interface DayCellProps {
  day: number;
  label: string;
  state: keyof typeof looks;
  isToday: boolean;
  onOpen(day: number): void;
}

const DayCell = memo(function DayCell({ day, label, state, isToday, onOpen }: DayCellProps) {
  const { ground, ink } = looks[state];
  return (
    <NumberCell
      number={day}
      aria-label={label}
      ground={useColors()[ground]}
      ink={isToday && state === 'unread' ? 'ink' : ink}
      outlined={isToday}
      onPress={() => onOpen(day)}
    />
  );
});
