import { buildJourneyFromStops, buildStop } from '../../test/builders';
import { getJourneyTotals, getStopDateRange } from './totals';

const TOKYO = { lat: 35.68, lon: 139.76 };

test("gives a visit in the stop's own time zone", () => {
  const arrivedAt = Date.UTC(2026, 3, 1, 20);
  const stop = buildStop({ ...TOKYO, arrivedAt, departedAt: arrivedAt });

  expect(getStopDateRange(stop)?.start).toBe(Date.UTC(2026, 3, 2, 5));
});

test('counts the first and the last calendar day', () => {
  const journey = buildJourneyFromStops([{}, {}, {}]);

  expect(getJourneyTotals(journey).dayCount).toBe(3);
});

test('has no date range when no stop has a time', () => {
  const journey = buildJourneyFromStops([{ arrivedAt: null, departedAt: null }]);

  expect(getJourneyTotals(journey).dateRange).toBeNull();
});
