import { StyleSheet, type TextStyle } from 'react-native';
import { useAppearance } from './appearance';
import { palettes, type ColorName, type Colors } from './colors';

type StylePerColor = Record<
  ColorName,
  Pick<TextStyle, 'color' | 'backgroundColor' | 'borderColor'>
>;

export interface ColorStyles {
  ink: StylePerColor;
  ground: StylePerColor;
  border: StylePerColor;
}

function stylesOf(colors: Colors): ColorStyles {
  const stylesFor = (property: string) =>
    StyleSheet.create(
      Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [name, { [property]: color }]),
      ),
    ) as StylePerColor;
  return {
    ink: stylesFor('color'),
    ground: stylesFor('backgroundColor'),
    border: stylesFor('borderColor'),
  };
}

const colorStyles = { light: stylesOf(palettes.light), dark: stylesOf(palettes.dark) };

/** The colours as ready styles, for what is drawn many times over: they cost less than inline ones. */
export function useColorStyles(): ColorStyles {
  return colorStyles[useAppearance()];
}
