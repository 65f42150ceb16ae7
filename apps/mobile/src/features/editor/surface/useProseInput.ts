import type { TextInputProps } from 'react-native';
import { useAppearance, useColors } from '@/ui';

/** For a `TextInput` that holds prose, grows with it, and scrolls with the page. */
export function useProseInput(): TextInputProps {
  const colors = useColors();
  return {
    multiline: true,
    scrollEnabled: false,
    spellCheck: true,
    autoCapitalize: 'sentences',
    placeholderTextColor: colors.muted,
    cursorColor: colors.accent,
    keyboardAppearance: useAppearance(),
  };
}
