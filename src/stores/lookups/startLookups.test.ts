import { setLegVehicle } from '@/journey/edits/legEdits';
import { hasPendingLookups } from '@/journey/edits/lookups';
import { createStopDraft, updateStop } from '@/journey/edits/stopDraft';
import { deleteStop } from '@/journey/edits/stopEdits';

import { buildDocument, LISBON, MADRID, PORTO } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { startTestApp } from '../../../test/startTestApp';
import { flushPromises, installFakeTimeouts } from '../../../test/timers';
import { FIRST_RETRY_DELAY_MS } from './startLookups';

const PROJECT_ID = 'project-1';
const isComplete = ({ journey }) => !hasPendingLookups(journey);
const listNames = ({ journey }) => journey.stops.map((stop) => stop.placeName);

function createServices(locations = [LISBON, PORTO, MADRID]) {
  const pendingStop = { nameSource: 'pending', placeName: 'Pending', city: null };
  const leg = { drawMode: 'road', routeStatus: 'pending' };
  const stops = locations.map((coordinates) => ({
    ...coordinates,
    ...pendingStop,
    leg,
  }));
  return createTestServices({ documents: [buildDocument(stops)] });
}

function editFirstStop(app, changes) {
  return app.projects.editJourney(PROJECT_ID, (journey, context) =>
    updateStop(journey, 'stop-0', { ...createStopDraft(journey, 'stop-0'), ...changes }, context),
  );
}

test('resumes the lookups of a project that is not open after a restart', async () => {
  const app = await startTestApp(await createServices());

  const document = await app.waitForDocument(isComplete);

  expect(listNames(document)).toEqual(['Lisbon', 'Porto', 'Madrid']);
});

test('sends one request per stop and one per leg', async () => {
  const services = await createServices();

  await (await startTestApp(services)).waitForDocument(isComplete);

  expect([services.geocoder.calls.length, services.router.calls.length]).toEqual([3, 2]);
});

test('sends no request when a finished project is opened again', async () => {
  const services = await createServices();
  await (await startTestApp(services)).waitForDocument(isComplete);
  const restartedApp = await startTestApp(services);

  await restartedApp.projects.openProject(PROJECT_ID);
  await flushPromises();

  expect([services.geocoder.calls.length, services.router.calls.length]).toEqual([3, 2]);
});

test('sends no request while offline', async () => {
  const services = await createServices();
  services.device.isOnline.setValue(false);
  const app = await startTestApp(services);

  await app.waitForDocument(({ journey }) =>
    journey.legs.every((leg) => leg.routeFailure === 'offline'),
  );

  expect([...services.geocoder.calls, ...services.router.calls]).toEqual([]);
});

test('fills in names and routes when the network returns', async () => {
  const services = await createServices();
  services.device.isOnline.setValue(false);
  const app = await startTestApp(services);
  await app.waitForDocument(({ journey }) => journey.legs[1].routeStatus === 'fallback');

  services.device.isOnline.setValue(true);

  const { journey } = await app.waitForDocument(isComplete);
  expect(journey.legs.map((leg) => leg.routeStatus)).toEqual(['ok', 'ok']);
});

test('retries failed names only after the delay', async () => {
  const services = await createServices();
  installFakeTimeouts();
  services.geocoder.setFailure('unavailable');
  const app = await startTestApp(services);
  await flushPromises();
  services.geocoder.setFailure(null);

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS - 1);
  expect(services.geocoder.calls).toHaveLength(3);
  await jest.advanceTimersByTimeAsync(1);

  expect(listNames(await app.waitForDocument(isComplete))).toEqual(['Lisbon', 'Porto', 'Madrid']);
});

test('finds routes while the geocoder hangs', async () => {
  const services = await createServices();
  services.geocoder.suspendCalls();
  const app = await startTestApp(services);

  const { journey } = await app.waitForDocument(
    ({ journey }) => journey.legs[1].routeStatus === 'ok',
  );

  expect(journey.stops[0].nameSource).toBe('pending');
});

