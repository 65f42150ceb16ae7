import {
  notePassages,
  referenceSpan,
  spansOverlap,
  type NotePassages,
  type NoteScanner,
  type Reference,
  type ReferencedText,
  type Span,
} from '@notebook/model';
import { distanceBetween, matchesQuery } from './matchesQuery';
import { foldForSearch, type Query } from './query';
import { searchedBody } from './searchedBody';

/** More than any two passages of one book lie apart. */
const farthest = 1_000_000;

/** What was derived from a note earlier, and spares reading its text. */
export interface Digest {
  /** Undefined when only the text can tell, as for a phrase whose words it has. */
  holds(term: string): boolean | undefined;
  readonly spans: Span[];
  /** The last that its text was read for in vain. A phrase grows as it is typed. */
  lackedPhrase: string | undefined;
}

/** One version of a note, with what searching derives from it. Each part is derived once, on demand. */
export class Searchable<N extends ReferencedText = ReferencedText> {
  private knownText: string | undefined;
  private knownPassages: NotePassages | undefined;
  private knownSpans: Span[] | undefined;

  constructor(
    readonly note: N,
    private readonly scanner?: NoteScanner,
    private readonly digest?: Digest,
  ) {}

  /** Folded. It is as large as the note, so it is kept only where no digest stands in for it. */
  get text(): string {
    const { title, body } = this.note;
    const text = this.knownText ?? foldForSearch(`${title}\n${searchedBody(body)}`);
    if (!this.digest) this.knownText = text;
    return text;
  }

  holds(term: string): boolean {
    const { digest } = this;
    if (!digest) return this.text.includes(term);
    const answer = digest.holds(term);
    if (answer !== undefined) return answer;
    if (digest.lackedPhrase && term.includes(digest.lackedPhrase)) return false;
    if (this.text.includes(term)) return true;
    digest.lackedPhrase = term;
    return false;
  }

  get passages(): NotePassages {
    return (this.knownPassages ??= notePassages(this.note, this.scanner));
  }

  get references(): Reference[] {
    return this.passages.chips;
  }

  /** Of every reference, with or without a chip. The main passage comes first. */
  get spans(): Span[] {
    return (this.knownSpans ??= this.digest?.spans ?? this.passages.cited.map(referenceSpan));
  }

  /** `hasElsewhere` says whether the note has a term outside its text, as in a tag. */
  matches(query: Query, hasElsewhere?: (term: string, note: N) => boolean): boolean {
    return matchesQuery(query, this, hasElsewhere && ((term) => hasElsewhere(term, this.note)));
  }

  /** Whether its main passage is one of them, so that it does more than mention it. */
  isOn(wanted: readonly Span[]): boolean {
    const [main] = this.spans;
    return main !== undefined && wanted.some((span) => spansOverlap(span, main));
  }

  /** Lowest for the notes on a passage, then for those that cite it, each closest first. */
  rankFor(wanted: readonly Span[]): number {
    const distance = Math.min(distanceBetween(wanted, this.spans), farthest);
    return this.isOn(wanted) ? distance : farthest + distance;
  }
}
