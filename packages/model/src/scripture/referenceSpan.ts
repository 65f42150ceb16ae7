import { bookPosition } from './canon';
import type { Reference } from './reference';

/** A passage as a stretch of one number line that runs through the whole Bible. */
export interface Span {
  from: number;
  to: number;
}

const lastVerse = 999;

export function referenceSpan(reference: Reference): Span {
  const { chapter, verseStart, verseEnd, chapterEnd = chapter } = reference;
  const book = bookPosition(reference.bookCode) * 1_000_000;
  const endVerse = verseEnd ?? (chapterEnd === chapter ? verseStart : null) ?? lastVerse;
  return {
    from: book + chapter * 1000 + Math.min(verseStart ?? 0, lastVerse),
    to: book + chapterEnd * 1000 + Math.min(endVerse, lastVerse),
  };
}

/** Bible order. Of two passages that start together, the shorter comes first. */
export function compareReferences(a: Reference, b: Reference): number {
  const [first, second] = [referenceSpan(a), referenceSpan(b)];
  return first.from - second.from || first.to - second.to;
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.from <= b.to && b.from <= a.to;
}

export function referencesOverlap(a: Reference, b: Reference): boolean {
  return spansOverlap(referenceSpan(a), referenceSpan(b));
}

export function chaptersOf({ chapter, chapterEnd = chapter }: Reference): number[] {
  const chapters = [];
  for (let next = chapter; next <= chapterEnd; next++) chapters.push(next);
  return chapters;
}
