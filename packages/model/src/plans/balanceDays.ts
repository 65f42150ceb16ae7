// How far from its first guess the end of a day may move, in chapters.
const reach = 8;

interface Ending {
  /** Chapters read by the end of this day. */
  read: number;
  /** The sum of the squared lengths of the days so far: least when they are most alike. */
  cost: number;
  before: Ending | null;
}

/**
 * How many chapters to read on each day, so that the days have nearly as many verses as each
 * other. Every day gets at least one chapter, so there are never more days than chapters.
 */
export function balanceDays(verseCounts: readonly number[], wantedDays: number): number[] {
  const dayCount = Math.min(wantedDays, verseCounts.length);
  const versesBefore = [0];
  verseCounts.forEach((verses, index) => versesBefore.push(versesBefore[index]! + verses));

  // Trying only the endings near a greedy guess keeps this linear in the number of chapters.
  let endings: Ending[] = [{ read: 0, cost: 0, before: null }];
  guessEndings(versesBefore, dayCount).forEach((guess, day) => {
    const earliest = Math.max(guess - reach, endings[0]!.read + 1);
    const latest = Math.min(guess + reach, verseCounts.length - (dayCount - day - 1));
    const next: Ending[] = [];
    for (let read = earliest; read <= latest; read++) {
      next.push(cheapestEnding(read, endings, versesBefore));
    }
    endings = next;
  });

  const chaptersPerDay: number[] = [];
  for (let ending = endings.at(-1)!; ending.before; ending = ending.before) {
    chaptersPerDay.push(ending.read - ending.before.read);
  }
  return chaptersPerDay.reverse();
}

function cheapestEnding(read: number, dayBefore: Ending[], versesBefore: number[]): Ending {
  const best: Ending = { read, cost: Infinity, before: null };
  for (const before of dayBefore) {
    if (before.read >= read) break;
    const verses = versesBefore[read]! - versesBefore[before.read]!;
    const cost = before.cost + verses * verses;
    if (cost < best.cost) {
      best.cost = cost;
      best.before = before;
    }
  }
  return best;
}

/** Ends each day at the chapter break nearest to an even share of what is left. */
function guessEndings(versesBefore: number[], dayCount: number): number[] {
  const chapterCount = versesBefore.length - 1;
  const endings: number[] = [];
  let read = 0;
  for (let daysLeft = dayCount; daysLeft > 0; daysLeft--) {
    const start = versesBefore[read]!;
    const goal = start + (versesBefore[chapterCount]! - start) / daysLeft;
    const latest = chapterCount - (daysLeft - 1);
    do read++;
    while (read < latest && versesBefore[read + 1]! - goal <= goal - versesBefore[read]!);
    endings.push(read);
  }
  return endings;
}
