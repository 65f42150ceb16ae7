import { foldText } from '../../text';

/** Without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return foldText(text).match(/[\p{L}\d]+/gu) ?? [];
}

/** From 0 for no word in common to 1 for the same words. */
export function likeness(a: string, b: string): number {
  const [inA, inB] = [new Set(wordsOf(a)), new Set(wordsOf(b))];
  const shared = [...inA].filter((word) => inB.has(word)).length;
  return shared && (2 * shared) / (inA.size + inB.size);
}

/** How many characters two texts start with in common. */
export function sharedHead(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** Whether one word looks like the other mistyped. "Now" and "not" do not, nor any two numbers. */
export function isRespelling(before: string, after: string): boolean {
  const [a, b] = [bare(before), bare(after)];
  if (a === b) return true;
  if (/[\d?~]/.test(a + b) || a.endsWith("n't") !== b.endsWith("n't")) return false;
  const [shorter, longer] = [Math.min(a.length, b.length), Math.max(a.length, b.length)];
  const head = sharedHead(a, b);
  let tail = 0;
  while (head + tail < shorter && a.at(-1 - tail) === b.at(-1 - tail)) tail++;
  const changed = longer - head - tail;
  const isSwap =
    changed === 2 && shorter === longer && a[head] === b[head + 1] && a[head + 1] === b[head];
  // One letter at the start makes opposites: "amoral", "imoral", "never", "night" for "light".
  const isSafeStart =
    head > 0 || (tail === shorter && changed === 1 && !/^[ain]/.test(a.length > b.length ? a : b));
  return isSwap || (isSafeStart && longer >= 4 && changed <= (longer >= 7 ? 2 : 1));
}

/** A question mark and a striking out change what is said, so they stay. */
function bare(word: string): string {
  const folded = foldText(word).replaceAll('’', "'");
  return folded.replace(/[,;:.!…*_="“”()]{1,8}$|^[*_="“(]+/g, '');
}
