import { useFonts } from 'expo-font';
import { fontFiles } from './fontFiles';

/** Whether text can be drawn. A browser redraws when a font arrives; a phone must wait for it. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
