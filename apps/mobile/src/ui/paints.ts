import { StyleSheet, type TextStyle } from 'react-native';
import { useAppearance } from './appearance';
import { palettes, type ColorName, type Colors } from './colors';

type Paint = Record<ColorName, Pick<TextStyle, 'color' | 'backgroundColor' | 'borderColor'>>;

export interface Paints {
  ink: Paint;
  ground: Paint;
  border: Paint;
}

function paintsOf(colors: Colors): Paints {
  const paintFor = (property: string) =>
    StyleSheet.create(
      Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [name, { [property]: color }]),
      ),
    ) as Paint;
  return {
    ink: paintFor('color'),
    ground: paintFor('backgroundColor'),
    border: paintFor('borderColor'),
  };
}

const paints = { light: paintsOf(palettes.light), dark: paintsOf(palettes.dark) };

/** The colours as ready styles, for what is drawn many times over: they cost less than inline ones. */
export function usePaints(): Paints {
  return paints[useAppearance()];
}
