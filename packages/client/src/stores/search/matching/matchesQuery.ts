import { spansOverlap, type Span } from '@notebook/model';
import type { Query } from './query';

/** A note or a theme. Each part is asked for only when the query needs it. */
interface Searched {
  /** Whether its folded text does. One that cannot tell is taken to. */
  holds(term: string): boolean | undefined;
  readonly spans: readonly Span[];
}

export function matchesQuery(
  { terms, spans, named }: Query,
  searched: Searched,
  hasElsewhere?: (term: string) => boolean,
): boolean {
  if (spans.length > 0 && distanceBetween(spans, searched.spans) === Infinity) return false;
  for (const term of terms) {
    if (searched.holds(term) !== false || hasElsewhere?.(term)) continue;
    if (!named?.terms.includes(term)) return false;
    if (distanceBetween(named.spans, searched.spans) === Infinity) return false;
  }
  return true;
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
