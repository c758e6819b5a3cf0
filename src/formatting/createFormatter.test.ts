import { createFormatter } from './createFormatter';

const metric = createFormatter({ languageTag: 'en-GB', distanceUnit: 'km' });
const imperial = createFormatter({ languageTag: 'en-US', distanceUnit: 'mi' });

test.each([
  [432, '430 m'],
  [998, '1 km'],
  [4250, '4.3 km'],
  [5_940_000, '5,940 km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(metric.formatDistance(distanceM)).toBe(expected);
});

test.each([
  [100, '330 ft'],
  [160_934, '100 mi'],
])('formats %d metres in imperial units as %s', (distanceM, expected) => {
  expect(imperial.formatDistance(distanceM)).toBe(expected);
});

test('formats a range within one day as that day', () => {
  const range = { start: Date.UTC(2026, 5, 11, 1), end: Date.UTC(2026, 5, 11, 23) };
  expect(metric.formatDateRange(range, 'shortYear')).toBe('11 Jun 2026');
});

test('states a shared year once', () => {
  const range = { start: Date.UTC(2026, 5, 11), end: Date.UTC(2026, 6, 10) };
  expect(metric.formatDateRange(range, 'longYear')).toBe('11 June – 10 July 2026');
});

test('states both years of a range across the new year', () => {
  const range = { start: Date.UTC(2025, 11, 30), end: Date.UTC(2026, 0, 2) };
  expect(imperial.formatDateRange(range, 'shortYear')).toBe('Dec 30, 2025 – Jan 2, 2026');
});

test('states a shared month once where the day comes first', () => {
  const range = { start: Date.UTC(2026, 3, 3), end: Date.UTC(2026, 3, 5) };
  expect(metric.formatDateRange(range, 'shortYear')).toBe('3 – 5 Apr 2026');
});

test('repeats a shared month where the month comes first', () => {
  const range = { start: Date.UTC(2026, 3, 3), end: Date.UTC(2026, 3, 5) };
  expect(imperial.formatDateRange(range, 'shortYear')).toBe('Apr 3 – Apr 5, 2026');
});
