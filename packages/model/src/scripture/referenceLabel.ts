import type { Language } from '../text';
import { findBook } from './canon';
import { passageNumbers, type Reference } from './reference';

export function referenceLabel(reference: Reference, language: Language): string {
  const name = findBook(reference.bookCode)?.names[language] ?? reference.bookCode;
  return `${name} ${passageNumbers(reference, '–')}`;
}
