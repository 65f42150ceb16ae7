import {
  fromNumbering,
  referenceProblem,
  type Book,
  type PassageReading,
  type PsalmNumbering,
} from '@notebook/model';

export interface TypedNumbers {
  chapter: string;
  verseStart: string;
  verseEnd: string;
}

export const blankNumbers: TypedNumbers = { chapter: '', verseStart: '', verseEnd: '' };

export function readNumbers(
  { code: bookCode }: Book,
  typed: TypedNumbers,
  psalms: PsalmNumbering,
): PassageReading {
  const chapter = numberIn(typed.chapter);
  if (chapter === null) return { kind: 'book', bookCode };
  const verseEnd = numberIn(typed.verseEnd);
  const verseStart = numberIn(typed.verseStart) ?? (verseEnd === null ? null : 1);
  if ([chapter, verseStart, verseEnd].includes(0))
    return { kind: 'problem', bookCode, problem: 'no-such-verse' };
  const reference = {
    bookCode,
    chapter,
    verseStart,
    verseEnd: verseEnd === verseStart ? null : verseEnd,
  };
  const problem = referenceProblem(reference);
  return problem
    ? { kind: 'problem', bookCode, problem }
    : { kind: 'references', references: [fromNumbering(reference, psalms)] };
}

/** The first tap starts a range, a later verse ends it, and any other tap starts again. */
export function withVerseTapped(typed: TypedNumbers, verse: number): TypedNumbers {
  const start = numberIn(typed.verseStart);
  const open = start !== null && typed.verseEnd === '';
  if (open && verse > start) return { ...typed, verseEnd: `${verse}` };
  return { ...typed, verseStart: open && verse === start ? '' : `${verse}`, verseEnd: '' };
}

/** Null when blank. Zero, which no chapter or verse is, for anything but a whole number. */
function numberIn(text: string): number | null {
  if (text.trim() === '') return null;
  return /^\s*\d{1,4}\s*$/.test(text) ? Number(text) : 0;
}
