import { act, screen } from '@testing-library/react-native';

import { VEHICLE_LABELS } from '@/formatting/vehicles';
import { canFollowRoads } from '@/journey/legs/vehicleRules';
import { type RouteFailure, VEHICLES } from '@/types';

import { buildDocument } from '../../../../test/builders';
import { pressControl, renderTimeline } from '../../../../test/renderApp';

async function openLegSheet() {
  const app = await renderTimeline(buildDocument());
  await pressControl('Leg 1: Car, Straight · 274 km');
  return app;
}

/** The sheet is modal, which hides the chip from screen readers. */
function findChip(label: RegExp) {
  return screen.findByLabelText(label, { includeHiddenElements: true });
}

test('saves the chosen vehicle', async () => {
  const app = await openLegSheet();

  await pressControl('Bus', 'radio');

  await screen.findByRole('radio', { name: 'Bus', checked: true });
  expect((await app.loadDocument()).journey.legs[0]?.vehicle).toBe('bus');
});

test.each(VEHICLES.filter((vehicle) => !canFollowRoads(vehicle)))(
  'disables the road for a %s, with the reason',
  async (vehicle) => {
    await openLegSheet();

    await pressControl(VEHICLE_LABELS[vehicle], 'radio');

    expect(await screen.findByText(/don’t follow roads/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Along roads' })).toBeDisabled();
  },
);

test('shows the route as pending until the router answers', async () => {
  const { router } = await openLegSheet();
  router.suspendCalls();

  await pressControl('Along roads', 'radio');
  await findChip(/^Leg 1: Car, Finding the road/);
  await act(async () => router.resumeCalls());

  expect(await findChip(/^Leg 1: Car, Road ·/)).toBeOnTheScreen();
});

test.each<[RouteFailure, RegExp]>([
  ['offline', /You’re offline/],
  ['timeout', /took too long/],
  ['noRoute', /couldn’t find a road/],
  ['farFromRoad', /far from any road/],
])('explains a fallback caused by %s', async (failure, expectedMessage) => {
  const { router } = await openLegSheet();
  router.setFailure(failure);

  await pressControl('Along roads', 'radio');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await findChip(/^Leg 1: Car, Straight .*warning/)).toBeOnTheScreen();
});

test('finds the road on Retry', async () => {
  const { router } = await openLegSheet();
  router.setFailure('timeout');
  await pressControl('Along roads', 'radio');
  await screen.findByText(/took too long/);
  router.setFailure(null);

  await pressControl('Retry');

  expect(await findChip(/^Leg 1: Car, Road ·/)).toBeOnTheScreen();
});