test('stops requesting while results cannot be saved', async () => {
  const services = await createServices();
  jest
    .spyOn(services.storage.projects, 'saveDocument')
    .mockRejectedValue(new Error('disk is full'));

  await startTestApp(services);
  await flushPromises();

  expect([services.geocoder.calls.length, services.router.calls.length]).toEqual([3, 2]);
});

test('repeats no request after an undo', async () => {
  const services = await createServices();
  services.router.suspendCalls();
  const app = await startTestApp(services);
  await app.projects.editJourney(PROJECT_ID, (journey, context) =>
    deleteStop(journey, 'stop-2', context),
  );
  services.router.resumeCalls();
  await app.waitForDocument(isComplete);

  await app.projects.undoEdit(PROJECT_ID);
  await app.waitForDocument(isComplete);

  expect([services.geocoder.calls.length, services.router.calls.length]).toEqual([3, 2]);
});

test('retries the network fallbacks that an undo restores', async () => {
  const services = await createServices();
  services.device.isOnline.setValue(false);
  const app = await startTestApp(services);
  await flushPromises();
  await editFirstStop(app, { caption: 'Day one' });
  services.device.isOnline.setValue(true);
  await app.waitForDocument(isComplete);

  await app.projects.undoEdit(PROJECT_ID);
  await flushPromises();

  expect(app.getDocument().journey.legs.map((leg) => leg.routeStatus)).toEqual(['ok', 'ok']);
});

test('sends no further request for a deleted project', async () => {
  const services = await createServices();
  services.geocoder.suspendCalls();
  services.router.suspendCalls();
  const app = await startTestApp(services);
  await flushPromises();

  await app.projects.deleteProject(PROJECT_ID);
  services.geocoder.resumeCalls();
  services.router.resumeCalls();
  await flushPromises();

  expect([services.geocoder.calls.length, services.router.calls.length]).toEqual([1, 1]);
});

describe('services that time out on a journey of 100 stops', () => {
  async function startWithTimeouts() {
    const locations = Array.from({ length: 100 }, (_, index) => ({ lat: 40, lon: index / -20 }));
    const services = await createServices(locations);
    installFakeTimeouts();
    services.geocoder.setFailure('timeout');
    services.router.setFailure('timeout');
    const app = await startTestApp(services);
    await flushPromises();
    return { ...app, ...services };
  }

  test('get three requests each', async () => {
    const { geocoder, router } = await startWithTimeouts();

    expect([geocoder.calls.length, router.calls.length]).toEqual([3, 3]);
  });

  test('leave every leg straight, with the cause', async () => {
    const { getDocument } = await startWithTimeouts();

    const failures = getDocument().journey.legs.map((leg) => leg.routeFailure);

    expect(failures).toEqual(Array(99).fill('timeout'));
  });

  test('answer every request at the retry after their recovery', async () => {
    const { geocoder, router, getDocument } = await startWithTimeouts();
    geocoder.setFailure(null);
    router.setFailure(null);

    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    await flushPromises();

    expect(isComplete(getDocument())).toBe(true);
  });
});

describe('a late reply', () => {
  async function editWhileRequestsHang(applyEdit) {
    const services = await createServices();
    services.geocoder.suspendCalls();
    services.router.suspendCalls();
    const app = await startTestApp(services);
    await flushPromises();
    await applyEdit(app);
    services.geocoder.resumeCalls();
    services.router.resumeCalls();
    return (await app.waitForDocument(isComplete)).journey;
  }

  test('does not replace a typed name', async () => {
    const name = { source: 'user', placeName: 'Home', place: null };

    const journey = await editWhileRequestsHang((app) => editFirstStop(app, { name }));

    expect(journey.stops[0].placeName).toBe('Home');
  });

  test('does not name a stop whose pin has moved', async () => {
    const journey = await editWhileRequestsHang((app) =>
      editFirstStop(app, { coordinates: MADRID }),
    );

    expect(journey.stops[0].placeName).toBe('Madrid');
  });

  test('does not replace a newer vehicle', async () => {
    const journey = await editWhileRequestsHang((app) =>
      app.projects.editJourney(PROJECT_ID, (current) => setLegVehicle(current, 'leg-0', 'train')),
    );

    expect(journey.legs[0].geometry).toHaveLength(2);
  });
});
