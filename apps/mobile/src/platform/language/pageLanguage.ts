import type { Language } from '@notebook/model';
import { Platform } from 'react-native';

/** Screen readers and spell checkers in a browser go by the page's language. */
export function setPageLanguage(language: Language, title: string): void {
  if (Platform.OS !== 'web') return;
  document.documentElement.lang = language;
  document.title = title;
}
