import { prefixOf, shownSpans } from './readLine';

/** How many of a line's shown letters come before an offset into its Markdown. */
export function shownColumn(line: string, offset: number): number {
  return shownSpans(line).reduce(
    (column, { start, end }) => column + Math.max(0, Math.min(end, offset) - start),
    0,
  );
}

/** The offset into a line's Markdown of a caret that has `column` shown letters before it. */
export function offsetOfColumn(line: string, column: number): number {
  let offset = prefixOf(line).length;
  for (const { start, end } of shownSpans(line)) {
    if (column <= 0) break;
    offset = Math.min(end, start + column);
    column -= end - start;
  }
  return offset;
}
