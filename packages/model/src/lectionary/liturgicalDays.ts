import { localNoonOf, type CalendarDate } from '../calendar';
import { parseReferenceKey, type Reference } from '../scripture';
import type { Localized } from '../text';
import dates from './dates.json';
import { dayName } from './dayName';
import type { LectionaryCalendar } from './lectionaryCalendar';
import readings from './readings.json';

export type ReadingRole = 'procession' | 'first' | 'psalm' | 'second' | 'gospel';

export interface SundayReading {
  role: ReadingRole;
  /** In the stored numbering: Hebrew psalms, and the canon table's verses. */
  references: Reference[];
}

export interface MassReading extends SundayReading {
  /** The same passages in the missal's verses, where a psalm's title counts as one. */
  printed: Reference[];
}

export interface LiturgicalDay {
  date: CalendarDate;
  name: Localized;
  cycle: string;
  readings: MassReading[];
}

type Entry = [monthDay: number, idIndex: number, cycle: string];
type StoredReading = { role: ReadingRole; refs: string[]; printed?: string[] };

const calendars = dates.calendars as unknown as Record<LectionaryCalendar, Record<string, Entry[]>>;
const readingsByDay = readings as Record<string, Record<string, StoredReading[]>>;

/** Below a solemnity in rank, so they are announced only when they take a Sunday's place. */
const feasts = [
  'baptism_of_the_lord',
  'dedication_of_the_lateran_basilica',
  'exaltation_of_the_holy_cross',
  'holy_family_of_jesus_mary_and_joseph',
  'presentation_of_the_lord',
  'transfiguration_of_the_lord',
];

/** That day's default readings in order. None on an ordinary weekday, or outside 2025–2060. */
export function sundayReadings(date: CalendarDate, calendar: LectionaryCalendar): SundayReading[] {
  const day = liturgicalDay(date, calendar);
  return day?.readings.map(({ role, references }) => ({ role, references })) ?? [];
}

export function liturgicalDay(
  date: CalendarDate,
  calendar: LectionaryCalendar,
): LiturgicalDay | undefined {
  const day = daysOfYear(Number(date.slice(0, 4)), calendar).find((each) => each.date === date);
  if (!day) return undefined;
  const cycles = readingsByDay[day.id]!;
  const parse = (keys: string[]) => keys.map((key) => parseReferenceKey(key)!);
  return {
    date,
    name: dayName(day.id),
    cycle: day.cycle,
    readings: (cycles[day.cycle] ?? cycles.ABC!).map(({ role, refs, printed = refs }) => ({
      role,
      references: parse(refs),
      printed: parse(printed),
    })),
  };
}

/** The Sundays and solemnities from `from`, itself included, to the end of the following year. */
export function comingDates(from: CalendarDate, calendar: LectionaryCalendar): CalendarDate[] {
  const year = Number(from.slice(0, 4));
  return [...daysOfYear(year, calendar), ...daysOfYear(year + 1, calendar)]
    .filter(({ date, id }) => date >= from && (!feasts.includes(id) || isSunday(date)))
    .map(({ date }) => date);
}

function isSunday(date: CalendarDate): boolean {
  return localNoonOf(date).getDay() === 0;
}

function daysOfYear(year: number, calendar: LectionaryCalendar) {
  return (calendars[calendar][year] ?? []).map(([monthDay, idIndex, cycle]) => ({
    date: `${year}-${`${monthDay}`.padStart(4, '0').replace(/^\d\d/, '$&-')}`,
    id: dates.ids[idIndex]!,
    cycle,
  }));
}
