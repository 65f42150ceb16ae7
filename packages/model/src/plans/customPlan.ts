import Joi from 'joi';
import { documentSchema, type PersonalDocument } from '../documents/personalDocument';
import { books } from '../scripture';
import { textSchema } from '../text';

export interface CustomPlan extends PersonalDocument {
  title: string;
  bookCodes: string[];
  dayCount: number;
}

export const customPlanSchema = documentSchema<CustomPlan>({
  title: textSchema(80).trim().required(),
  bookCodes: Joi.array()
    .items(Joi.string().valid(...books.map((book) => book.code)))
    .min(1)
    .unique()
    .required(),
  dayCount: Joi.number().integer().min(1).max(1400).required(),
});
