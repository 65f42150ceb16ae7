import Joi from 'joi';
import { calendarDateSchema, type CalendarDate } from '../calendar';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';

export interface PlanProgress extends PersonalDocument {
  planId: string;
  startedAt: CalendarDate;
  /** Chapters read, each as `BOOK.chapter`. */
  readKeys: string[];
  lastKey: string | null;
  status: 'active' | 'stopped' | 'done';
}

const chapterKeySchema = Joi.string().pattern(/^[1-3A-Z][A-Z]{2}\.\d{1,3}$/);

export const planProgressSchema = documentSchema<PlanProgress>({
  planId: idSchema.required(),
  startedAt: calendarDateSchema.required(),
  readKeys: Joi.array().items(chapterKeySchema).max(1400).default([]),
  lastKey: chapterKeySchema.allow(null).default(null),
  status: Joi.string().valid('active', 'stopped', 'done').default('active'),
});
