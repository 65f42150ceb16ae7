import type { Note } from '@notebook/model';

/** A deletion is large from this many characters, or from half of a note that is not tiny. */
const large = { always: 200, ifHalf: 20 };
/** A sentence counts as deleted, and not as corrected, from this much of it. */
const ofSentence = { share: 0.75, always: 30 };

const sentences = /[\p{L}\p{N}](?:[^\n.!?…]|[.!?…](?=[^\s.!?…]))*[.!?…]*/gu;

/** One stretch of text being deleted. Holding Backspace is one deletion, however many saves it spans. */
export class Deletion {
  /** How far History covers it: among others in one version, or by a version of its own. */
  kept: 'not' | 'gathered' | 'alone' = 'not';
  private readonly before: string;
  private after: string;
  private start = 0;
  private end = 0;

  constructor(readonly from: Note) {
    this.before = this.after = wholeText(from);
  }

  get text(): string {
    return this.before.slice(this.start, this.end);
  }

  get isLarge(): boolean {
    const half = Math.max(large.ifHalf, this.from.body.length / 2);
    return this.end - this.start >= Math.min(large.always, half);
  }

  /** The sentences that it took, whole or for the most part. The title is one. */
  get sentences(): string[] {
    const { before, after, start, end } = this;
    if (start === end) return [];
    const lineStart = start === 0 ? 0 : before.lastIndexOf('\n', start - 1) + 1;
    const lineEnd = `${before}\n`.indexOf('\n', end);
    const left = after.slice(lineStart, after.length - (before.length - lineEnd));
    return [...before.slice(lineStart, lineEnd).matchAll(sentences)].flatMap((match) => {
      const sentence = match[0].trimEnd();
      const at = lineStart + match.index;
      const isTouched = at < end && at + sentence.length > start;
      const least = Math.min(ofSentence.always, sentence.length * ofSentence.share);
      const counts = at < this.from.title.length || isMoreThanAWord(sentence);
      return isTouched && counts && end - start >= least && !left.includes(sentence)
        ? sentence
        : [];
    });
  }

  /** False if the edit is not more of this deletion, which is then left as it was. */
  extend(stored: Note, edited: Note): boolean {
    const after = wholeText(edited);
    const { start, end } = removedRange(this.before, after);
    if (this.after !== this.before) {
      const isPure = after.length === this.before.length - (end - start);
      const wasPure = this.after.length === this.before.length - (this.end - this.start);
      // New words end it, since the text from before it began does not have them. So does a merge.
      if (!isPure || !wasPure || after.length > this.after.length) return false;
    }
    if (wholeText(stored) !== this.after) return false;
    Object.assign(this, { after, start, end });
    return true;
  }
}

function isMoreThanAWord(text: string): boolean {
  return /\p{L}/u.test(text) && /\s|[.!?…]$/.test(text);
}

export function wholeText({ title, body }: Note): string {
  return `${title}\n${body}`;
}

/** The old text between what the two texts start with and what they end with. */
function removedRange(before: string, after: string) {
  const shorter = Math.min(before.length, after.length);
  const head = longest(shorter, (from, to) => before.slice(from, to) === after.slice(from, to));
  const fromEnd = (text: string, from: number, to: number) =>
    text.slice(text.length - to, text.length - from);
  const tail = longest(
    shorter - head,
    (from, to) => fromEnd(before, from, to) === fromEnd(after, from, to),
  );
  return { start: head, end: before.length - tail };
}

/** Bisects, so that the engine compares whole slices: a loop over characters is slow on a phone. */
function longest(most: number, isSame: (from: number, to: number) => boolean): number {
  let same = 0;
  while (same < most) {
    const middle = Math.ceil((same + most) / 2);
    if (isSame(same, middle)) same = middle;
    else most = middle - 1;
  }
  return same;
}
