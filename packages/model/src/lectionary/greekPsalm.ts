import type { Reference } from '../scripture';

/** A passage within one psalm, from Hebrew numbers and verses to those of the Vulgate and the liturgy. */
export function greekPsalm(reference: Reference): Reference {
  const { bookCode, chapter, verseStart, verseEnd } = reference;
  if (bookCode !== 'PSA' || chapter <= 9 || chapter >= 148) return reference;
  const moved = (to: number, verses = 0): Reference => ({
    bookCode,
    chapter: to,
    verseStart: verseStart && verseStart + verses,
    verseEnd: verseEnd && verseEnd + verses,
  });
  if (chapter === 10) return moved(9, 21);
  if (chapter === 115) return moved(113, 8);
  if (chapter === 116 && (verseStart ?? 1) < 10) return moved(114);
  if (chapter === 147 && (verseStart ?? 1) >= 12) return reference;
  return moved(chapter - 1);
}
