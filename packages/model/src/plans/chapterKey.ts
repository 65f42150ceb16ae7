import Joi from 'joi';
import type { Reference } from '../scripture';

/** A whole chapter as `BOOK.chapter`, such as `MAT.4`. */
export type ChapterKey = string;

export const chapterKeySchema = Joi.string().pattern(/^[1-3A-Z][A-Z]{2}\.\d{1,3}$/);

export function chapterKeyOf({ bookCode, chapter }: Reference): ChapterKey {
  return `${bookCode}.${chapter}`;
}

export function chapterOfKey(key: ChapterKey): Reference {
  return {
    bookCode: key.slice(0, 3),
    chapter: Number(key.slice(4)),
    verseStart: null,
    verseEnd: null,
  };
}
