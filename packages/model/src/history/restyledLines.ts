import { plainText } from '../markdown/plainText';
import { diffLines } from '../merge/diffLines';

/** The lines that say the same in both texts but look different, as they were and as they are. */
export function restyledLines(before: string, after: string): [string, string][] {
  const runs = diffLines(before, after);
  return runs.flatMap(({ kind, lines }, at) => {
    const next = runs[at + 1];
    if (kind !== 'removed' || next?.kind !== 'added') return [];
    const byWords = new Map(next.lines.map((line) => [plainText(line), line]));
    return lines.flatMap((line): [string, string][] => {
      const words = plainText(line);
      const now = words === '' ? undefined : byWords.get(words);
      return now === undefined ? [] : [[line, now]];
    });
  });
}
