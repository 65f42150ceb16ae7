import type { Language, Localized } from '../text';
import { findBook } from './canon';
import { bothNumbers } from './psalms/bothNumbers';
import { inNumbering, type PsalmNumbering } from './psalms/psalmNumbering';
import { passageNumbers, type Reference } from './reference';

const onePsalm: Localized = { en: 'Psalm', pt: 'Salmo', es: 'Salmo' };

export function bookName(bookCode: string, language: Language): string {
  return findBook(bookCode)?.names[language] ?? bookCode;
}

/** A one-chapter book keeps its chapter, so "Jude 1" is the letter and "Jude 1:1" its first verse. */
export function referenceLabel(
  reference: Reference,
  language: Language,
  psalms?: PsalmNumbering,
): string {
  const { bookCode, chapter, chapterEnd = chapter } = reference;
  const isOnePsalm = bookCode === 'PSA' && chapterEnd === chapter;
  const name = isOnePsalm ? onePsalm[language] : bookName(bookCode, language);
  if (bookCode === 'PSA' && psalms === 'greek') return `${name} ${bothNumbers(reference)}`;
  return `${name} ${passageNumbers(inNumbering(reference, psalms), '–')}`;
}
