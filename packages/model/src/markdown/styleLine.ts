import {
  findNamedReferences,
  isDismissed,
  type FoundReference,
  type NoteContext,
} from '../scripture';
import type { StyledSpan } from './inlineSpans';
import { lineShape, type LineShape } from './lineShape';
import { pieceSpans } from './pieceSpans';

/** How a text's typed references are read. A `Note` is one. */
export interface ReferenceReading extends NoteContext {
  /** With a title the text is a note's whole body, so "v. 22" can be read too. */
  title?: string;
}

export interface StyledLine extends LineShape {
  spans: StyledSpan[];
}

/** A longer paragraph is parsed in pieces, so that its cost stays in step with its length. */
const pieceLength = 4000;

/**
 * The spans cover the line in order. With a window (`from`, `to`) they may leave out what lies far
 * from it. Without a `reading`, references stay plain text. Those that depend on other lines are
 * taken from `inNote`, this line's entry in a scan of the note.
 */
export function styleLine(
  line: string,
  reading?: ReferenceReading,
  from = 0,
  to = line.length,
  inNote: readonly FoundReference[] = [],
): StyledLine {
  const shape = lineShape(line);
  const spans: StyledSpan[] = [];
  if (shape.contentStart > 0) spans.push({ start: 0, end: shape.contentStart, mark: true });
  for (let start = shape.contentStart; start < line.length && start <= to;) {
    const end = pieceEnd(line, start);
    if (end >= from) {
      const piece = pieceSpans(line.slice(start, end), start);
      // The scanner sees the marker too, so it finds what it finds in the note as a whole.
      const scanFrom = start === shape.contentStart ? 0 : start;
      const found = reading ? referencesIn(line, scanFrom, end, reading, inNote) : [];
      spans.push(...withReferences(piece, found));
    }
    start = end;
  }
  return { ...shape, spans };
}

function pieceEnd(line: string, start: number): number {
  if (line.length - start <= pieceLength) return line.length;
  const middle = start + pieceLength / 2;
  const secondHalf = line.slice(middle, start + pieceLength);
  const sentenceEnd = /[.!?][*=~]* (?=[*=~]*[A-ZÀ-Ý¿¡])/.exec(secondHalf);
  if (sentenceEnd) return middle + sentenceEnd.index + sentenceEnd[0].length;
  // Failing a space, anywhere but inside an emoji.
  return middle + (secondHalf.lastIndexOf(' ') + 1 || secondHalf.search(/[^\udc00-\udfff]|$/));
}

function referencesIn(
  line: string,
  from: number,
  to: number,
  { language, psalmNumbering, dismissedReferences }: ReferenceReading,
  inNote: readonly FoundReference[],
): FoundReference[] {
  const named = findNamedReferences(line.slice(from, to), language, psalmNumbering);
  const dismissed = new Set(named.length > 0 ? dismissedReferences : []);
  return [
    ...named
      .filter((found) => !isDismissed(found, dismissed))
      .map((found) => ({ ...found, start: from + found.start, end: from + found.end })),
    ...inNote.filter(({ inContext, start, end }) => inContext && end > from && start < to),
  ].sort((a, b) => a.start - b.start);
}

function withReferences(spans: StyledSpan[], found: FoundReference[]): StyledSpan[] {
  if (found.length === 0) return spans;

  const split: StyledSpan[] = [];
  let next = 0;
  for (const span of spans) {
    for (let start = span.start; start < span.end;) {
      while (found[next] && found[next]!.end <= start) next++;
      const hit = span.mark ? undefined : found[next];
      const inside = hit !== undefined && hit.start <= start;
      const end = hit ? Math.min(span.end, inside ? hit.end : hit.start) : span.end;
      split.push({ ...span, start, end, ...(inside && { reference: hit.reference }) });
      start = end;
    }
  }
  return split;
}
