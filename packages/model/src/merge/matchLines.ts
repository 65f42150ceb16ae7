import { LCS, type ILCSResult } from 'node-diff3';

/** The same line's index in the first text and in the second. */
export type LinePair = readonly [number, number];

type Lines = readonly string[];
type Matcher = (a: Lines, b: Lines) => LinePair[];

// An exact match costs up to one step for each pair of equal lines, which is quadratic when
// thousands of lines are alike. Past this many pairs a line, a cheaper match is used. It can only
// mistake a kept line for a moved one, so a merge built on it still loses nothing.
const pairsPerLine = 16;

/** The lines that two texts have in common, in order. */
export function matchLines(a: Lines, b: Lines): LinePair[] {
  return matchMiddle(a, b, matchAroundUniqueLines);
}

export function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

/** Calls `visit` with what lies before each pair, and once more with what follows the last. */
export function forEachGap(
  pairs: readonly LinePair[],
  lengths: LinePair,
  visit: (from: LinePair, to: LinePair, isLast: boolean) => void,
): void {
  let from: LinePair = [0, 0];
  for (const pair of pairs) {
    visit(from, pair, false);
    from = [pair[0] + 1, pair[1] + 1];
  }
  visit(from, lengths, true);
}

function matchMiddle(a: Lines, b: Lines, matchCheaply: Matcher): LinePair[] {
  const shorter = Math.min(a.length, b.length);
  const pairs: LinePair[] = [];
  let head = 0;
  let tail = 0;
  for (; head < shorter && a[head] === b[head]; head++) pairs.push([head, head]);
  while (head + tail < shorter && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  if (head + tail < shorter) {
    const middleA = a.slice(head, a.length - tail);
    const middleB = b.slice(head, b.length - tail);
    const match = isAffordable(middleA, middleB) ? matchExactly : matchCheaply;
    for (const [i, j] of match(middleA, middleB)) pairs.push([head + i, head + j]);
  }
  for (; tail > 0; tail--) pairs.push([a.length - tail, b.length - tail]);
  return pairs;
}

function isAffordable(a: Lines, b: Lines): boolean {
  const inB = placesOf(b);
  let pairs = 0;
  for (const line of a) pairs += inB.get(line)?.length ?? 0;
  return pairs <= pairsPerLine * (a.length + b.length);
}

function matchExactly(a: Lines, b: Lines): LinePair[] {
  const pairs: LinePair[] = [];
  for (let link: ILCSResult | null = LCS(a, b); link?.chain; link = link.chain) {
    pairs.push([link.buffer1index, link.buffer2index]);
  }
  return pairs.reverse();
}

function matchAroundUniqueLines(a: Lines, b: Lines): LinePair[] {
  const [inA, inB] = [placesOf(a), placesOf(b)];
  const isUnique = (line: string) => inA.get(line)?.length === 1 && inB.get(line)?.length === 1;
  const uniqueInA = a.filter(isUnique);
  const anchors = matchExactly(uniqueInA, b.filter(isUnique)).map(([index]): LinePair => {
    const line = uniqueInA[index]!;
    return [inA.get(line)![0]!, inB.get(line)![0]!];
  });
  const pairs: LinePair[] = [];
  forEachGap(anchors, [a.length, b.length], (from, to, isLast) => {
    const between = matchMiddle(a.slice(from[0], to[0]), b.slice(from[1], to[1]), matchGreedily);
    for (const [i, j] of between) pairs.push([from[0] + i, from[1] + j]);
    if (!isLast) pairs.push(to);
  });
  return pairs;
}

/** At each difference, skips a line on the side that gets back in step sooner. */
function matchGreedily(a: Lines, b: Lines): LinePair[] {
  const [nextInA, nextInB] = [finderIn(a), finderIn(b)];
  const pairs: LinePair[] = [];
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    if (a[i] === b[j]) pairs.push([i++, j++]);
    else if (nextInB(a[i]!, j) - j < nextInA(b[j]!, i) - i) j++;
    else if (nextInA(b[j]!, i) === Infinity) j++;
    else i++;
  }
  return pairs;
}

/** Finds a line at or after `from`, which must never go back. */
function finderIn(lines: Lines): (line: string, from: number) => number {
  const remaining = placesOf(lines);
  for (const places of remaining.values()) places.reverse();
  return (line, from) => {
    const places = remaining.get(line) ?? [];
    while (places[places.length - 1]! < from) places.pop();
    return places[places.length - 1] ?? Infinity;
  };
}

function placesOf(lines: Lines): Map<string, number[]> {
  const places = new Map<string, number[]>();
  lines.forEach((line, index) => {
    const earlier = places.get(line);
    if (earlier) earlier.push(index);
    else places.set(line, [index]);
  });
  return places;
}
