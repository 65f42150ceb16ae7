import Joi from 'joi';
import { isCalendarDate } from './calendarDate';

/** A moment in UTC as `toISOString` writes it, so that comparing the text compares the time. */
export type Timestamp = string;

export function timestampOf(moment: Date | number): Timestamp {
  return new Date(moment).toISOString();
}

// Nearly every timestamp is in this form already, and is spared joi's slow conversion.
const storedForm = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
// A year past 9999 is written with a sign, and would sort first.
const isoDate = Joi.string()
  .isoDate()
  .pattern(/^\d{4}-/);

export const timestampSchema = Joi.string().custom((text: string) =>
  storedForm.test(text) && isCalendarDate(text.slice(0, 10)) ? text : Joi.attempt(text, isoDate),
);
