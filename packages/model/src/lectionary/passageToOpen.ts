import { referenceSpan, type Reference } from '../scripture';
import type { MassReading } from './liturgicalDays';

/**
 * A link holds one range: from the reading's first verse to its last, as that translation numbers
 * them. A psalm stays as it is stored, since every link renumbers those.
 */
export function passageToOpen(reading: MassReading, translation = ''): Reference {
  const parts = partsIn(reading, translation);
  const inOrder = parts
    .filter(({ bookCode }) => bookCode === parts[0]!.bookCode)
    .sort((a, b) => referenceSpan(a).from - referenceSpan(b).from);
  const first = inOrder[0]!;
  const last = inOrder[inOrder.length - 1]!;
  if (first === last) return first;
  const chapterEnd = last.chapterEnd ?? last.chapter;
  return {
    ...first,
    verseEnd: last.verseEnd ?? last.verseStart,
    ...(chapterEnd > first.chapter && { chapterEnd }),
  };
}

function partsIn({ references, printed }: MassReading, translation: string): Reference[] {
  const isPsalm = references[0]!.bookCode === 'PSA';
  return translation === 'NABRE' && !isPsalm ? printed : references;
}
