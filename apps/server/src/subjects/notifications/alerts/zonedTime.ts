import { addDays, dayInMs, type CalendarDate } from '@notebook/model';

const formats = new Map<string, Intl.DateTimeFormat>();

/** What the clocks of a zone show at a moment, read as if it were UTC. */
function wallClock(moment: number, timeZone: string): number {
  if (!formats.has(timeZone)) {
    formats.set(timeZone, new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }));
  }
  const [, sign = '+', hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(formats.get(timeZone)!.format(moment)) ?? [];
  return moment + Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

export function dateIn(timeZone: string, moment: number): CalendarDate {
  return new Date(wallClock(moment, timeZone)).toISOString().slice(0, 10);
}

/** When the zone's clocks next show `HH:mm`. Each date has exactly one such moment. */
export function nextTimeIn(timeZone: string, time: string, after: number): number {
  for (let date = dateIn(timeZone, after); ; date = addDays(date, 1)) {
    const moment = momentOf(Date.parse(`${date}T${time}Z`), timeZone);
    if (moment > after) return moment;
  }
}

/** A time that daylight saving repeats is its first; one that it skips moves on with the clocks. */
function momentOf(shown: number, timeZone: string): number {
  const byOffsetAt = (moment: number) => shown - (wallClock(moment, timeZone) - moment);
  const candidates = [byOffsetAt(shown - dayInMs), byOffsetAt(shown + dayInMs)];
  return candidates.find((moment) => wallClock(moment, timeZone) === shown) ?? candidates[0]!;
}
