import { Platform } from 'react-native';
import { useBack } from './useBack';

/** `useBack` for a step that a browser's Back should not be held up by. */
export function useAndroidBack(run: (() => void) | null | undefined): void {
  useBack((Platform.OS === 'android' && run) || null);
}
