import type { FoundReference } from './scanText';

/**
 * Marks the runs in one reference's list: verses that go upwards through a chapter, joined by full
 * stops or in three or more pieces with ranges among them, as lectionaries give a reading.
 */
export function markRuns(text: string, items: FoundReference[]): void {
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

function goesOn({ reference: a }: FoundReference, { reference: b }: FoundReference): boolean {
  if (a.chapter !== b.chapter || a.chapterEnd || b.chapterEnd) return false;
  return a.verseStart !== null && (b.verseStart ?? 0) >= (a.verseEnd ?? a.verseStart);
}
