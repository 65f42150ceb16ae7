import { splitLines } from '../matchLines';
import type { Versions } from '../Versions';

interface Trimmed {
  head: string[];
  middle: Versions<string>;
  tail: string[];
}

/** Sets aside the first and last lines that nobody changed, so a long note costs only its edits. */
export function withoutCommonEnds({ base, local, remote }: Versions<string>): Trimmed {
  const [ours, theirs] = [splitLines(local), splitLines(remote)];
  const old = base === undefined ? ours : splitLines(base);
  const shortest = Math.min(old.length, ours.length, theirs.length);
  const isCommon = (at: number) => ours.at(at) === theirs.at(at) && ours.at(at) === old.at(at);
  let [head, tail] = [0, 0];
  while (head < shortest && isCommon(head)) head++;
  while (head + tail < shortest && isCommon(-1 - tail)) tail++;
  // A line with words stays at each end, since a middle of one empty line would read as none.
  while (head > 0 && ours[--head] === '');
  while (tail > 0 && ours.at(-1 - --tail) === '');
  const middleOf = (lines: string[]) => lines.slice(head, lines.length - tail).join('\n');
  return {
    head: ours.slice(0, head),
    middle: { base: base && middleOf(old), local: middleOf(ours), remote: middleOf(theirs) },
    tail: ours.slice(ours.length - tail),
  };
}
