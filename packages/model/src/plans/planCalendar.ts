import { addDays, daysBetween, type CalendarDate } from '../calendar';

/** Below 1 before the plan starts, and past its last day once that has gone by. */
export function dayNumberOn(startedAt: CalendarDate, date: CalendarDate): number {
  return daysBetween(startedAt, date) + 1;
}

export function dateOfDay(startedAt: CalendarDate, day: number): CalendarDate {
  return addDays(startedAt, day - 1);
}

/** The start date that makes `day` fall on `date`. */
export function startPuttingDayOn(day: number, date: CalendarDate): CalendarDate {
  return addDays(date, 1 - day);
}
