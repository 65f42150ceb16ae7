import { forEachGap, matchLines, splitLines, type LinePair } from './matchLines';
import type { Versions } from './Versions';

interface NewLine {
  text: string;
  /** How many of the base's lines come before it. */
  place: number;
}

/**
 * An old line survives only if both sides kept it, and every new line of either side is kept.
 * Nothing smaller than a line is merged: that could turn John 3:17 and 3:18 into John 3:178.
 */
export function mergeText({ base = '', local, remote }: Versions<string>): string {
  if (local === remote || local === base) return remote;
  if (remote === base) return local;
  const old = splitLines(base);
  const ours = changesTo(old, splitLines(local));
  const theirs = changesTo(old, splitLines(remote));
  const merged: string[] = [];
  for (let index = 0; index <= old.length; index++) {
    const isEnd = index === old.length;
    if (!isEnd && !(ours.kept[index] && theirs.kept[index])) continue;
    appendBoth(merged, theirs.takeUpTo(index), ours.takeUpTo(index));
    if (!isEnd) merged.push(old[index]!);
  }
  return merged.join('\n');
}

function changesTo(old: string[], lines: string[]) {
  const kept = new Uint8Array(old.length);
  const added: NewLine[] = [];
  forEachGap(matchLines(old, lines), [old.length, lines.length], (from, to, isLast) => {
    for (let j = from[1]; j < to[1]; j++) added.push({ text: lines[j]!, place: from[0] });
    if (!isLast) kept[to[0]] = 1;
  });
  let taken = 0;
  function takeUpTo(place: number): NewLine[] {
    const start = taken;
    while (taken < added.length && added[taken]!.place <= place) taken++;
    return added.slice(start, taken);
  }
  return { kept, takeUpTo };
}

/** Both sides' new lines at one spot, with those they have in common once. */
function appendBoth(merged: string[], a: NewLine[], b: NewLine[]): void {
  if (a.length + b.length === 0) return;
  forEachGap(commonLines(a, b), [a.length, b.length], (from, to, isLast) => {
    for (let [i, j] = from; i < to[0] || j < to[1];) {
      const fromA = j === to[1] || (i < to[0] && a[i]!.place <= b[j]!.place);
      merged.push((fromA ? a[i++] : b[j++])!.text);
    }
    if (!isLast) merged.push(a[to[0]]!.text);
  });
}

/** A blank line between unlike lines is no match: it would shuffle two writers' paragraphs. */
function commonLines(a: NewLine[], b: NewLine[]): LinePair[] {
  const pairs = matchLines(a.map(textOf), b.map(textOf));
  const common: LinePair[] = [];
  for (let start = 0, end = 1; start < pairs.length; start = end++) {
    const [i, j] = pairs[start]!;
    while (pairs[end]?.[0] === i + end - start && pairs[end]?.[1] === j + end - start) end++;
    const run = pairs.slice(start, end);
    const isAtEdge = i + j === 0 || (i + run.length === a.length && j + run.length === b.length);
    if (!isAtEdge && run.every(([index]) => a[index]!.text.trim() === '')) continue;
    for (const pair of run) common.push(pair);
  }
  return common;
}

function textOf(line: NewLine): string {
  return line.text;
}
