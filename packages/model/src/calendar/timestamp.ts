import Joi from 'joi';

/** A moment in UTC as `toISOString` writes it, so that comparing the text compares the time. */
export type Timestamp = string;

export function timestampOf(moment: Date | number): Timestamp {
  return new Date(moment).toISOString();
}

// Parsing is a large part of validating a note, and text in this form needs none.
const surelyValid =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
// A year past 9999 is written with a sign, and would sort first.
const isoDate = Joi.string()
  .isoDate()
  .pattern(/^\d{4}-/);

export const timestampSchema = Joi.string().custom((text: string) =>
  surelyValid.test(text) ? text : Joi.attempt(text, isoDate),
);
