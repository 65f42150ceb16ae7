import Joi from 'joi';
import { findBook, versesIn } from './canon';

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

/** Editions differ, so this only weighs one reading against another and never makes one invalid. */
export function referenceExists(reference: Reference): boolean {
  const { bookCode, chapter, verseStart, verseEnd, chapterEnd = chapter } = reference;
  return (
    !referenceProblem(reference) &&
    (verseStart ?? 1) <= (versesIn(bookCode, chapter) ?? 0) &&
    (verseEnd ?? 1) <= (versesIn(bookCode, chapterEnd) ?? 0)
  );
}

/** Equal for references to the same passage, as in `ROM 7:14-8:4`. */
export function referenceKey(reference: Reference): string {
  return `${reference.bookCode} ${passageNumbers(reference, '-')}`;
}

const keyPattern = /^(\w{3}) (\d+)(?::(\d+))?(?:-(\d+)(?::(\d+))?)?$/;

/** Null for anything but the key of a valid reference, since keys arrive in links. */
export function parseReferenceKey(key: string): Reference | null {
  const [, bookCode, chapter, verse, end, endVerse] = keyPattern.exec(key) ?? [];
  if (!bookCode) return null;
  const reference = chapterReference(bookCode, Number(chapter));
  if (verse) reference.verseStart = Number(verse);
  if (verse && end && !endVerse) reference.verseEnd = Number(end);
  else if (end) reference.chapterEnd = Number(end);
  if (endVerse) reference.verseEnd = Number(endVerse);
  return referenceProblem(reference) ? null : reference;
}

export function chapterReference(bookCode: string, chapter: number): Reference {
  return { bookCode, chapter, verseStart: null, verseEnd: null };
}

export function bookReference(bookCode: string): Reference {
  const chapterEnd = findBook(bookCode)?.maxChapters ?? 1;
  return { ...chapterReference(bookCode, 1), ...(chapterEnd > 1 && { chapterEnd }) };
}

export function passageNumbers(reference: Reference, dash: string): string {
  const { bookCode, chapter, verseStart, verseEnd, chapterEnd = chapter } = reference;
  if (chapterEnd === chapter) {
    if (verseStart === null) return `${chapter}`;
    const single = verseEnd === null || verseEnd === verseStart;
    return `${chapter}:${verseStart}${single ? '' : dash + verseEnd}`;
  }
  if (verseStart === null && verseEnd === null) return `${chapter}${dash}${chapterEnd}`;
  // Both ends name a verse, or "1:5–7" could also mean "to the end of chapter 7".
  const lastVerse = verseEnd ?? versesIn(bookCode, chapterEnd) ?? 1;
  return `${chapter}:${verseStart ?? 1}${dash}${chapterEnd}:${lastVerse}`;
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
