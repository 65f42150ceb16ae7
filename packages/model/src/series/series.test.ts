import { expect, test } from 'vitest';
import { parseReferenceKey, referenceKey } from '../scripture';
import { bookCoverage } from './bookCoverage';
import { followingPassage } from './followingPassage';

test.each([
  ['ROM 8:18-30', 'ROM 8:31-39'],
  ['ROM 8:38', 'ROM 8:39'],
  ['ROM 8:31-39', 'ROM 9'],
  ['ROM 8:31-45', 'ROM 9'],
  ['ROM 6-7', 'ROM 8'],
  ['ROM 2:1-3:20', 'ROM 3:21-31'],
  ['ROM 16', null],
  ['JUD 1:1-4', 'JUD 1:5-25'],
])('%s is followed by %s', (key, next) => {
  const following = followingPassage(parseReferenceKey(key));
  expect(following && referenceKey(following)).toBe(next);
});

const coverageOf = (...keys) => bookCoverage(keys.map(parseReferenceKey));

test('a series covers the chapters of its book, whatever one part visits', () => {
  expect(coverageOf('RUT 1:1-2:3', 'LUK 2', 'RUT 4')).toEqual([
    { bookCode: 'RUT', chapters: [true, true, false, true] },
  ]);
});

test('a series that roams covers no book', () => {
  expect(coverageOf('RUT 1', 'LUK 2', 'PSA 23')).toEqual([]);
});
