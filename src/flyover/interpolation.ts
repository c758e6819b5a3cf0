import type { Point } from './types';

export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  };
}

/** Where `value` lies between `start` and `end`, clamped to 0..1. It is 1 for an empty range. */
export function getFraction(value: number, start: number, end: number): number {
  return end > start ? clampNumber((value - start) / (end - start), 0, 1) : 1;
}

export function easeInOut(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

/** Rises from 0 to about 1.2 and settles at 1. */
export function easeOutBack(fraction: number): number {
  const remainder = fraction - 1;
  return 1 + remainder * remainder * (3.6 * remainder + 2.6);
}

/** The last index below `count` whose value is at most `target`, or 0. Values must not decrease. */
export function findFloorIndex(
  count: number,
  getValue: (index: number) => number,
  target: number,
): number {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (getValue(middle) <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}
