import {
  calendarDateOf,
  daysBetween,
  localNoonOf,
  type CalendarDate,
  type Language,
  type Timestamp,
} from '@notebook/model';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import { localeFor } from '@/platform/language/deviceLocale';

export interface DateFormats {
  /** For other `Intl` formats, as in `pt-BR`. */
  locale: string;
  /** "6 Jan 2027" */
  full(date: CalendarDate): string;
  /** "Today", "Yesterday", "3 Jan", and the year once it is not obvious. */
  near(date: CalendarDate): string;
  /** "January", and the year unless it is this one, from `YYYY-MM`. Cased as within a sentence. */
  month(month: string): string;
  /** "Today, 10:15" */
  moment(at: Timestamp): string;
}

/** Made once for the app: an `Intl` format is slow to build, and every row shows a date. */
export function createDateFormats(language: Language, t: TFunction): DateFormats {
  const locale = localeFor(language);
  const withYear = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const withoutYear = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const monthAlone = new Intl.DateTimeFormat(locale, { month: 'long' });
  const monthAndYear = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric' });
  const time = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });

  function near(date: CalendarDate): string {
    const daysAgo = daysBetween(date, calendarDateOf(Date.now()));
    if (daysAgo === 0) return t('common.today');
    if (daysAgo === 1) return t('common.yesterday');
    return (Math.abs(daysAgo) < 180 ? withoutYear : withYear).format(localNoonOf(date));
  }

  return {
    locale,
    full: (date) => withYear.format(localNoonOf(date)),
    near,
    month(month) {
      const isThisYear = calendarDateOf(Date.now()).startsWith(month.slice(0, 4));
      return (isThisYear ? monthAlone : monthAndYear).format(localNoonOf(`${month}-01`));
    },
    moment: (at) => `${near(calendarDateOf(new Date(at)))}, ${time.format(new Date(at))}`,
  };
}

export const DateFormatsContext = createContext<DateFormats | null>(null);

export function useDateFormats(): DateFormats {
  return useContext(DateFormatsContext)!;
}
