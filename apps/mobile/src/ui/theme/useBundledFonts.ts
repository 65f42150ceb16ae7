import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Literata_600SemiBold_Italic } from '@expo-google-fonts/literata/600SemiBold_Italic';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

/** Whether text can be drawn. A browser redraws when a font arrives; a phone must wait for it. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({
    Literata_400Regular,
    Literata_400Regular_Italic,
    Literata_600SemiBold,
    Literata_600SemiBold_Italic,
  });
  return loaded || error !== null || Platform.OS === 'web';
}
