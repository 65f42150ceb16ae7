import type { Language } from './language';

// Kept, because Hermes builds a collator for every call of a string's own comparison.
const collators = new Map<Language | undefined, Intl.Collator>();

/** As a reader would sort them: in this language, else in the device's. */
export function compareNames(a: string, b: string, language?: Language): number {
  if (!collators.has(language)) collators.set(language, new Intl.Collator(language));
  return collators.get(language)!.compare(a, b);
}

/** For ISO dates and timestamps. The earlier comes first. */
export function compareTimes(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
