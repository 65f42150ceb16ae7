import { chipsThatFit } from './chipsThatFit';

test('room is left for the count only when some chips are left out', () => {
  expect(chipsThatFit([], 0, 360)).toBe(0);
  expect(chipsThatFit([95, 95, 95], 3, 360)).toBe(3);
  expect(chipsThatFit([95, 95, 95, 95], 20, 360)).toBe(2);
});

test('the main passage is shown however long it is', () => {
  expect(chipsThatFit([500, 80], 2, 360)).toBe(1);
});
