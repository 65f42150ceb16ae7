import type { Reference } from '../reference';

export interface ListedReference {
  end: number;
  reference: Reference;
  /** The whole of a run of verses that it is part of, such as "Sal 95, 1-2a. 2b-3. 7-8a". */
  run?: Reference;
}

/**
 * Marks the runs in one reference's list: verses that go upwards through a chapter, joined by full
 * stops or in three or more pieces with ranges among them, as lectionaries give a reading.
 */
export function markRuns(text: string, items: ListedReference[]): void {
  for (let from = 0, to = 1; from < items.length; from = to++) {
    while (to < items.length && goesOn(items[to - 1]!, items[to]!)) to++;
    const run = items.slice(from, to);
    const isRun =
      run.length > 2
        ? run.some(({ reference }) => reference.verseEnd !== null) || text[run[0]!.end] === '.'
        : run.length === 2 && text[run[0]!.end] === '.';
    if (!isRun) continue;
    const last = run.at(-1)!.reference;
    const whole = { ...run[0]!.reference, verseEnd: last.verseEnd ?? last.verseStart };
    for (const item of run) item.run = whole;
  }
}

function goesOn({ reference: a }: ListedReference, { reference: b }: ListedReference): boolean {
  if (a.chapter !== b.chapter || a.chapterEnd || b.chapterEnd) return false;
  return a.verseStart !== null && (b.verseStart ?? 0) >= (a.verseEnd ?? a.verseStart);
}
