import { batchLimits } from '@notebook/model';

/** How many of the first rows make a page: at least one, and none once it is near its bytes. */
export function countFitting(
  rows: { size: number }[],
  limit: number,
  mostBytes: number = batchLimits.bytes,
): number {
  let bytes = 0;
  let count = 0;
  while (count < Math.min(limit, rows.length) && bytes < mostBytes) {
    bytes += rows[count++]!.size;
  }
  return count;
}
