interface FoldRoom {
  rowWidth: number;
  rows: number;
  /** Of the "+12" chip. */
  moreWidth: number;
  /** Of the chip that always comes last. */
  lastWidth: number;
}

export const chipGap = 8;

/**
 * Lays chips of the given widths out in at most `rows` rows, and returns how many each row holds.
 * The last row also has room for the closing chip, and for "+12" when some are left out.
 */
export function foldChips(widths: number[], room: FoldRoom): { counts: number[]; allFit: boolean } {
  const counts: number[] = [];
  let next = 0;
  for (let row = 1; ; row++) {
    const fitting = (reserved: number) => countFitting(widths, next, room.rowWidth - reserved);
    const rest = widths.length - next;
    if (fitting(room.lastWidth + chipGap) === rest)
      return { counts: [...counts, rest], allFit: true };
    if (row >= room.rows) {
      const beforeCount = fitting(room.lastWidth + room.moreWidth + 2 * chipGap);
      return { counts: [...counts, beforeCount], allFit: false };
    }
    // A chip too wide for any row wraps in one of its own.
    counts.push(Math.max(1, fitting(0)));
    next += counts.at(-1)!;
  }
}

function countFitting(widths: number[], from: number, room: number): number {
  let end = from;
  for (let used = 0; end < widths.length && used + widths[end]! <= room; end++) {
    used += widths[end]! + chipGap;
  }
  return end - from;
}
