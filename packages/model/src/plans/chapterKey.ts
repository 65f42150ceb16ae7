import Joi from 'joi';
import { chapterReference, type Reference } from '../scripture';

/** What one tick stands for: a chapter, or some of its verses. */
export interface PlanPart extends Reference {
  /** Present from the second time that a plan reads it. */
  turn?: number;
}

/** `MAT.4` is a whole chapter, `LUK.1:1-38` a part of one, and `MAT.4~2` its second reading. */
export type ChapterKey = string;

const keyPattern = /^([1-3A-Z][A-Z]{2})\.(\d{1,3})(?::(\d{1,3})-(\d{1,3}))?(?:~([2-9]))?$/;

export const chapterKeySchema = Joi.string().pattern(keyPattern);

export function chapterKeyOf({
  bookCode,
  chapter,
  verseStart,
  verseEnd,
  turn,
}: PlanPart): ChapterKey {
  const verses = verseStart ? `:${verseStart}-${verseEnd ?? verseStart}` : '';
  return `${bookCode}.${chapter}${verses}${turn ? `~${turn}` : ''}`;
}

/** The passage alone, whichever reading of it the key names. */
export function chapterOfKey(key: ChapterKey): Reference {
  const [, bookCode, chapter, first, last] = keyPattern.exec(key)!;
  return {
    ...chapterReference(bookCode!, Number(chapter)),
    ...(first && { verseStart: Number(first), verseEnd: Number(last) }),
  };
}
