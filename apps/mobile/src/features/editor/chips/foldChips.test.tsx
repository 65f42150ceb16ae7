import { foldChips } from './foldChips';

const room = { rowWidth: 360, rows: 2, moreWidth: 44, lastWidth: 110 };

describe('foldChips', () => {
  it('uses one row while the closing chip still fits on it', () => {
    expect(foldChips([], room).counts).toEqual([0]);
    expect(foldChips([100, 100], room).counts).toEqual([2]);
  });

  it('gives the closing chip a row of its own rather than fold', () => {
    expect(foldChips([100, 100, 100], room).counts).toEqual([3, 0]);
  });

  it('leaves room for the count on the last row it is allowed', () => {
    const many = Array(20).fill(100);
    expect(foldChips(many, room).counts).toEqual([3, 1]);
    expect(foldChips(many, { ...room, rows: 1 }).counts).toEqual([1]);
  });

  it('folds a chip that would make the last row taller', () => {
    expect(foldChips([500, 500, 500], room).counts).toEqual([1, 0]);
  });
});
