import { forEachGap, matchLines, type LinePair } from '../matchLines';
import type { Form, Forms, Piece, Side } from './Piece';
import { wordsOf } from './words';

/** A piece that only one side has. */
export interface Loose {
  piece: Piece;
  side: Side;
  /** How many of the old sentences come before it. */
  place: number;
}

/** Two new paragraphs that share fewer words than this, as "Amen.", are not the same paragraph. */
const fewestShared = 4;

/** What each side has between two pieces that both have, with what they have in common once. */
export function interleave(theirs: Loose[], ours: Loose[], before: Forms, after: Forms): Piece[] {
  const pieces: Piece[] = [];
  let previous = before;
  forEachGap(
    inCommon(theirs, ours, before, after),
    [theirs.length, ours.length],
    (from, to, isLast) => {
      const [remote, local] = [theirs[to[0]]?.piece, ours[to[1]]?.piece.local];
      const shared = isLast ? undefined : { text: remote!.text, remote: remote!.remote, local };
      const loose = [...theirs.slice(from[0], to[0]), ...ours.slice(from[1], to[1])];
      for (const piece of inOrder(loose, previous, shared ?? after)) pieces.push(piece);
      if (shared) pieces.push((previous = shared));
    },
  );
  return pieces;
}

/** First what goes on with the line before, then whole lines, then what opens the line after. */
function inOrder(loose: Loose[], before: Forms, after: Forms): Piece[] {
  const rank = (it: Loose) => (goesOn(it, before) ? 0 : opens(it, after) ? 2 : 1);
  const isTheirs = (it: Loose) => Number(it.side === 'remote');
  loose.sort((a, b) => rank(a) - rank(b) || a.place - b.place || isTheirs(b) - isTheirs(a));
  return loose.map((it, index) => {
    const last = loose[index - 1];
    if (!last || last.side === it.side) return it.piece;
    const isOneLine =
      (goesOn(last, before) && goesOn(it, before)) || (opens(last, after) && opens(it, after));
    return { ...it.piece, startsLine: !isOneLine };
  });
}

function inCommon(a: Loose[], b: Loose[], before: Forms, after: Forms): LinePair[] {
  const keyOf = (it: Loose) => it.piece.text || `\n${formOf(it).firstLine.marker}`;
  const pairs = matchLines(a.map(keyOf), b.map(keyOf));
  const common: LinePair[] = [];
  for (let start = 0, end = 1; start < pairs.length; start = end++) {
    const [i, j] = pairs[start]!;
    while (pairs[end]?.[0] === i + end - start && pairs[end]?.[1] === j + end - start) end++;
    const run = pairs.slice(start, end);
    const text = run.map(([index]) => a[index]!.piece.text).join(' ');
    const isAtEdge = i + j === 0 || (i + run.length === a.length && j + run.length === b.length);
    // A blank line between unlike lines is no match: it would shuffle two writers' paragraphs.
    if (!isAtEdge && text.trim() === '') continue;
    const isInUnlikeLines = ([x, y]: LinePair) =>
      !goesOn(a[x]!, before) &&
      !opens(a[x]!, after) &&
      formOf(a[x]!).firstLine.content !== formOf(b[y]!).firstLine.content;
    const isChance = wordsOf(text).length < fewestShared;
    for (const pair of run) if (!isChance || !isInUnlikeLines(pair)) common.push(pair);
  }
  return common;
}

function goesOn(it: Loose, before: Forms): boolean {
  return formOf(it).firstLine === before[it.side]?.lastLine;
}

function opens(it: Loose, after: Forms): boolean {
  return formOf(it).lastLine === after[it.side]?.firstLine;
}

function formOf({ piece, side }: Loose): Form {
  return piece[side]!;
}
