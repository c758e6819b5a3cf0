import { findGapIndex, findRowIndex, getIndexAfterDrop } from './dropTarget';

const ROWS = [
  { y: 100, height: 100 },
  { y: 200, height: 200 },
  { y: 400, height: 100 },
  { y: 500, height: 100 },
];

describe('findRowIndex', () => {
  test('finds the row that contains the pointer', () => {
    expect([100, 199, 200, 599].map((y) => findRowIndex(ROWS, y))).toEqual([0, 0, 1, 3]);
  });

  test('finds no row above the first or below the last', () => {
    expect([99, 600].map((y) => findRowIndex(ROWS, y))).toEqual([null, null]);
  });
});

describe('findGapIndex', () => {
  test('changes gap at the middle of a row', () => {
    expect([299, 301].map((y) => findGapIndex(ROWS, y, 3))).toEqual([1, 2]);
  });

  test('finds the gaps before the first row and after the last', () => {
    expect([0, 900].map((y) => findGapIndex(ROWS, y, 1))).toEqual([0, 4]);
  });

  test('finds no gap beside the dragged row', () => {
    expect([210, 390].map((y) => findGapIndex(ROWS, y, 1))).toEqual([null, null]);
  });
});

describe('getIndexAfterDrop', () => {
  test('equals the gap index for a move up', () => {
    expect(getIndexAfterDrop(3, 1)).toBe(1);
  });

  test('discounts the dragged row for a move down', () => {
    expect(getIndexAfterDrop(0, 4)).toBe(3);
  });
});
