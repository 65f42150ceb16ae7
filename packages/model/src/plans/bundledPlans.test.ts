import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { booksOfCanon, referenceProblem } from '../scripture';
import {
  bundledPlans,
  chapterKeyOf,
  chapterKeySchema,
  chapterKeysOf,
  chaptersLabel,
  planLimits,
  findBundledPlan,
} from '.';

const codesOf = (size: 66 | 73) => booksOfCanon(size).map((book) => book.code);

describe.each([
  ['gospels', 66, ['MAT', 'MRK', 'LUK', 'JHN'], 89, 30],
  ['psalms', 66, ['PSA'], 150, 30],
  ['new-testament', 66, codesOf(66).slice(39), 260, 90],
  ['one-year', 66, codesOf(66), 1189, 365],
  ['one-year-73', 73, codesOf(73), 1328, 365],
] as const)('the plan %s', (id, canonSize, codes, chapterCount, dayCount) => {
  const plan = findBundledPlan(id)!;
  const books = booksOfCanon(canonSize).filter(({ code }) => codes.some((own) => own === code));

  it('reads every chapter of its books exactly once, in order', () => {
    expect(plan.days).toHaveLength(dayCount);
    expect(chapterKeysOf(plan)).toHaveLength(chapterCount);
    expect(chapterKeysOf(plan)).toEqual(
      books.flatMap(({ code, verses }) => verses.map((_, index) => `${code}.${index + 1}`)),
    );
    expect(plan.days.flatMap((day) => day.chapters).filter(referenceProblem)).toEqual([]);
  });

  it('keeps each day within half of the average length, but for Psalm 119 on its own', () => {
    const lengths = plan.days.map(({ chapters }) =>
      chapters.reduce(
        (sum, { bookCode, chapter }) =>
          sum + books.find(({ code }) => code === bookCode)!.verses[chapter - 1]!,
        0,
      ),
    );
    const average = lengths.reduce((sum, length) => sum + length) / dayCount;
    const uneven = lengths.filter((length) => Math.abs(length - average) > average / 2);
    expect(uneven).toEqual(codes.some((code) => code === 'PSA') ? [176] : []);
  });
});

describe.each([
  ['mcheyne', 365, (code) => (code === 'PSA' || codesOf(66).indexOf(code) >= 39 ? [2] : [1])],
  ['chronological', 365, () => [1]],
  ['side-by-side', 365, () => [1]],
  ['psalm-and-proverb', 150, (code) => ({ PSA: [1], PRO: [5, 4] })[code] ?? [0]],
])('the plan %s', (id, dayCount, timesRead) => {
  const plan = findBundledPlan(id)!;
  const parts = plan.days.flatMap((day) => day.chapters);

  it('reads every verse as often as it claims', () => {
    expect(plan.days).toHaveLength(dayCount);
    expect(parts.filter(referenceProblem)).toEqual([]);
    for (const { code, verses } of booksOfCanon(66)) {
      const counts = verses.map((count) => Array(count).fill(0));
      for (const { bookCode, chapter, verseStart, verseEnd } of parts) {
        if (bookCode !== code) continue;
        const ofChapter = counts[chapter - 1];
        for (let v = verseStart ?? 1; v <= (verseEnd ?? ofChapter.length); v++) ofChapter[v - 1]++;
      }
      expect([...new Set(counts.flat())], code).toEqual(timesRead(code));
    }
  });

  it('gives each part a tick of its own that can be stored', () => {
    const keys = chapterKeysOf(plan);
    expect(new Set(keys).size).toBe(parts.length);
    expect(keys.length).toBeLessThanOrEqual(planLimits.ticks);
    expect(keys.filter((key) => chapterKeySchema.validate(key).error)).toEqual([]);
  });
});

it('names the verses of a chapter that is split', () => {
  const { chapters } = findBundledPlan('mcheyne')!.days[58];
  expect(chaptersLabel(chapters, 'en')).toMatch(/^Exodus 11; Exodus 12:1.21; Luke 14/);
});

// Readers' dates and groups' days depend on these. A different plan needs a new id.
it('never changes a plan under its id', () => {
  const fingerprints = bundledPlans.map(({ id, days }) => {
    const text = days.map((day) => day.chapters.map(chapterKeyOf)).join(';');
    return [id, createHash('sha256').update(text).digest('hex').slice(0, 16)];
  });
  expect(Object.fromEntries(fingerprints)).toMatchInlineSnapshot(`
    {
      "chronological": "740e82cb359ceefb",
      "gospels": "c85c8809d900e04d",
      "mcheyne": "0726871a0d0b59f5",
      "new-testament": "b3a0e6664234c45f",
      "one-year": "047fe04ca0bc9a61",
      "one-year-73": "c9df1e78e2ef9b7c",
      "psalm-and-proverb": "8a4b86afa5adbc34",
      "psalms": "897c43054ed0e0f3",
      "side-by-side": "2f871271d388dcdf",
    }
  `);
});
