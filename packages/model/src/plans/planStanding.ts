import type { Reference } from '../scripture';
import { chapterKeyOf, type ChapterKey } from './chapterKey';
import type { Plan } from './plan';

/** How far someone has come in a plan, whatever the date. */
export interface PlanStanding {
  read: number;
  total: number;
  /** Rounded down, so it is 100 only when every chapter is read. */
  percent: number;
  /** The first day with something unread, and those chapters of it. Null once all is read. */
  next: { day: number; chapters: [Reference, ...Reference[]] } | null;
  /** For each day, how many of its chapters are read. */
  readPerDay: number[];
}

export function standingOf(plan: Plan, readKeys: Iterable<ChapterKey>): PlanStanding {
  const keys = new Set(readKeys);
  const standing: PlanStanding = { read: 0, total: 0, percent: 0, next: null, readPerDay: [] };
  for (const { day, chapters } of plan.days) {
    const unread = chapters.filter((chapter) => !keys.has(chapterKeyOf(chapter)));
    if (unread[0]) standing.next ??= { day, chapters: [unread[0], ...unread.slice(1)] };
    standing.readPerDay.push(chapters.length - unread.length);
    standing.read += chapters.length - unread.length;
    standing.total += chapters.length;
  }
  standing.percent = Math.floor((standing.read * 100) / standing.total);
  return standing;
}
