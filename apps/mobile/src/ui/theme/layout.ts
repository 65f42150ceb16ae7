import { useWindowDimensions } from 'react-native';

export const touchTarget = 44;

const twoColumnsFrom = 768;
export const textMeasure = 720;

/** Width alone decides phone or tablet. */
export function useWide(): boolean {
  return useWindowDimensions().width >= twoColumnsFrom;
}

/** Takes the pane's own width: in two columns the screen's would squeeze the text. */
export function textMargin(paneWidth: number): number {
  return Math.max(16, (paneWidth - textMeasure) / 2);
}

/** The same margins as a style, for a column inside a full-width pane. */
export const centeredColumn = {
  width: '100%',
  maxWidth: textMeasure + 32,
  paddingHorizontal: 16,
  alignSelf: 'center',
} as const;
