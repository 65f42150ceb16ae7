import { forEachGap, matchLines, splitLines } from './matchLines';

export interface LineRun {
  kind: 'same' | 'added' | 'removed';
  lines: string[];
}

/** What changed from one text to the other. Removed lines come before those that replace them. */
export function diffLines(before: string, after: string): LineRun[] {
  const [old, current] = [splitLines(before), splitLines(after)];
  const runs: LineRun[] = [];
  forEachGap(matchLines(old, current), [old.length, current.length], (from, to, isLast) => {
    if (from[0] < to[0]) runs.push({ kind: 'removed', lines: old.slice(from[0], to[0]) });
    if (from[1] < to[1]) runs.push({ kind: 'added', lines: current.slice(from[1], to[1]) });
    if (isLast) return;
    if (runs.at(-1)?.kind !== 'same') runs.push({ kind: 'same', lines: [] });
    runs.at(-1)!.lines.push(old[to[0]]!);
  });
  return runs;
}
