import type { SeriesProps } from '../taps/singleTaps';

export interface NumberButtonProps extends SeriesProps {
  number: number;
  'aria-label': string;
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
  colors: { ground: string; ink: string; outline?: string };
}

/** Seven fit in a row. The gap lies inside the touch target, so that the targets of a grid meet. */
export const numberLook = { width: '14.28%', gap: 3, radius: 8, outline: 2, padding: 8 } as const;

/** Three digits have less room to grow. */
export function mostGrowthOf(number: number): number {
  return number < 100 ? 1.5 : 1.25;
}
