import { splitSentences, type Sentence } from '../../merge/prose/splitSentences';
import { likeness } from '../../merge/prose/words';
import type { MarkedText, NoteConflict } from './noteConflict';

export interface Span {
  start: number;
  end: number;
}

/** Less alike than this, a changed form is another sentence. */
const leastLikeness = 0.5;

/**
 * A mark names its text and no offsets, since an older app edits the body and leaves the marks as
 * they were. A mark whose text is gone is no longer open.
 */
export class ConflictFinder {
  private readonly sentences: Sentence[];
  private readonly places = new Map<string, number[]>();

  constructor(private readonly note: MarkedText) {
    this.sentences = splitSentences(note.body);
    this.sentences.forEach(({ text }, index) => {
      if (!this.places.get(text)?.push(index)) this.places.set(text, [index]);
    });
  }

  /** Where the body has it: two spans for a pair, none for a title. Undefined if it is gone. */
  find(conflict: NoteConflict): Span[] | undefined {
    const [first, second] = conflict.forms;
    if (conflict.kind === 'title') return this.note.title === first ? [] : undefined;
    if (conflict.kind === 'pair')
      return this.findPair(conflict.forms, 0, (text) => text === second);
    const [range] = this.rangesOf(conflict.kind === 'joined' ? conflict.text : first);
    return range && [this.spanOf(...range)];
  }

  has(text: string): boolean {
    return this.rangesOf(text).length > 0;
  }

  /** The conflict as it stands after an edit of the `earlier` note, which may have been to its text. */
  follow(conflict: NoteConflict, earlier: () => ConflictFinder): NoteConflict | undefined {
    if (this.find(conflict)) return conflict;
    if (!earlier().find(conflict)) return undefined;
    const { title, body } = this.note;
    const isEditOf = (form: string) => (text: string) =>
      likeness(text, form) >= leastLikeness && !earlier().has(text);
    const [first, second] = conflict.forms;
    if (conflict.kind === 'title') {
      return title.startsWith(first) && title !== second
        ? { ...conflict, forms: [title, second] }
        : undefined;
    }
    if (conflict.kind !== 'pair') return undefined;
    const spans =
      this.findPair(conflict.forms, 0, isEditOf(second)) ??
      this.findPair(conflict.forms, 1, isEditOf(first));
    const forms = spans?.map(({ start, end }) => body.slice(start, end)) as
      [string, string] | undefined;
    return forms && { ...conflict, forms };
  }

  /** One form as it was, and beside it text that passes for the other. */
  private findPair(forms: [string, string], kept: 0 | 1, isOther: (text: string) => boolean) {
    const count = splitSentences(forms[1 - kept]!).length;
    for (const [from, to] of this.rangesOf(forms[kept])) {
      const [start, end] = kept === 0 ? [to, to + count] : [from - count, from];
      if (count === 0 || start < 0 || end > this.sentences.length) continue;
      const [own, other] = [this.spanOf(from, to), this.spanOf(start, end)];
      if (isOther(this.note.body.slice(other.start, other.end)))
        return kept === 0 ? [own, other] : [other, own];
    }
    return undefined;
  }

  /** The runs of whole sentences that are this text. */
  private rangesOf(text: string): [number, number][] {
    const own = splitSentences(text);
    return (this.places.get(own[0]?.text ?? '\n') ?? []).flatMap((from): [number, number][] => {
      const { start } = this.sentences[from]!;
      const isWhole = this.sentences[from + own.length - 1]?.end === start + text.length;
      return isWhole && this.note.body.startsWith(text, start) ? [[from, from + own.length]] : [];
    });
  }

  private spanOf(from: number, to: number): Span {
    return { start: this.sentences[from]!.start, end: this.sentences[to - 1]!.end };
  }
}
