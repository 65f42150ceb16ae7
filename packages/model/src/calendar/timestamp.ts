import Joi from 'joi';

/** A moment in UTC as `toISOString` writes it, so that comparing the text compares the time. */
export type Timestamp = string;

export function timestampOf(moment: Date | number): Timestamp {
  return new Date(moment).toISOString();
}

export const timestampSchema = Joi.string().isoDate();
