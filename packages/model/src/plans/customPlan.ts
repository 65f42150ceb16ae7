import Joi from 'joi';
import { documentSchema, type PersonalDocument } from '../documents/personalDocument';
import { books, type CanonSize } from '../scripture';
import { textSchema } from '../text';
import { balanceDays } from './balanceDays';
import { divideIntoDays, verseCountsOf, type Plan } from './plan';

export const planLimits = { title: 80, chapters: 1400, ticks: 2000, runs: 200 } as const;

/** Never edited once made, so its days are the same on every device. */
export interface CustomPlan extends PersonalDocument {
  title: string;
  bookCodes: string[];
  /** The two canons divide Daniel, Joel and Malachi differently. */
  canonSize: CanonSize;
  dayCount: number;
}

export const customPlanSchema = documentSchema<CustomPlan>({
  title: textSchema(planLimits.title).trim().required(),
  bookCodes: Joi.array()
    .items(Joi.string().valid(...books.map((book) => book.code)))
    .min(1)
    .unique()
    .required(),
  canonSize: Joi.number().valid(66, 73).default(66),
  dayCount: Joi.number().integer().min(1).max(planLimits.chapters).required(),
});

export function planOfCustom(custom: CustomPlan): Plan {
  const { id, title, dayCount } = custom;
  return {
    id,
    title: { en: title, pt: title, es: title },
    days: divideIntoDays(custom, balanceDays(verseCountsOf(custom), dayCount)),
  };
}
