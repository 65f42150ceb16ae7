import { referenceSpan, type Reference } from '../scripture';
import { greekPsalm } from './greekPsalm';
import type { MassReading } from './liturgicalDays';

const withGreekPsalms = ['Ave-Maria', 'Matos Soares', 'Douay-Rheims', 'DRA'];

/** A link holds one range: from the reading's first verse to its last, as that translation numbers them. */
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
  if (isPsalm && withGreekPsalms.includes(translation)) return printed.map(greekPsalm);
  return translation === 'NABRE' ? printed : references;
}
