import fc from 'fast-check';
import { expect, it } from 'vitest';
import { balanceDays } from './balanceDays';

const sum = (numbers: number[]) => numbers.reduce((total, next) => total + next, 0);
const chapters = (maxLength: number) =>
  fc.array(fc.integer({ min: 2, max: 176 }), { minLength: 1, maxLength, size: 'max' });

function leastCost(verses: number[], days: number): number {
  if (days === 1) return sum(verses) ** 2;
  const costs = verses
    .slice(0, verses.length - days + 1)
    .map((_, at) => sum(verses.slice(0, at + 1)) ** 2 + leastCost(verses.slice(at + 1), days - 1));
  return Math.min(...costs);
}

it('gives every day a chapter and every chapter a day', () => {
  const property = fc.property(chapters(300), fc.integer({ min: 1, max: 400 }), (verses, days) => {
    const perDay = balanceDays(verses, days);
    expect(perDay).toHaveLength(Math.min(days, verses.length));
    expect(sum(perDay)).toBe(verses.length);
    expect(Math.min(...perDay)).toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

it('finds the most even division that trying them all finds', () => {
  const property = fc.property(chapters(10), fc.integer({ min: 1, max: 6 }), (verses, days) => {
    const perDay = balanceDays(verses, days);
    const left = [...verses];
    const cost = sum(perDay.map((count) => sum(left.splice(0, count)) ** 2));
    expect(cost).toBe(leastCost(verses, perDay.length));
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

it('balances by verses, not by chapters', () => {
  expect(balanceDays([10, 10, 10, 10, 40], 2)).toEqual([4, 1]);
});
