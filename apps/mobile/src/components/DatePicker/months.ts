import { addDays, localNoonOf, type CalendarDate } from '@notebook/model';

/** The first day of the month that is `count` months on from the date's. */
export function monthFrom(date: CalendarDate, count = 0): CalendarDate {
  const months = Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1 + count;
  const within = Math.min(Math.max(months, 1900 * 12), 2200 * 12 - 1);
  return `${Math.floor(within / 12)}-${`${(within % 12) + 1}`.padStart(2, '0')}-01`;
}

/**
 * Always six weeks, so that the buttons around the calendar stay put from month to month.
 * `firstWeekday` is 0 for Sunday.
 */
export function weeksAround(month: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const start = addDays(month, -((localNoonOf(month).getDay() - firstWeekday + 7) % 7));
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => addDays(start, week * 7 + day)),
  );
}
