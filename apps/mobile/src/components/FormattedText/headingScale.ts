/** A heading's size, as a multiple of the text's. */
export function headingScale(level: number): number {
  return [1.35, 1.18][level - 1] ?? 1.06;
}
