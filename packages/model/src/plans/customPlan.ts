import Joi from 'joi';
import { documentSchema, type PersonalDocument } from '../documents/personalDocument';
import { books, type CanonSize } from '../scripture';
import { textSchema } from '../text';
import { balanceDays } from './balanceDays';
import { divideIntoDays, verseCountsOf, type Plan, type PlanDay } from './plan';
import type { PlanWeek } from './planCalendar';

export const planLimits = { title: 80, chapters: 1400, ticks: 2000, runs: 200, sets: 10 } as const;

/** Never edited once made, so its days are the same on every device. */
export interface CustomPlan extends PersonalDocument, PlanWeek {
  title: string;
  bookCodes: string[];
  /** The same books, in sets that are read side by side. Absent for a single set. */
  bookSets?: string[][];
  /** The two canons divide Daniel, Joel and Malachi differently. */
  canonSize: CanonSize;
  dayCount: number;
}

const bookCodesSchema = Joi.array()
  .items(Joi.string().valid(...books.map((book) => book.code)))
  .min(1)
  .unique();

export const customPlanSchema = documentSchema<CustomPlan>({
  title: textSchema(planLimits.title).trim().required(),
  bookCodes: bookCodesSchema.required(),
  bookSets: Joi.array()
    .items(bookCodesSchema)
    .min(1)
    .max(planLimits.sets)
    .unique((a, b) => [a].flat().some((code) => [b].flat().includes(code))),
  restDays: Joi.array().items(Joi.number().integer().min(0).max(6)).unique().max(6),
  canonSize: Joi.number().valid(66, 73).default(66),
  dayCount: Joi.number().integer().min(1).max(planLimits.chapters).required(),
});

export function planOfCustom(custom: CustomPlan): Plan {
  const { id, title, restDays } = custom;
  return {
    id,
    title: { en: title, pt: title, es: title },
    days: daysOf(custom),
    ...(restDays && { restDays }),
  };
}

/** Each set lasts the whole plan. One with fewer chapters than days is spread evenly over them. */
function daysOf({ bookCodes, bookSets = [bookCodes], canonSize, dayCount }: CustomPlan): PlanDay[] {
  const sets = bookSets.map((codes) => {
    const set = { bookCodes: codes, canonSize };
    return divideIntoDays(set, balanceDays(verseCountsOf(set), dayCount));
  });
  const length = Math.max(...sets.map((set) => set.length));
  const days = Array.from({ length }, (_, at): PlanDay => ({ day: at + 1, chapters: [] }));
  for (const set of sets) {
    set.forEach(({ chapters }, at) =>
      days[Math.floor((at * length) / set.length)]!.chapters.push(...chapters),
    );
  }
  return days;
}
