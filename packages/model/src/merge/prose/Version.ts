import type { Range } from './linkSentences';
import type { Form } from './Piece';
import { splitSentences, type Sentence } from './splitSentences';

/** One of the three texts of a merge, in sentences. */
export class Version {
  readonly sentences: Sentence[];
  private readonly isLinked: Uint8Array;
  private unique?: Map<string, number | undefined>;

  constructor(
    private readonly text: string,
    spansWhole: boolean,
  ) {
    this.sentences = splitSentences(text, spansWhole);
    this.isLinked = new Uint8Array(this.sentences.length);
  }

  /** Records that these sentences have a counterpart. The others are new. */
  link(range: Range | undefined): void {
    if (range) this.isLinked.fill(1, ...range);
  }

  formAt([from, to]: Range): Form {
    const [first, last] = [this.sentences[from]!, this.sentences[to - 1]!];
    const text = first === last ? first.text : this.text.slice(first.start, last.end);
    return { text, gap: first.gap, firstLine: first.line, lastLine: last.line };
  }

  endsLine([, to]: Range): boolean {
    return this.sentences[to]?.line !== this.sentences[to - 1]!.line;
  }

  /** With the new sentences that follow on its line. */
  withRest([from, to]: Range): Range {
    while (!this.endsLine([from, to]) && !this.isLinked[to]) to++;
    return [from, to];
  }

  /** Where a sentence is new, if it stands nowhere else in the text. */
  onlyPlaceOf(text: string): number | undefined {
    if (!this.unique) {
      const unique = (this.unique = new Map());
      this.sentences.forEach((it, at) => unique.set(it.text, unique.has(it.text) ? undefined : at));
    }
    const index = this.unique.get(text);
    return index === undefined || this.isLinked[index] ? undefined : index;
  }
}
