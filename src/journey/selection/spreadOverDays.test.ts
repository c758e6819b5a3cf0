import * as fc from 'fast-check';

import { spreadOverDays } from './spreadOverDays';

function buildDays(sizes: number[]) {
  return sizes.map((size, dayIndex) =>
    Array.from({ length: size }, (_, index) => ({ dayIndex, index })),
  );
}

function countPerDay(sizes: number[], maxCount: number) {
  const items = spreadOverDays(buildDays(sizes), maxCount);
  return sizes.map((_, dayIndex) => items.filter((item) => item.dayIndex === dayIndex).length);
}

test('gives the share that a quiet day cannot use to the busy days', () => {
  expect(countPerDay([500, 4, 300], 200)).toEqual([98, 4, 98]);
});

test('picks items from the whole of a day', () => {
  expect(spreadOverDays(buildDays([100]), 4).map((item) => item.index)).toEqual([12, 37, 62, 87]);
});

test('picks days at equal intervals when there are more days than items to pick', () => {
  expect(countPerDay([5, 5, 5, 5, 5, 5], 2)).toEqual([0, 1, 0, 0, 1, 0]);
});

test('picks as many distinct items as fit', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(80), { maxLength: 40 }), fc.nat(200), (sizes, maxCount) => {
      const days = buildDays(sizes);
      expect(new Set(spreadOverDays(days, maxCount)).size).toBe(
        Math.min(days.flat().length, maxCount),
      );
    }),
    { seed: 1 },
  );
});
