import { addDays, daysBetween, weekdayOf, type CalendarDate } from '../calendar';

export interface PlanWeek {
  /** Weekdays without a reading, 0 being Sunday. Never all seven. */
  restDays?: readonly number[];
}

export function restsOn({ restDays }: PlanWeek, date: CalendarDate): boolean {
  return restDays?.includes(weekdayOf(date)) ?? false;
}

/**
 * Below 1 before the plan starts, and past its last day once that has gone by. A day of rest has
 * the number of the day before it.
 */
export function dayNumberOn(
  startedAt: CalendarDate,
  date: CalendarDate,
  week: PlanWeek = {},
): number {
  const elapsed = daysBetween(startedAt, date) + 1;
  const weeks = Math.floor(elapsed / 7);
  const offsets = readingOffsets(startedAt, week, 1);
  return weeks * offsets.length + offsets.filter((offset) => offset < elapsed - weeks * 7).length;
}

export function dateOfDay(startedAt: CalendarDate, day: number, week: PlanWeek = {}): CalendarDate {
  return countReadingDays(startedAt, day, week, 1);
}

/** The start date that makes `day` fall on `date`, or on the next day with a reading. */
export function startPuttingDayOn(
  day: number,
  date: CalendarDate,
  week: PlanWeek = {},
): CalendarDate {
  return countReadingDays(dateOfDay(date, 1, week), day, week, -1);
}

function countReadingDays(from: CalendarDate, count: number, week: PlanWeek, direction: 1 | -1) {
  const offsets = readingOffsets(from, week, direction);
  const weeks = Math.floor((count - 1) / offsets.length);
  return addDays(from, direction * (weeks * 7 + offsets[count - 1 - weeks * offsets.length]!));
}

/** How far from `from` each of a week's readings lies. */
function readingOffsets(from: CalendarDate, week: PlanWeek, direction: 1 | -1): number[] {
  const first = weekdayOf(from) + 7;
  return [0, 1, 2, 3, 4, 5, 6].filter(
    (offset) => !week.restDays?.includes((first + direction * offset) % 7),
  );
}
