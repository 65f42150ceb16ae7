import type { DailyReminder } from '@notebook/client';
import { addDays, weekdayOf } from '@notebook/model';
import {
  SchedulableTriggerInputTypes as Types,
  type SchedulableNotificationTriggerInput as Trigger,
} from 'expo-notifications';

const weekdays = [0, 1, 2, 3, 4, 5, 6];
const weeksAhead = [1, 2, 3, 4];

export const mostTriggers = weekdays.length - 1 + weeksAhead.length;

/**
 * A repeating trigger cannot skip one date. So the other weekdays repeat, and the silent date's
 * gets single alerts for the coming weeks, until the app is next opened.
 */
export function reminderTriggers({ time, restDays, silentOn }: DailyReminder): Trigger[] {
  const [hour, minute] = time.split(':').map(Number) as [number, number];
  if (!silentOn && restDays.length === 0) return [{ type: Types.DAILY, hour, minute }];
  return weekdays
    .filter((day) => !restDays.includes(day))
    .flatMap((day): Trigger[] =>
      silentOn && day === weekdayOf(silentOn)
        ? weeksAhead.map((weeks) => ({
            type: Types.DATE,
            date: new Date(`${addDays(silentOn, weeks * 7)}T${time}:00`),
          }))
        : [{ type: Types.WEEKLY, weekday: day + 1, hour, minute }],
    );
}
