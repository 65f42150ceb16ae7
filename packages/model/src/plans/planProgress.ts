import Joi from 'joi';
import { calendarDateSchema, type CalendarDate, type Timestamp } from '../calendar';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';
import { takeLater, type MergeRule } from '../merge';
import { findBundledPlan } from './bundledPlans';
import { chapterKeyOf, chapterKeySchema, type ChapterKey } from './chapterKey';
import { planLimits, planOfCustom, type CustomPlan } from './customPlan';
import type { Plan } from './plan';

export type PlanStatus = 'active' | 'stopped' | 'done';

export interface PlanProgress extends PersonalDocument {
  planId: string;
  /** The date of day 1. "Pick up from today" moves it. */
  startedAt: CalendarDate;
  readKeys: ChapterKey[];
  /** Where the reader left off: the chapter ticked last. */
  lastKey: ChapterKey | null;
  status: PlanStatus;
  /** When each earlier run was finished. */
  finishedOn?: CalendarDate[];
}

export const planProgressSchema = documentSchema<PlanProgress>({
  planId: idSchema.required(),
  startedAt: calendarDateSchema.required(),
  readKeys: Joi.array().items(chapterKeySchema).max(planLimits.ticks).default([]),
  lastKey: chapterKeySchema.allow(null).default(null),
  status: Joi.string().valid('active', 'stopped', 'done').default('active'),
  finishedOn: Joi.array().items(calendarDateSchema).max(planLimits.runs),
});

/** Of two runs that were started apart, the one with more progress keeps its dates. */
export const mergeStartDates: MergeRule<CalendarDate, PlanProgress> = (
  dates,
  localIsLater,
  runs,
) => {
  if (runs.base) return takeLater(dates, localIsLater);
  const lead = runs.local.readKeys.length - runs.remote.readKeys.length;
  return lead > 0 || (lead === 0 && dates.local < dates.remote) ? dates.local : dates.remote;
};

/** Its id is the plan's, so two devices that start the same plan write the same document. */
export function newProgress(planId: string, startedAt: CalendarDate, now: Timestamp): PlanProgress {
  return {
    id: planId,
    planId,
    startedAt,
    readKeys: [],
    lastKey: null,
    status: 'active',
    updatedAt: now,
  };
}

export function chapterKeysOf(plan: Plan): ChapterKey[] {
  return plan.days.flatMap((day) => day.chapters.map(chapterKeyOf));
}

/** A plan is done exactly while every chapter is read. */
export function statusAfter(status: PlanStatus, allRead: boolean): PlanStatus {
  if (allRead) return 'done';
  return status === 'done' ? 'active' : status;
}

export function withChaptersMarked(
  progress: PlanProgress,
  plan: Plan,
  keys: readonly ChapterKey[],
  read: boolean,
): PlanProgress {
  const marked = new Set(keys);
  const others = progress.readKeys.filter((key) => !marked.has(key));
  const readKeys = read ? [...others, ...marked] : others;
  const lastKey = (read && keys.at(-1)) || progress.lastKey;
  return settle({ ...progress, readKeys, lastKey }, plan);
}

/**
 * Works `status` and `lastKey` out again from the ticks, as a merge must. `customPlan` is the
 * document with the id `progress.planId`, if there is one. An unknown plan changes nothing.
 */
export function settleProgress(progress: PlanProgress, customPlan?: CustomPlan): PlanProgress {
  const plan = findBundledPlan(progress.planId) ?? (customPlan && planOfCustom(customPlan));
  return plan ? settle(progress, plan) : progress;
}

function settle(progress: PlanProgress, plan: Plan): PlanProgress {
  const read = new Set(progress.readKeys);
  const keys = chapterKeysOf(plan);
  const keysRead = keys.filter((key) => read.has(key));
  const { lastKey } = progress;
  return {
    ...progress,
    status: statusAfter(progress.status, keysRead.length === keys.length),
    lastKey: lastKey !== null && read.has(lastKey) ? lastKey : (keysRead.at(-1) ?? null),
  };
}
