import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { booksOfCanon, referenceProblem } from '../scripture';
import { bundledPlans, chapterKeysOf, findBundledPlan } from '.';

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

// Readers' dates and groups' days depend on these. A different plan needs a new id.
it('never changes a plan under its id', () => {
  const fingerprints = bundledPlans.map(({ id, days }) => {
    const text = days.map((day) => day.chapters.map((c) => `${c.bookCode}.${c.chapter}`)).join(';');
    return [id, createHash('sha256').update(text).digest('hex').slice(0, 16)];
  });
  expect(Object.fromEntries(fingerprints)).toMatchInlineSnapshot(`
    {
      "gospels": "c85c8809d900e04d",
      "new-testament": "b3a0e6664234c45f",
      "one-year": "047fe04ca0bc9a61",
      "one-year-73": "c9df1e78e2ef9b7c",
      "psalms": "897c43054ed0e0f3",
    }
  `);
});
