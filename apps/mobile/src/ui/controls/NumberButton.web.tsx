// A grid has up to 176 of these, and react-native-web would make seven components of each.
import type { CSSProperties, ReactNode } from 'react';
import { touchTarget } from '../theme/layout';
import { mostGrowthOf, numberLook, type NumberButtonProps } from './numberButtonProps';
import { useSingleTap } from '../taps/singleTaps';
import { cappedSize, typography } from '../theme/typography';

const { width, gap, radius, outline, padding } = numberLook;

const rules = `
.number { margin: 0; width: ${width}; min-height: ${touchTarget}px; padding: ${padding + outline}px 0; border: ${gap}px solid transparent;
  border-radius: ${radius + gap}px; background-clip: padding-box; overflow: hidden; cursor: pointer; touch-action: manipulation;
  font-family: ${typography.chip.fontFamily}; font-weight: ${typography.chip.fontWeight} }
.number:active { opacity: 0.6 }
.number:disabled { opacity: 0.4; cursor: auto }`;

export function NumberButton({
  number,
  colors,
  selected,
  series,
  onPress,
  ...props
}: NumberButtonProps): ReactNode {
  const press = useSingleTap(onPress, series);
  const style = {
    ...(cappedSize(typography.chip, mostGrowthOf(number)) as CSSProperties),
    backgroundColor: colors.ground,
    color: colors.ink,
    boxShadow: colors.outline && `inset 0 0 0 ${outline}px ${colors.outline}`,
  };
  return (
    <button
      type="button"
      {...props}
      aria-pressed={selected}
      onClick={press}
      className="number"
      style={style}
    >
      <style href="number" precedence="default">
        {rules}
      </style>
      {number}
    </button>
  );
}
