// On phones a covered screen keeps its layout, so a list needs no help.

export function keepRowHeight(_row: unknown): void {}

export function keepScrollOffset(_scroller: unknown): () => void {
  return () => {};
}
