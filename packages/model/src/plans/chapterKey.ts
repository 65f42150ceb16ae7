import Joi from 'joi';
import { chapterReference, type Reference } from '../scripture';

/** A whole chapter as `BOOK.chapter`, such as `MAT.4`. */
export type ChapterKey = string;

export const chapterKeySchema = Joi.string().pattern(/^[1-3A-Z][A-Z]{2}\.\d{1,3}$/);

export function chapterKeyOf({ bookCode, chapter }: Reference): ChapterKey {
  return `${bookCode}.${chapter}`;
}

export function chapterOfKey(key: ChapterKey): Reference {
  return chapterReference(key.slice(0, 3), Number(key.slice(4)));
}
