import {
  bookName,
  chapterReference,
  greekPsalm,
  passageNumbers,
  referenceLabel,
} from '../scripture';
import type { Language } from '../text';
import type { LectionaryCalendar } from './lectionaryCalendar';
import type { MassReading } from './liturgicalDays';

/** As the missal cites it. Outside the United States a psalm has its Greek number first: "Salmo 22(23):1–6". */
export function readingLabel(
  { printed }: MassReading,
  calendar: LectionaryCalendar,
  language: Language,
): string {
  let previous = '';
  const parts = printed.map((part, index) => {
    const shown = calendar === 'US' ? part : greekPsalm(part);
    const { bookCode, chapter, chapterEnd = chapter } = shown;
    const verses = passageNumbers(shown, '–').slice(`${chapter}`.length);
    const hebrew = chapter === part.chapter ? '' : `(${part.chapter})`;
    const continues = previous === `${bookCode} ${chapter}`;
    previous = `${bookCode} ${chapterEnd}`;
    if (continues) return `, ${verses.slice(1)}`;
    if (index === 0)
      return referenceLabel(chapterReference(bookCode, chapter), language) + hebrew + verses;
    const book =
      bookCode === printed[index - 1]!.bookCode ? '' : `${bookName(bookCode, language)} `;
    return `; ${book}${chapter}${hebrew}${verses}`;
  });
  return parts.join('');
}
