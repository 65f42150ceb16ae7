import { createContext, useContext } from 'react';
import { palettes, type Colors } from './colors';

export type Appearance = keyof typeof palettes;

/** Nest it, as `<AppearanceProvider value="light">`, for a light note in a dark app. */
export const AppearanceProvider = createContext<Appearance>('light');

export function useAppearance(): Appearance {
  return useContext(AppearanceProvider);
}

export function useColors(): Colors {
  return palettes[useAppearance()];
}
