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

/** One version of a note, with what searching derives from it. Each part is derived once, on demand. */
export class Searchable<N extends ReferencedText = ReferencedText> {
  private knownText: string | undefined;
  private knownPassages: NotePassages | undefined;
  private knownSpans: Span[] | undefined;

  constructor(
    readonly note: N,
    private readonly scanner?: NoteScanner,
  ) {}

  get text(): string {
    return (this.knownText ??= foldForSearch(
      `${this.note.title}\n${searchedBody(this.note.body)}`,
    ));
  }

  get passages(): NotePassages {
    return (this.knownPassages ??= notePassages(this.note, this.scanner));
  }

  get references(): Reference[] {
    return this.passages.chips;
  }

  /** Of every reference, with or without a chip. The main passage comes first. */
  get spans(): Span[] {
    return (this.knownSpans ??= this.passages.cited.map(referenceSpan));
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
