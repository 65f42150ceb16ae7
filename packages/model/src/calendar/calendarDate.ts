import Joi from 'joi';

/** A day on the user's own calendar, as `YYYY-MM-DD`. It has no time and no zone. */
export type CalendarDate = string;

export const dayInMs = 86_400_000;

export function calendarDateOf(moment: Date | number): CalendarDate {
  const date = new Date(moment);
  return fromUtc(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Noon, because `new Date('2024-05-02')` is 1 May in São Paulo and some days have no midnight. */
export function localNoonOf(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

// Days are counted in UTC, where daylight saving makes none of them short.
export function addDays(date: CalendarDate, days: number): CalendarDate {
  return fromUtc(Date.parse(date) + days * dayInMs);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / dayInMs;
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  // Parsing is a large part of validating a note, and every month has 28 days.
  if (text.slice(8) <= '28') return true;
  const time = Date.parse(text);
  return !Number.isNaN(time) && fromUtc(time) === text;
}

export const calendarDateSchema = Joi.string().custom((text: string, helpers) =>
  isCalendarDate(text) ? text : helpers.error('any.invalid'),
);

function fromUtc(time: number): CalendarDate {
  return new Date(time).toISOString().slice(0, 10);
}
