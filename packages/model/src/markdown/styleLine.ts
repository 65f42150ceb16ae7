import { findReferences, referenceKey } from '../scripture';
import type { Language } from '../text';
import { inlineSpans, type StyledSpan } from './inlineSpans';
import { lineShape, type LineShape } from './lineShape';

/** How a text's typed references are read. A `Note` is one. */
export interface ReferenceReading {
  language: Language;
  dismissedReferences?: readonly string[];
}

export interface StyledLine extends LineShape {
  spans: StyledSpan[];
}

/** A longer paragraph is parsed in pieces, so that its cost stays in step with its length. */
const pieceLength = 4000;

/**
 * The spans cover the line in order. With a window (`from`, `to`) they may leave out what lies far
 * from it. Without a `reading`, references stay plain text.
 */
export function styleLine(
  line: string,
  reading?: ReferenceReading,
  from = 0,
  to = line.length,
): StyledLine {
  const shape = lineShape(line);
  const spans: StyledSpan[] = [];
  if (shape.contentStart > 0) spans.push({ start: 0, end: shape.contentStart, mark: true });
  for (let start = shape.contentStart; start < line.length && start <= to;) {
    const end = pieceEnd(line, start);
    if (end >= from) {
      const piece = inlineSpans(line.slice(start, end), start);
      // The scanner sees the marker too, so it finds what it finds in the note as a whole.
      const scanFrom = start === shape.contentStart ? 0 : start;
      spans.push(...(reading ? withReferences(piece, line, scanFrom, end, reading) : piece));
    }
    start = end;
  }
  return { ...shape, spans };
}

function pieceEnd(line: string, start: number): number {
  if (line.length - start <= pieceLength) return line.length;
  const middle = start + pieceLength / 2;
  const secondHalf = line.slice(middle, start + pieceLength);
  const sentenceEnd = secondHalf.search(/[.!?] [A-ZÀ-Ý¿¡]/);
  if (sentenceEnd >= 0) return middle + sentenceEnd + 2;
  // Failing a space, anywhere but inside an emoji.
  return middle + (secondHalf.lastIndexOf(' ') + 1 || secondHalf.search(/[^\udc00-\udfff]|$/));
}

function withReferences(
  spans: StyledSpan[],
  line: string,
  from: number,
  to: number,
  { language, dismissedReferences = [] }: ReferenceReading,
): StyledSpan[] {
  const found = findReferences(line.slice(from, to), language).filter(
    ({ reference }) => !dismissedReferences.includes(referenceKey(reference)),
  );
  if (found.length === 0) return spans;

  const split: StyledSpan[] = [];
  let next = 0;
  for (const span of spans) {
    for (let start = span.start; start < span.end;) {
      while (found[next] && from + found[next]!.end <= start) next++;
      const hit = span.mark ? undefined : found[next];
      const inside = hit !== undefined && from + hit.start <= start;
      const end = hit ? Math.min(span.end, from + (inside ? hit.end : hit.start)) : span.end;
      split.push({ ...span, start, end, ...(inside && { reference: hit.reference }) });
      start = end;
    }
  }
  return split;
}
