import { buildDocument } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { startTestApp } from '../../test/startTestApp';
import { flushPromises, installFakeTimeouts } from '../../test/timers';
import { TELEMETRY_TIMEOUT_MS } from './settingsStore';

const error = new Error('The native call failed');
const createServices = () => createTestServices({ documents: [buildDocument()] });

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['the map provider', ({ mapProvider }) => mapProvider.setFailure(error)],
  [
    'the permission check',
    ({ photoLibrary }) => jest.spyOn(photoLibrary, 'getPermission').mockRejectedValue(error),
  ],
  [
    'reading the export jobs',
    ({ storage }) => jest.spyOn(storage.exportJobs, 'listJobs').mockRejectedValue(error),
  ],
  [
    'deleting old videos',
    ({ exportFiles }) =>
      jest.spyOn(exportFiles, 'deleteVideos').mockImplementation(() => {
        throw error;
      }),
  ],
])('lists the projects although %s fails', async (_, injectFault) => {
  const services = await createServices();
  injectFault(services);

  const { projects } = await startTestApp(services);

  expect(projects.summaries).toHaveLength(1);
});

test('lists the projects although the map provider hangs', async () => {
  const services = await createServices();
  installFakeTimeouts();
  services.mapProvider.suspendCalls();

  const appPromise = startTestApp(services);
  await flushPromises();
  await jest.advanceTimersByTimeAsync(TELEMETRY_TIMEOUT_MS);

  expect((await appPromise).projects.summaries).toHaveLength(1);
});
