import { chapterReference, type Reference } from '../reference';
import { anchored, wordEnd } from '../scanner/characters';
import type { Scan } from '../scanner/Scan';
import type { Step } from '../scanner/steps';
import { fromNumbering } from './psalmNumbering';

export interface PsalmStep extends Step {
  /** Which Hebrew psalm is meant, of the two that make up the Greek 9 or 113. */
  half?: number;
}

/** Psalters letter the settings of a long psalm up to "119w". */
const settingAt = anchored(`[gi-w]${wordEnd}`, 'i');
const otherNumberAt = anchored(` ?\\((\\d{1,3})([ab])?\\)`, 'i');
const halves: Record<number, { a: number; b: number } | undefined> = {
  9: { a: 9, b: 10 },
  113: { a: 114, b: 115 },
};

/** Missals give a psalm both its numbers, "Sl 22(23)". The lower is the Greek, whichever comes first. */
export function psalmNumber({ text, psalms }: Scan, step: Step): PsalmStep {
  if (step.glued && settingAt(text, step.end)) return { ...step, end: step.end + 1, glued: false };
  const match = otherNumberAt(text, step.end);
  const other = Number(match?.[1] ?? step.value);
  const [greek, hebrew] = [Math.min(other, step.value), Math.max(other, step.value)];
  const isGreek = psalms === 'greek';
  const isTwoApart = isGreek && hebrew - greek === 2 && (greek === 113 || greek === 114);
  if (!match || (hebrew - greek !== 1 && !isTwoApart)) {
    const letter = text.slice(step.digitsEnd, step.end).toLowerCase();
    const half = isGreek && (letter === 'a' || letter === 'b') && halves[step.value]?.[letter];
    return half ? { ...step, digitsEnd: step.end, half } : step;
  }
  const end = step.end + match[0].length;
  const both = { ...step, value: isGreek ? greek : hebrew, digitsEnd: end, end, next: undefined };
  return isGreek && halves[greek] ? { ...both, half: hebrew } : both;
}

/** The stored form of a typed psalm, given the steps that name its first and last chapter. */
export function meantPsalm(
  { text, psalms }: Scan,
  typed: Reference,
  first: PsalmStep,
  last: PsalmStep,
): Reference {
  const meant = fromNumbering(typed, psalms);
  if (typed.verseStart === null && (first.half ?? last.half)) {
    const chapter = first.half ?? meant.chapter;
    const chapterEnd = last.half ?? meant.chapterEnd ?? chapter;
    return { ...chapterReference('PSA', chapter), ...(chapterEnd > chapter && { chapterEnd }) };
  }
  if (!first.half || typed.chapterEnd || typed.chapter !== first.value) return meant;
  // "113B" counts its verses from 1.
  const countsAnew = first.half > meant.chapter || /b/i.test(text.slice(first.start, first.end));
  return countsAnew ? { ...typed, chapter: first.half } : meant;
}
