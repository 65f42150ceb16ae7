import { readReferenceList } from '../scripture';
import type { Localized } from '../text';
import table from './starterThemes.json';
import type { Theme } from './theme';

/** A theme as a curator writes it. */
export interface ThemeSource {
  id: string;
  title: Localized;
  description: Localized;
  passages: string;
}

/** What a fresh server's catalogue holds. */
export const starterThemeSources: readonly ThemeSource[] = table;

/** What a device shows until a server has told it otherwise. */
export function starterThemes(): Theme[] {
  return starterThemeSources.map(({ passages, ...words }) => ({
    ...words,
    references: readReferenceList(passages, 'en').references,
    published: true,
  }));
}
