import { VideoEncoderError } from '@/services/videoEncoder/VideoEncoder';

import { createExportFixture } from '../../test/createExportFixture';
import { flushPromises } from '../../test/timers';

type Fixture = Awaited<ReturnType<typeof createExportFixture>>;

let fixture: Fixture;

beforeEach(async () => {
  fixture = await createExportFixture();
});

async function expectEndWithoutFile(expectedJob: object) {
  expect(fixture.store.getState().job).toMatchObject({ ...expectedJob, outputUri: null });
  expect(await fixture.storage.exportJobs.listJobs()).toMatchObject([expectedJob]);
  expect(fixture.exportFiles.files.size).toBe(0);
  expect(fixture.device.isKeptAwake.getValue()).toBe(false);
}

describe('a job that succeeds', () => {
  test.each([
    ['vertical', 30, 1080, 1920],
    ['horizontal', 60, 1920, 1080],
  ] as const)('encodes every %s frame at %i fps', async (orientation, fps, width, height) => {
    await fixture.startExport({ orientation, fps });

    const { durationSeconds } = fixture.store.getState().result!;
    expect(fixture.videoEncoder.sessions).toMatchObject([
      {
        status: 'finished',
        format: { width, height, fps },
        frameCount: Math.round(durationSeconds * fps),
      },
    ]);
  });

  test('goes from queued through rendering to done', async () => {
    const statuses = new Set<string | undefined>();
    fixture.store.subscribe(({ job }) => statuses.add(job?.status));

    await fixture.startExport();

    expect([...statuses]).toEqual(['queued', 'rendering', 'done']);
  });

  test('keeps the screen awake only while it runs', async () => {
    const completion = fixture.startExport();
    expect(fixture.device.isKeptAwake.getValue()).toBe(true);

    await completion;
    expect(fixture.device.isKeptAwake.getValue()).toBe(false);
  });

  test('saves its orientation in the project', async () => {
    await fixture.startExport({ orientation: 'horizontal' });

    const document = await fixture.storage.projects.loadDocument('project-1');
    expect(document?.project.lastExportOrientation).toBe('horizontal');
  });

  test('starts once on a double tap', async () => {
    await Promise.all([fixture.startExport(), fixture.startExport()]);

    expect(fixture.videoEncoder.sessions).toHaveLength(1);
  });

  test('replaces the row and the video of the job before it', async () => {
    await fixture.startExport();
    await fixture.projectStore.getState().renameProject('project-1', 'Second');
    await fixture.startExport();

    expect([...fixture.exportFiles.files.keys()]).toEqual(['memory://exports/Second.mp4']);
    expect(await fixture.storage.exportJobs.listJobs()).toMatchObject([{ id: 'id-2' }]);
  });

  test('finishes when its row cannot be saved', async () => {
    jest.spyOn(fixture.storage.exportJobs, 'saveJob').mockRejectedValue(new Error('disk I/O'));

    await fixture.startExport();

    expect(fixture.store.getState().job?.status).toBe('done');
  });
});

describe('cancelling', () => {
  test('ends a rendering job without a file', async () => {
    const { completion } = await fixture.startRendering();

    fixture.store.getState().cancelExport();
    await completion;

    await expectEndWithoutFile({ status: 'cancelled', error: null });
    expect(fixture.videoEncoder.sessions[0]?.status).toBe('cancelled');
  });

  test.each(['photoLibrary', 'tileSource', 'videoEncoder'] as const)(
    'ends a job whose %s hangs',
    async (serviceName) => {
      const service = fixture[serviceName];
      service.suspendCalls();
      const completion = fixture.startExport();
      while (service.calls.length === 0) await flushPromises();

      fixture.store.getState().cancelExport();
      await completion;
      service.resumeCalls();
      await flushPromises();

      await expectEndWithoutFile({ status: 'cancelled' });
      expect(fixture.store.getState().step).toBeNull();
    },
  );

  test.each([
    ['photoLibrary', 'hasAsset'],
    ['graphics', 'loadFonts'],
  ])('ends a job whose %s.%s hangs', async (serviceName, methodName) => {
    const hangingMethod = jest.spyOn(fixture[serviceName], methodName);
    hangingMethod.mockReturnValue(new Promise(() => {}));
    // Only a photo that fails to load makes the job call `hasAsset`.
    fixture.photoLibrary.deleteAssets(['asset://photo-0-0']);
    const completion = fixture.startExport();
    while (hangingMethod.mock.calls.length === 0) await flushPromises();

    fixture.store.getState().cancelExport();
    await completion;

    await expectEndWithoutFile({ status: 'cancelled' });
  });

  test('forgets a running job that is dismissed', async () => {
    const { completion } = await fixture.startRendering();

    fixture.store.getState().dismissJob();
    await completion;

    expect(fixture.store.getState().job).toBeNull();
    expect(fixture.exportFiles.files.size).toBe(0);
  });
});

describe('a fault while rendering', () => {
  const failReadback = () =>
    jest
      .spyOn(
        Object.getPrototypeOf(fixture.graphics.skia.Surface.Make(1, 1)!.getCanvas()),
        'readPixels',
      )
      .mockReturnValueOnce(null);

  test.each<[string, string, () => void]>([
    ['the background', 'interrupted', () => fixture.device.isForeground.setValue(false)],
    ['full storage', 'storageFull', () => fixture.exportFiles.isStorageFull.setValue(true)],
    ['an encoder timeout', 'encoderFailed', () => fixture.videoEncoder.setFailure('timeout')],
    ['a failed readback', 'renderFailed', failReadback],
  ])('such as %s fails the job as %s', async (_, error, injectFault) => {
    const { completion } = await fixture.startRendering();

    injectFault();
    await completion;

    await expectEndWithoutFile({ status: 'failed', error });
  });

  test('does not affect the next job', async () => {
    fixture.videoEncoder.setFailure('failed');
    await fixture.startExport();
    fixture.videoEncoder.setFailure(null);

    await fixture.startExport();

    expect(fixture.store.getState().job).toMatchObject({ status: 'done', error: null });
  });
});

test('fails before it loads anything when storage is short', async () => {
  fixture.exportFiles.isStorageFull.setValue(true);

  await fixture.startExport();

  await expectEndWithoutFile({ status: 'failed', error: 'storageFull' });
  expect(fixture.photoLibrary.calls).toEqual([]);
});

describe('a fault before rendering', () => {
  const error = new Error('I/O error');

  test.each<[string, string, () => void]>([
    [
      'the fonts',
      'renderFailed',
      () => jest.spyOn(fixture.graphics, 'loadFonts').mockRejectedValue(error),
    ],
    [
      'the output directory',
      'renderFailed',
      () =>
        jest.spyOn(fixture.exportFiles, 'createVideoUri').mockImplementation(() => {
          throw error;
        }),
    ],
    ['the encoder', 'encoderFailed', () => fixture.videoEncoder.setFailure('unsupported')],
  ])('in %s fails the job as %s', async (_, expectedFailure, injectFault) => {
    injectFault();

    await fixture.startExport();

    await expectEndWithoutFile({ status: 'failed', error: expectedFailure });
  });
});

test('fails without a file when the encoder cannot finish it', async () => {
  const { videoEncoder } = fixture;
  const { startSession } = videoEncoder;
  jest.spyOn(videoEncoder, 'startSession').mockImplementation(async (...parameters) => ({
    ...(await startSession(...parameters)),
    finish: () => Promise.reject(new VideoEncoderError('timeout', 'finish timed out')),
  }));

  await fixture.startExport();

  await expectEndWithoutFile({ status: 'failed', error: 'encoderFailed' });
});
