import {
  notePassages,
  referenceSpan,
  spansOverlap,
  type NotePassages,
  type Reference,
  type ReferencedText,
  type Span,
} from '@notebook/model';
import { foldForSearch, type Query } from './query';

/** One version of a note, with what searching derives from it. Each part is derived once, on demand. */
export class Searchable<N extends ReferencedText = ReferencedText> {
  private knownText: string | undefined;
  private knownPassages: NotePassages | undefined;
  private knownSpans: Span[] | undefined;

  constructor(readonly note: N) {}

  get text(): string {
    return (this.knownText ??= foldForSearch(`${this.note.title}\n${this.note.body}`));
  }

  get passages(): NotePassages {
    return (this.knownPassages ??= notePassages(this.note));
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
    if (query.spans.length > 0 && distanceBetween(query.spans, this.spans) === Infinity)
      return false;
    for (const term of query.terms) {
      if (hasElsewhere?.(term, this.note) || this.text.includes(term)) continue;
      return query.book !== null && distanceBetween([query.book], this.spans) < Infinity;
    }
    return true;
  }
}

/** How far the ends of the closest overlapping pair lie apart: 0 for the same passage, Infinity for none. */
export function distanceBetween(wanted: readonly Span[], spans: readonly Span[]): number {
  let least = Infinity;
  for (const a of wanted) {
    for (const b of spans) {
      if (spansOverlap(a, b))
        least = Math.min(least, Math.abs(a.from - b.from) + Math.abs(a.to - b.to));
    }
  }
  return least;
}
