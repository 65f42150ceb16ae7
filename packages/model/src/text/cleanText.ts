import Joi from 'joi';

// With the u flag a whole pair is one code point, so only half of a pair matches.
const unstorable = /[\0\ud800-\udfff]/gu;

/** PostgreSQL refuses NUL and half an emoji, which people do paste. The length stays the same. */
export function cleanText(text: string): string {
  return text.replace(unstorable, '\ufffd');
}

export function textSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().max(maxLength).custom(cleanText);
}
