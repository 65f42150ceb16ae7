import type { Slicer } from './Slicer';

/** One pass of a search over notes. */
export interface Sweep<T> {
  /** Those most likely to top the results come first. */
  candidates: readonly T[];
  /** False once another search has taken its place. */
  isCurrent(): boolean;
  judge(candidates: readonly T[]): void;
  /** Shows what was found so far, and says how many that is. */
  showFirst(): number;
  showAll(): void;
  /** Whether the rest may wait while the first screenful is drawn. */
  mayPause: boolean;
}

export const screenful = 20;
const notesPerStep = 20;
const searchedAtOnce = 500;

/**
 * Searches in slices, so the first screenful comes as soon among many notes as among few. It then
 * stands still until the end, so the list is drawn only twice.
 */
export function sweep<T>(slicer: Slicer, search: Sweep<T>): void {
  const { candidates } = search;
  let next = 0;
  let isShort = true;
  const job = () => {
    if (!search.isCurrent()) return false;
    search.judge(candidates.slice(next, (next += notesPerStep)));
    if (next >= candidates.length) search.showAll();
    else if (isShort) isShort = search.showFirst() < screenful;
    return next < candidates.length;
  };
  const mayPause = search.mayPause && candidates.length > searchedAtOnce;
  slicer.now(job, () => mayPause && !isShort);
}
