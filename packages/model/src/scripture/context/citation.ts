import { versesBeside, type PsalmNumbering } from '../psalms/psalmNumbering';
import { referenceExists, type Reference } from '../reference';
import { referenceSpan } from '../referenceSpan';
import type { FoundReference } from '../scanner/scanText';
import * as clues from './clues';

/** How much a reference says of what the lines after it are about, from most to least. */
export type Role = 'text' | 'heading' | 'turn' | 'line' | 'prose' | 'passing';

export interface Citation extends FoundReference {
  line: number;
  role: Role;
  /** It stands in brackets. */
  isAside: boolean;
}

/** Verses that lack their chapter, and how they are counted should it be a psalm. */
export interface LoneVerses extends Reference {
  psalms?: PsalmNumbering;
}

const heading = /^\s*(?:#{1,6} |\*\*[^*]+\*\*:?\s*$)/;
const labelOnly = /^(?:\*\*|\d{1,2}[.)] )?(?:[^.:(]{1,30}[:–—-]\**\s*)?\**$/;

export function isHeading(text: string): boolean {
  return heading.test(text.slice(0, 200));
}

export function citationOf(text: string, line: number, found: FoundReference): Citation {
  const before = clues.wordsBefore(text, found.start);
  const isAside = before.lastIndexOf('(') > before.lastIndexOf(')');
  return { ...found, line, isAside, role: roleOf(text, line, found, before, isAside) };
}

function roleOf(
  text: string,
  line: number,
  { start, reference, inContext }: FoundReference,
  before: string,
  isAside: boolean,
): Role {
  const lead = clues.lastWords(before, 3);
  if (line === 0) return 'text';
  if (clues.citing.test(lead)) return 'passing';
  if (isHeading(text)) return 'heading';
  if (isAside) return 'passing';
  if (start < 60 && !inContext && clues.mainText.test(lead)) return 'text';
  if (clues.turning.test(clues.lastWords(before, 4)) && !isShort(reference)) return 'turn';
  const opening = start < 40 ? text.slice(0, start) : '.';
  if (!labelOnly.test(opening) || /^\s|^[-*•+>] /.test(opening)) return 'prose';
  return inContext && reference.verseStart === null ? 'turn' : 'line';
}

/** A proof text rather than a passage to walk through. */
export function isShort(reference: Reference): boolean {
  return lengthOf(reference) <= 3;
}

/** In verses, where a whole chapter counts as very many. */
export function lengthOf(reference: Reference): number {
  const { from, to } = referenceSpan(reference);
  return to - from + 1;
}

/** The verses in the anchor's chapter, if they start within `margin` verses of the anchor. */
export function versesAt(anchor: Reference, verses: LoneVerses, margin = 0): Reference | null {
  const { chapter, chapterEnd = chapter } = anchor;
  if (chapterEnd > chapter + 1) return null;
  const { from, to } = referenceSpan(anchor);
  const fitting = [...new Set([chapter, chapterEnd])]
    .flatMap((each) => {
      const placed = versesBeside({ ...anchor, chapter: each }, verses, verses.psalms);
      return placed.chapter === each ? placed : [];
    })
    .filter((placed) => {
      const at = referenceSpan(placed).from;
      return referenceExists(placed) && at >= from - margin && at <= to + margin;
    });
  return fitting.length === 1 ? fitting[0]! : null;
}
