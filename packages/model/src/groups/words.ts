import type Joi from 'joi';
import { psalmNumberingSchema, type PsalmNumbering } from '../scripture';
import { languageSchema, textSchema, type Language } from '../text';

/** What a member says to a group: a reply, an answer, a prayer request or its update. */
export interface GroupWords {
  body: string;
  /** Decides what the abbreviations in it mean, as a note's language does. */
  language: Language;
  /** How the psalms typed in it are numbered. Absent is `hebrew`. */
  psalmNumbering?: PsalmNumbering;
}

/** What is new or different, since a cursor, in a post's replies or a group's prayer requests. */
export interface ListChanges<T> {
  /** The items start the list anew: there was no cursor, or it is void. */
  reset: boolean;
  items: T[];
  /** How many the whole list holds. A device that holds more asks for `ids`, and drops the rest. */
  count: number;
  ids?: string[];
  cursor: string;
  more: boolean;
}

export interface ListQuery {
  after?: string;
  ids?: boolean;
}

export function wordsKeys(limit: number): Record<keyof GroupWords, Joi.Schema> {
  return {
    body: textSchema(limit).trim().required(),
    language: languageSchema.default('en'),
    psalmNumbering: psalmNumberingSchema,
  };
}
