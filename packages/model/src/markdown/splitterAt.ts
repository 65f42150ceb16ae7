import type { StyledSpan } from './inlineSpans';
import type { TextRange } from './textChange';

type Splitter = (spans: StyledSpan[], lineStart: number) => (StyledSpan & { match?: number })[];

/** Cuts the spans of one line after another at ranges of the whole text, and says which range each lies in. */
export function splitterAt(ranges: readonly TextRange[]): Splitter {
  let next = 0;
  return (spans, lineStart) => {
    if (next === ranges.length) return spans;
    const split: ReturnType<Splitter> = [];
    for (const span of spans) {
      for (let { start } = span; start < span.end;) {
        while (ranges[next] && ranges[next]!.end <= lineStart + start) next++;
        const range = ranges[next] ?? { start: Infinity, end: Infinity };
        const inside = range.start <= lineStart + start;
        const end = Math.min(span.end, (inside ? range.end : range.start) - lineStart);
        split.push({ ...span, start, end, ...(inside && { match: next }) });
        start = end;
      }
    }
    return split;
  };
}
