import { diffLines } from '../merge/diffLines';
import { matchLines } from '../merge/matchLines';

export interface Words {
  text: string;
  /** If not, they are there to show where the change is. */
  isChanged: boolean;
}

export type ComparedPassage =
  { kind: 'same'; lines: string[] } | { kind: 'removed' | 'added'; words: Words[] };

const wordPattern = /\S+\s*|\s+/g;
const contextWords = 5;
/** Lines with fewer words in common are a rewrite, where a shared "the" is only noise. */
const leastShared = 1 / 3;
const mostWordsMatched = 4000;

/** What changed from one text to the other, word by word, with a few words around each change. */
export function compareTexts(before: string, after: string): ComparedPassage[] {
  const runs = diffLines(before, after);
  return runs.flatMap(({ kind, lines }, at): ComparedPassage[] => {
    if (kind === 'same') return [{ kind, lines }];
    const next = runs[at + 1];
    if (next?.kind === 'added') return compareWords(lines.join('\n'), next.lines.join('\n'));
    return runs[at - 1]?.kind === 'removed' ? [] : [whole(kind, lines.join('\n'))];
  });
}

function compareWords(before: string, after: string): ComparedPassage[] {
  const [old, current] = [before.match(wordPattern) ?? [], after.match(wordPattern) ?? []];
  const bare = (words: string[]) => words.map((word) => word.trim());
  const isAffordable = old.length + current.length <= mostWordsMatched;
  const pairs = isAffordable ? matchLines(bare(old), bare(current)) : [];
  const isRewrite = pairs.length <= leastShared * Math.min(old.length, current.length);
  const isOnlySpacing = pairs.length === old.length && pairs.length === current.length;
  if (isRewrite || isOnlySpacing) return [whole('removed', before), whole('added', after)];
  return (['removed', 'added'] as const).flatMap((kind, side) => {
    const words = side === 0 ? old : current;
    const kept = new Set(pairs.map((pair) => pair[side]!));
    return kept.size === words.length ? [] : { kind, words: withContext(words, kept) };
  });
}

function whole(kind: 'removed' | 'added', text: string): ComparedPassage {
  return { kind, words: [{ text, isChanged: true }] };
}

function withContext(words: string[], kept: Set<number>): Words[] {
  const stretches: { words: string[]; isChanged: boolean }[] = [];
  words.forEach((word, at) => {
    const isChanged = !kept.has(at);
    if (stretches.at(-1)?.isChanged !== isChanged) stretches.push({ words: [], isChanged });
    stretches.at(-1)!.words.push(word);
  });
  return stretches.map(({ words, isChanged }, at) => {
    const head = at === 0 ? [] : words.slice(0, contextWords);
    const tail = at === stretches.length - 1 ? [] : words.slice(-contextWords);
    const isWhole = isChanged || words.length <= head.length + tail.length + 1;
    return { text: (isWhole ? words : [...head, '… ', ...tail]).join(''), isChanged };
  });
}
