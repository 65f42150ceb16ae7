import { touchTarget } from '@/ui';

export const chipGap = 6;

/**
 * How many chips of these widths stand in a row that ends with "+12", where some of the `total` are
 * left out, and with the button that adds one. The first always does, and shrinks if it must.
 */
export function chipsThatFit(widths: number[], total: number, rowWidth: number): number {
  const button = touchTarget + chipGap;
  let used = 0;
  let fitting = 0;
  for (const [at, width] of widths.entries()) {
    used += width + chipGap;
    const after = at + 1 < total ? button + touchTarget : touchTarget;
    if (at === 0 || used + after <= rowWidth) fitting = at + 1;
  }
  return fitting;
}
