import Joi from 'joi';
import { versesIn } from '../canon';
import { chapterReference, referenceProblem, type Reference } from '../reference';

/**
 * - `hebrew`: Hebrew numbers and the King James verses. References are stored so.
 * - `greek`: the Vulgate's and the liturgy's, mostly one lower, where long titles count as verses.
 * - `hebrew-titles`: Hebrew numbers, where long titles count as verses.
 */
export const psalmNumberings = ['hebrew', 'greek', 'hebrew-titles'] as const;
export type PsalmNumbering = (typeof psalmNumberings)[number];

export const psalmNumberingSchema = Joi.string().valid(...psalmNumberings);

export function isPsalmNumbering(name: unknown): name is PsalmNumbering {
  return psalmNumberings.includes(name as PsalmNumbering);
}

export interface Numbered {
  psalmNumbering?: PsalmNumbering;
}

/** To spread into a document that takes its text from another, leaving the field out where that has none. */
export function numberingOf({ psalmNumbering }: Numbered): Numbered {
  return psalmNumbering ? { psalmNumbering } : {};
}

type Place = [psalm: number, verse: number];

// prettier-ignore
const withOneTitleVerse = new Set([
  3, 4, 5, 6, 7, 8, 9, 12, 13, 18, 19, 20, 21, 22, 30, 31, 34, 36, 38, 39, 40, 41, 42, 44, 45, 46, 47,
  48, 49, 53, 55, 56, 57, 58, 59, 61, 62, 63, 64, 65, 67, 68, 69, 70, 75, 76, 77, 80, 81, 83, 84, 85,
  88, 89, 92, 102, 108, 140, 142,
]);
const withTwoTitleVerses = new Set([51, 52, 54, 60]);
/** The Hebrew psalms that the Greek joins to another or cuts in two. */
const redivided = new Set([9, 10, 114, 115, 116, 147]);

/** A stored reference, as that numbering writes it. */
export function inNumbering(reference: Reference, numbering?: PsalmNumbering): Reference {
  if (!isRenumbered(reference, numbering)) return reference;
  const write = (place: Place) =>
    numbering === 'greek' ? toGreek(withTitle(place)) : withTitle(place);
  const [start, end] = endsOf(reference, 'hebrew').map(write) as [Place, Place];
  const isWhole =
    reference.verseStart === null &&
    !(numbering === 'greek' && [10, 115].includes(reference.chapter)) &&
    end[1] === lastVerseOf(end[0], numbering);
  return between(start, end, isWhole);
}

/** What a reference written in that numbering means, as it is stored. */
export function fromNumbering(written: Reference, numbering?: PsalmNumbering): Reference {
  if (!isRenumbered(written, numbering)) return written;
  const [first, last] = endsOf(written, numbering);
  const read = (place: Place) =>
    numbering === 'greek' ? fromGreek(place, place[0] === first[0] ? first[1] : place[1]) : place;
  const start = withoutTitle(read(first));
  const titledEnd = read(last);
  // The last verse of Psalm 13 is two in the King James.
  const end = titledEnd[0] === 13 && titledEnd[1] === 6 ? titledEnd : withoutTitle(titledEnd);
  const isWhole =
    (written.verseStart === null || (numbering === 'greek' && redivided.has(start[0]))) &&
    start[1] === 1 &&
    end[1] === lastVerseOf(end[0]);
  return between(start, end, isWhole);
}

/** From `hebrew-titles` to `greek`, which keeps a title that is cited. */
export function greekPsalm(titled: Reference): Reference {
  if (titled.bookCode !== 'PSA' || titled.verseStart === null) return inNumbering(titled, 'greek');
  const [start, end] = endsOf(titled, 'hebrew-titles');
  return between(toGreek(start), toGreek(end), false);
}

/** Verses written without their chapter, as in "v. 12", in the chapter where a stored passage starts. */
export function versesBeside(
  { bookCode, chapter, verseStart }: Reference,
  { verseStart: first, verseEnd: last }: Reference,
  numbering?: PsalmNumbering,
): Reference {
  const start = inNumbering({ bookCode, chapter, verseStart, verseEnd: null }, numbering);
  const written = { bookCode, chapter: start.chapter, verseStart: first, verseEnd: last };
  return fromNumbering(written, numbering);
}

/** The Greek 115 and 147 carry on counting from the psalm before. */
export function firstVerseOf(psalm: number, numbering?: PsalmNumbering): number {
  if (numbering !== 'greek') return 1;
  return psalm === 115 ? 10 : psalm === 147 ? 12 : 1;
}

export function lastVerseOf(psalm: number, numbering: PsalmNumbering = 'hebrew'): number {
  if (numbering === 'hebrew') return versesIn('PSA', psalm) ?? 0;
  if (numbering === 'hebrew-titles') return withTitle([psalm, lastVerseOf(psalm)])[1];
  const uneven: Record<number, number> = { 9: 39, 113: 26, 114: 9, 146: 11 };
  return uneven[psalm] ?? lastVerseOf(fromGreek([psalm, 1], 1)[0], 'hebrew-titles');
}

function isRenumbered(reference: Reference, numbering: PsalmNumbering = 'hebrew'): boolean {
  return numbering !== 'hebrew' && reference.bookCode === 'PSA' && !referenceProblem(reference);
}

function endsOf(reference: Reference, numbering?: PsalmNumbering): [Place, Place] {
  const { chapter, chapterEnd = chapter, verseStart, verseEnd } = reference;
  const last = verseEnd ?? (chapterEnd === chapter ? verseStart : null);
  return [
    [chapter, verseStart ?? firstVerseOf(chapter, numbering)],
    [chapterEnd, last ?? lastVerseOf(chapterEnd, numbering)],
  ];
}

function between([chapter, first]: Place, [chapterEnd, last]: Place, isWhole: boolean): Reference {
  const runsOn = chapterEnd > chapter;
  return {
    ...chapterReference('PSA', chapter),
    ...(!isWhole && { verseStart: first, verseEnd: runsOn || last > first ? last : null }),
    ...(runsOn && { chapterEnd }),
  };
}

function titleVersesOf(psalm: number): number {
  return withTwoTitleVerses.has(psalm) ? 2 : Number(withOneTitleVerse.has(psalm));
}

function withTitle([psalm, verse]: Place): Place {
  return [psalm, psalm === 13 && verse === 6 ? verse : verse + titleVersesOf(psalm)];
}

function withoutTitle([psalm, verse]: Place): Place {
  return [psalm, Math.max(1, verse - titleVersesOf(psalm))];
}

function toGreek([psalm, verse]: Place): Place {
  if (psalm === 10) return [9, verse + 21];
  if (psalm === 115) return [113, verse + 8];
  if (psalm === 116 && verse < 10) return [114, verse];
  const isSame = psalm <= 9 || psalm >= 148 || (psalm === 147 && verse >= 12);
  return [isSame ? psalm : psalm - 1, verse];
}

/** Some Bibles count 115 and 147 from 1, which shows in the first verse that is cited of them. */
function fromGreek([psalm, verse]: Place, firstCited: number): Place {
  if (psalm === 9 && verse > 21) return [10, verse - 21];
  if (psalm === 113 && verse > 8) return [115, verse - 8];
  if (psalm === 114) return [116, verse];
  const first = firstVerseOf(psalm, 'greek');
  const counted = firstCited < first ? verse + first - 1 : verse;
  return [psalm <= 9 || psalm >= 147 ? psalm : psalm + 1, counted];
}
