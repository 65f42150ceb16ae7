import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  type DimensionValue,
  type TextStyle,
} from 'react-native';

const onWeb = Platform.OS === 'web';

function serif(face: string): string {
  return onWeb ? `${face}, Georgia, serif` : face;
}

/** Each weight of Literata is a family of its own, so never set `fontWeight` beside these. */
export const fonts = {
  regular: serif('Literata_400Regular'),
  italic: serif('Literata_400Regular_Italic'),
  bold: serif('Literata_600SemiBold'),
  boldItalic: serif('Literata_600SemiBold_Italic'),
  system: onWeb
    ? '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, Helvetica, Arial, sans-serif'
    : undefined,
};

/** Follows the user's text size: phones scale points themselves, a browser scales only rem. */
export function textSize(fontSize: number, lineHeight: number): TextStyle {
  if (!onWeb) return { fontSize, lineHeight };
  return { fontSize: `${fontSize / 16}rem`, lineHeight: `${lineHeight / 16}rem` } as object;
}

/** A length that grows with the user's text size, for a box that has to hold a word. */
export function useTextLength(points: number): DimensionValue {
  const { fontScale } = useWindowDimensions();
  return onWeb ? (`${points / 16}rem` as DimensionValue) : points * fontScale;
}

/** react-native-web ignores `maxFontSizeMultiplier`, so in a browser the style has to say it. */
export function cappedSize(
  { fontSize, lineHeight }: TextStyle,
  multiplier?: number | null,
): TextStyle | null {
  if (!onWeb || !multiplier) return null;
  const capped = (rem: unknown) => `min(${rem}, ${parseFloat(`${rem}`) * 16 * multiplier}px)`;
  return { fontSize: capped(fontSize), lineHeight: capped(lineHeight) } as object;
}

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, ...textSize(29, 38) },
  title: { fontFamily: fonts.bold, ...textSize(22, 30) },
  heading: { fontFamily: fonts.bold, ...textSize(18, 24) },
  writing: { fontFamily: fonts.regular, ...textSize(17, 28) },
  body: { fontFamily: fonts.system, ...textSize(16, 22) },
  label: { fontFamily: fonts.system, fontWeight: '600', ...textSize(15, 20) },
  small: { fontFamily: fonts.system, ...textSize(14, 20) },
  caption: { fontFamily: fonts.system, ...textSize(13, 18) },
  chip: { fontFamily: fonts.system, fontWeight: '500', ...textSize(13, 18) },
});

export type TextVariant = keyof typeof typography;

/** Type that is large already grows less, as the systems' own does, or one word outgrows a phone. */
export const mostGrowth: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.7 };
