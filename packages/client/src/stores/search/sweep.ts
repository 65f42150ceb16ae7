import type { Steps } from '../../scheduler';

/** One pass of a search over notes. */
export interface Sweep<T> {
  /** Those most likely to top the results come first. */
  candidates: readonly T[];
  judge(candidates: readonly T[]): void;
  /** Shows what was found so far, and says how many that is. */
  showFirst(): number;
  showAll(): void;
  /** Whether the first screenful is drawn before the rest is searched. */
  mayPause: boolean;
}

export const screenful = 20;
const notesPerStep = 20;
const searchedAtOnce = 500;

/**
 * Searches in slices, so the first screenful comes as soon among many notes as among few. It then
 * stands still until the end, so the list is drawn only twice.
 */
export function* sweep<T>(search: Sweep<T>): Steps {
  const { candidates } = search;
  const mayPause = search.mayPause && candidates.length > searchedAtOnce;
  let isShort = true;
  for (let next = 0; ;) {
    search.judge(candidates.slice(next, (next += notesPerStep)));
    if (next >= candidates.length) return search.showAll();
    const isJustFull: boolean = isShort && search.showFirst() >= screenful;
    if (isJustFull) isShort = false;
    yield isJustFull && mayPause ? 'pause' : undefined;
  }
}
