import { referenceLabel, type PsalmNumbering, type Reference } from '../scripture';
import type { Language } from '../text';

/** Chapters in few words, as in "Genesis 49–50; Exodus 1". */
export function chaptersLabel(
  chapters: readonly Reference[],
  language: Language,
  psalms?: PsalmNumbering,
): string {
  const runs: Reference[] = [];
  for (const next of chapters) {
    const run = runs.at(-1);
    const areWhole = !run?.verseStart && !next.verseStart;
    if (
      areWhole &&
      run?.bookCode === next.bookCode &&
      (run.chapterEnd ?? run.chapter) + 1 === next.chapter
    ) {
      run.chapterEnd = next.chapter;
    } else {
      runs.push({ ...next });
    }
  }
  return runs.map((run) => referenceLabel(run, language, psalms)).join('; ');
}
