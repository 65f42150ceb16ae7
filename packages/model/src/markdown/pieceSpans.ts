import { inlineSpans, type StyledSpan } from './inlineSpans';

const shortestRemembered = 500;
/** Enough for a whole note in one paragraph, before and after a key. */
const mostRemembered = 128;

const remembered = new Map<string, StyledSpan[]>();

/** As `inlineSpans`. A key reads its paragraph several times, and changes only one piece of it. */
export function pieceSpans(piece: string, offset: number): StyledSpan[] {
  if (piece.length < shortestRemembered) return inlineSpans(piece, offset);
  const spans = remembered.get(piece) ?? inlineSpans(piece);
  remembered.delete(piece);
  remembered.set(piece, spans);
  if (remembered.size > mostRemembered) remembered.delete(remembered.keys().next().value!);
  return spans.map((span) => ({ ...span, start: offset + span.start, end: offset + span.end }));
}
