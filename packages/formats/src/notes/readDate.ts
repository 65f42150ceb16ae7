import { dayInMs, calendarDateOf, foldText, isCalendarDate, timestampOf } from '@notebook/model';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import type { Month } from 'date-fns';
import { Unreadable } from '../Skip';
import type { SourceDate } from './SourceNote';

export type DateOrder = 'day-first' | 'month-first';

const compact = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)(Z?))?$/i;
const clock =
  /(\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?\s?m\b\.?)?\s*(?:(z|utc|gmt)?\s*([+-]\d\d(?::?\d\d)?)|(z|utc|gmt)\b)?/i;
const yearLast = /^(\d\d?)[./ -]+(\d\d?)[./ -]+(\d{4}|\d\d)(?!\d)/;

const monthNames = Array.from({ length: 12 }, (_, month) =>
  [enUS, ptBR, es].map(({ localize }) => foldText(localize.month(month as Month))),
);

export function dateAt(time: number, text = ''): SourceDate {
  return { day: calendarDateOf(time), at: timestampOf(time), text };
}

/**
 * Reads a date as people and spreadsheets spell it; undefined if it is none. A time without a
 * zone is the device's. Throws for one that reads two ways, such as 01/02/2024, without `order`.
 */
export function readDate(written: string, order?: DateOrder): SourceDate | undefined {
  const text = written.trim();
  if (text.length > 100) return undefined;
  // Unix time, in seconds down to microseconds.
  if (/^\d{10}(?:\d{3}){0,2}$/.test(text)) {
    return dateAt(Number(text.padEnd(13, '0').slice(0, 13)), text);
  }

  const spelled = spellOut(text);
  const time = clock.exec(spelled);
  const day = readDay(time ? spelled.replace(time[0], ' ') : spelled, order, text);
  if (!day) return undefined;

  const [, hours = '12', minutes = '00', seconds = '00', half, , offset, utc] = time ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const zone = offset ?? (utc ? 'Z' : '');
  const at = parseISO(`${day}T${twoDigits(hour)}:${minutes}:${seconds}${zone}`).getTime();
  if (Number.isNaN(at)) return undefined;
  // UTC says nothing of the writer's calendar, except at midnight, which is how tools write a day.
  return zone === 'Z' && at % dayInMs !== 0 ? dateAt(at, text) : { ...dateAt(at, text), day };
}

/** The order that a column's dates prove, as 25/12/2020 does. Undefined if none or both do. */
export function provenOrder(dates: readonly string[]): DateOrder | undefined {
  const proofs = new Set<DateOrder>();
  for (const date of dates) {
    const [, first, second] = yearLast.exec(date.trim()) ?? [];
    if (Number(first) > 12) proofs.add('day-first');
    else if (Number(second) > 12) proofs.add('month-first');
  }
  return proofs.size === 1 ? [...proofs][0] : undefined;
}

function spellOut(text: string): string {
  // A spreadsheet's count of days, from 1982 to 2064.
  if (/^[3-5]\d{4}(?:[.,]\d+)?$/.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) - 25_569) * 86_400);
    return timestampOf(seconds * 1000).slice(0, text.length > 5 ? 19 : 10);
  }
  return text.replace(compact, text.length > 8 ? '$1-$2-$3 $4:$5:$6$7' : '$1-$2-$3');
}

function readDay(text: string, order: DateOrder | undefined, written: string): string | undefined {
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  if (numbers.length === 2) {
    const month = namedMonth(text);
    return first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first);
  }
  if (numbers.length !== 3) return undefined;
  if (first.length === 4) return dayOf(first, second, third);

  const dayFirst = dayOf(third, second, first);
  const monthFirst = dayOf(third, first, second);
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
  if (!order) throw new Unreadable('ambiguous-date', written);
  return order === 'day-first' ? dayFirst : monthFirst;
}

/** The last month named: a Spanish date may open with "mar", which is then Tuesday. */
function namedMonth(text: string): number {
  const months = (foldText(text).match(/[a-z]{3,}/g) ?? []).map(
    (word) => monthNames.findIndex((names) => names.some((name) => name.startsWith(word))) + 1,
  );
  return months.filter(Boolean).pop() ?? 0;
}

function dayOf(year: string, month: string | number, day: string): string | undefined {
  const century = year.length !== 2 ? '' : Number(year) < 70 ? '20' : '19';
  const date = `${century}${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isCalendarDate(date) && date >= '1000' && date < '3000' ? date : undefined;
}

function twoDigits(value: string | number): string {
  return String(value).padStart(2, '0');
}
