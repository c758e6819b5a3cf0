import { applyNameResult, listNameRequests } from '@/journey/edits/lookups';

import { buildDocument, LISBON, PORTO } from '../../test/builders';
import { createExportFixture } from '../../test/createExportFixture';

describe('pending names', () => {
  const createPendingFixture = () =>
    createExportFixture(buildDocument([LISBON, { ...PORTO, nameSource: 'pending' }]));

  async function startWaiting() {
    const fixture = await createPendingFixture();
    const lookupStep = fixture.waitForStep('lookups');
    const completion = fixture.startExport();
    expect(await lookupStep).toMatchObject({ remainingCount: 1 });
    return { ...fixture, completion };
  }

  test('are awaited, and the video uses them', async () => {
    const { projectStore, store, completion } = await startWaiting();
    const place = { placeName: 'Porto', city: 'Porto', area: null };

    await projectStore
      .getState()
      .syncJourney('project-1', (journey) =>
        applyNameResult(journey, listNameRequests(journey)[0]!, place),
      );
    await completion;

    expect(store.getState().job?.outputUri).toContain('Porto');
  });

  test('can be skipped', async () => {
    const { store, completion } = await startWaiting();

    store.getState().skipLookups();
    await completion;

    expect(store.getState().job?.status).toBe('done');
  });

  test('do not delay a cancellation', async () => {
    const { store, completion } = await startWaiting();

    store.getState().cancelExport();
    await completion;

    expect(store.getState().job?.status).toBe('cancelled');
  });

  test('are not awaited offline', async () => {
    const { device, startExport, waitForStep } = await createPendingFixture();
    device.isOnline.setValue(false);

    void startExport();

    expect(await waitForStep('tiles')).toMatchObject({ progress: 0 });
  });
});

describe('photos', () => {
  const createPhotoFixture = () =>
    createExportFixture(buildDocument([{ ...LISBON, photoCount: 6 }, PORTO]));
  const listLoadedAssetUris = ({ calls }: { calls: object[] }) =>
    calls.flatMap((call) => ('assetUri' in call ? [call.assetUri] : []));

  test('are converted only when they play', async () => {
    const { photoLibrary, startExport } = await createPhotoFixture();

    await startExport();

    expect(listLoadedAssetUris(photoLibrary)).toEqual(
      ['0-0', '0-1', '0-2', '0-3', '1-0'].map((id) => `asset://photo-${id}`),
    );
  });

  test('that were deleted are listed, and the next photo plays instead', async () => {
    const { photoLibrary, store, startExport } = await createPhotoFixture();
    photoLibrary.deleteAssets(['asset://photo-0-1']);

    await startExport();

    expect(store.getState().result?.omissions.omittedPhotos).toEqual([
      { assetUri: 'asset://photo-0-1', reason: 'deleted' },
    ]);
    expect(listLoadedAssetUris(photoLibrary)).toContain('asset://photo-0-4');
  });

  test('are loaded on another attempt once the permission is granted again', async () => {
    const { photoLibrary, store, startExport, waitForStep } = await createPhotoFixture();
    photoLibrary.setState({ permission: 'denied' });
    const completion = startExport();
    await waitForStep('warning');

    photoLibrary.setState({ permission: 'full' });
    store.getState().answerWarning('retry');
    await completion;

    expect(store.getState().result?.omissions.omittedPhotos).toEqual([]);
  });

  test('that cannot be loaded are reported before rendering', async () => {
    const { photoLibrary, startExport, waitForStep } = await createExportFixture();
    photoLibrary.setFailure(new Error('The original is in the cloud'));

    void startExport();

    expect(await waitForStep('warning')).toMatchObject({
      omissions: { omittedPhotos: [{ reason: 'unavailable' }, { reason: 'unavailable' }] },
    });
  });
});

describe('missing tiles', () => {
  async function startWithoutTiles() {
    const fixture = await createExportFixture();
    fixture.tileSource.setFailure('offline');
    const completion = fixture.startExport();
    await fixture.waitForStep('warning');
    return { ...fixture, completion };
  }

  test('raise a warning before the encoder starts', async () => {
    const { videoEncoder, store } = await startWithoutTiles();

    expect(store.getState().job?.status).toBe('queued');
    expect(videoEncoder.calls).toEqual([]);
  });

  test('are downloaded on another attempt', async () => {
    const { tileSource, store, completion } = await startWithoutTiles();
    tileSource.setFailure(null);

    store.getState().answerWarning('retry');
    await completion;

    expect(store.getState().result?.omissions.missingTileCount).toBe(0);
  });

  test('can be accepted', async () => {
    const { store, completion } = await startWithoutTiles();

    store.getState().answerWarning('continue');
    await completion;

    expect(store.getState().job?.status).toBe('done');
  });

  test('let the user leave the app to get online', async () => {
    const { device, store, completion } = await startWithoutTiles();

    device.isForeground.setValue(false);
    device.isForeground.setValue(true);
    store.getState().answerWarning('continue');
    await completion;

    expect(store.getState().job?.status).toBe('done');
  });
});
