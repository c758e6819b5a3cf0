import { act, screen } from '@testing-library/react-native';

import * as stopDates from '@/components/journey/formatStopDates';
import { MAX_STOP_COUNT } from '@/types';

import { buildDocument, type StopOutline } from '../../../../test/builders';
import { prepareApp, pressControl } from '../../../../test/renderApp';

/** 100 stops and 200 photos. The geocoder and the router answer only when they are resumed. */
async function renderFullTimeline(fourthStop: StopOutline = {}) {
  const outlines = Array.from({ length: MAX_STOP_COUNT }, (_, index) => ({
    lat: 40,
    lon: -6 + index * 0.05,
    photoCount: 2,
    ...(index === 3 && fourthStop),
  }));
  const app = await prepareApp({ documents: [buildDocument(outlines)] });
  app.geocoder.suspendCalls();
  app.router.suspendCalls();
  await app.startApp();
  await pressControl(/100 stops$/);
  await screen.findByRole('button', { name: /^Stop 8:/ });
  return app;
}

/** Each render of a row formats its stop's dates once. */
function recordRowRenders() {
  const formatDates = jest.spyOn(stopDates, 'formatStopDates');
  return () => [...new Set(formatDates.mock.calls.map(([stop]) => stop.id))].sort();
}

afterEach(() => jest.restoreAllMocks());

test('mounts only the rows near the viewport', async () => {
  await renderFullTimeline();

  expect(screen.getAllByRole('button', { name: /^Stop \d+:/ }).length).toBeLessThan(20);
});

test('renders one row when a name arrives', async () => {
  const app = await renderFullTimeline({ nameSource: 'pending', city: null });
  const listRenderedStopIds = recordRowRenders();

  await act(async () => app.geocoder.resumeCalls());
  await screen.findByRole('button', { name: /^Stop 4: (?!Stop 4)/ });

  expect(listRenderedStopIds()).toEqual(['stop-3']);
});

test('renders one row when a route arrives', async () => {
  const app = await renderFullTimeline({ leg: { drawMode: 'road', routeStatus: 'pending' } });
  const listRenderedStopIds = recordRowRenders();

  await act(async () => app.router.resumeCalls());
  await screen.findByRole('button', { name: /^Leg 3: Car, Road/ });

  expect(listRenderedStopIds()).toEqual(['stop-2']);
});

test('renders a moved stop and its neighbours only', async () => {
  await renderFullTimeline();
  const listRenderedStopIds = recordRowRenders();

  await pressControl('Options for Stop 4');
  await pressControl(/^Move down/);
  await screen.findByRole('button', { name: /^Stop 5: Stop 4/ });

  expect(listRenderedStopIds()).toEqual(['stop-2', 'stop-3', 'stop-4']);
});
