import Joi from 'joi';
import { findBook } from './canon';

export interface Reference {
  bookCode: string;
  chapter: number;
  verseStart: number | null;
  verseEnd: number | null;
  /** Present only when the passage runs into a later chapter. */
  chapterEnd?: number;
}

export type ReferenceProblem = 'unknown-book' | 'no-such-chapter' | 'no-such-verse' | 'backwards';

export function referenceProblem(reference: Reference): ReferenceProblem | null {
  const { chapter, verseStart, verseEnd, chapterEnd = chapter } = reference;
  const book = findBook(reference.bookCode);
  if (!book) return 'unknown-book';
  if (chapter < 1 || Math.max(chapter, chapterEnd) > book.maxChapters) return 'no-such-chapter';
  if ((verseStart ?? 1) < 1 || (verseEnd ?? 1) < 1) return 'no-such-verse';
  if (chapterEnd < chapter) return 'backwards';
  if (chapterEnd === chapter && verseEnd !== null && verseEnd < (verseStart ?? Infinity)) {
    return 'backwards';
  }
  return null;
}

/** Equal for references to the same passage, as in `ROM 7:14-8:4`. */
export function referenceKey(reference: Reference): string {
  return `${reference.bookCode} ${passageNumbers(reference, '-')}`;
}

export function passageNumbers(reference: Reference, dash: string): string {
  const { chapter, verseStart, verseEnd, chapterEnd = chapter } = reference;
  const start = verseStart === null ? `${chapter}` : `${chapter}:${verseStart}`;
  if (chapterEnd !== chapter) {
    return `${start}${dash}${chapterEnd}${verseEnd === null ? '' : `:${verseEnd}`}`;
  }
  return verseEnd === null || verseEnd === verseStart ? start : `${start}${dash}${verseEnd}`;
}

const whole = Joi.number().integer();

export const referenceSchema = Joi.object<Reference>({
  bookCode: Joi.string().required(),
  chapter: whole.required(),
  verseStart: whole.allow(null).default(null),
  verseEnd: whole.allow(null).default(null),
  chapterEnd: whole.empty(null),
}).custom((reference: Reference, helpers) => {
  const problem = referenceProblem(reference);
  return problem ? helpers.message({ custom: `{{#label}} is no passage: ${problem}` }) : reference;
});
