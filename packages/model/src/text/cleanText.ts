import Joi from 'joi';

// With the u flag a whole pair is one code point, so only half of a pair matches.
const unstorable = /[\0\ud800-\udfff]/gu;
// Without the flag the search is four times as fast, and clears nearly all text.
const suspect = /[\0\ud800-\udfff]/;

/** PostgreSQL refuses NUL and half an emoji, which people do paste. The length stays the same. */
export function cleanText(text: string): string {
  return suspect.test(text) ? text.replace(unstorable, '\ufffd') : text;
}

export function textSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().max(maxLength).custom(cleanText);
}
