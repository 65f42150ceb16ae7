import type { CalendarDate, Language } from '@notebook/model';

export type AlertPermission = 'granted' | 'denied' | 'unasked';

export interface DailyReminder {
  /** `HH:mm` on the device's wall clock, wherever it is and whatever the season. */
  time: string;
  language: Language;
  /** What comes next in each active plan, already in `language`. */
  readings: { plan: string; passage: string }[];
  /** Weekdays on which every plan rests, 0 being Sunday. */
  restDays: number[];
  /** Today, once nothing is left to read on it. */
  silentOn: CalendarDate | null;
}

/** The one daily local notification. */
export interface Reminders {
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  openSettings(): Promise<void>;
  /** Replaces the reminder that was scheduled before. */
  schedule(reminder: DailyReminder): Promise<void>;
  cancel(): Promise<void>;
  /** Also hears of the tap that launched the app. Returns the way to stop listening. */
  onTap(listener: () => void): () => void;
}
