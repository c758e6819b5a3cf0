import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { ProjectDocument } from '@/types';

import { buildDocument, LISBON, MADRID, PORTO } from '../../../test/builders';
import { pressControl, renderTimeline } from '../../../test/renderApp';

const EXPORT_TIMEOUT = { timeout: 45_000 };

async function renderExport(document: ProjectDocument = buildDocument()) {
  const app = await renderTimeline(document);
  await pressControl('Export');
  await screen.findByRole('button', { name: 'Export video' });
  return app;
}

const findDoneHeading = () => screen.findByText('Your reel is ready', {}, EXPORT_TIMEOUT);

async function renderDone(document?: ProjectDocument) {
  const app = await renderExport(document);
  await pressControl('Export video');
  await findDoneHeading();
  return app;
}

async function renderRendering() {
  const app = await renderExport();
  app.videoEncoder.suspendCalls();
  await pressControl('Export video');
  await screen.findByText('Making your reel', {}, EXPORT_TIMEOUT);
  return app;
}

describe('the settings', () => {
  test('state the length and the size', async () => {
    await renderExport();

    expect(screen.getByText(/^0:10 long, about 13 MB/)).toBeOnTheScreen();
  });

  test('preselect the last orientation', async () => {
    await renderExport(buildDocument(undefined, { lastExportOrientation: 'horizontal' }));

    expect(screen.getByRole('radio', { name: 'Horizontal' })).toBeChecked();
  });

  test('preselect horizontal when the phone is held sideways', async () => {
    await renderExport(buildDocument(undefined, { lastExportOrientation: 'vertical' }));
    const window = Dimensions.get('window');

    await act(async () => Dimensions.set({ window: { ...window, width: 844, height: 390 } }));
    const isPreselected = screen.queryByRole('radio', { name: 'Horizontal', checked: true });
    await act(async () => Dimensions.set({ window }));

    expect(isPreselected).not.toBeNull();
  });

  test('disable 60 fps where the encoder lacks it', async () => {
    const app = await renderTimeline(buildDocument());
    app.videoEncoder.maxFrameRate.setValue(30);

    await pressControl('Export');

    expect(await screen.findByRole('radio', { name: /60 fps/, disabled: true })).toBeOnTheScreen();
  });

  test('keep the maps for offline use', async () => {
    const app = await renderExport();

    await pressControl('Keep maps for offline use', 'switch');
    await screen.findByText(/maps are saved/, {}, EXPORT_TIMEOUT);

    expect((await app.loadDocument()).project.keepsOfflineMaps).toBe(true);
  });
});

describe('a running job', () => {
  test('is cancelled without a file by Cancel', async () => {
    const app = await renderRendering();

    await pressControl('Cancel');

    expect(await screen.findByText('Export cancelled')).toBeOnTheScreen();
    expect(await app.storage.exportJobs.listJobs()).toMatchObject([{ status: 'cancelled' }]);
    expect(app.exportFiles.files.size).toBe(0);
  });

  test('is cancelled by leaving, after a question', async () => {
    const app = await renderRendering();

    await pressControl('Back');
    await pressControl('Stop export');

    await waitFor(async () =>
      expect(await app.storage.exportJobs.listJobs()).toMatchObject([{ status: 'cancelled' }]),
    );
    expect(screen.queryByText('Making your reel')).toBeNull();
  });

  test('offers Retry after the app was in the background', async () => {
    const app = await renderRendering();
    await act(async () => app.device.isForeground.setValue(false));
    await screen.findByText('The export was interrupted');
    await act(async () => app.device.isForeground.setValue(true));
    await act(async () => app.videoEncoder.resumeCalls());

    await pressControl('Retry');

    expect(await findDoneHeading()).toBeOnTheScreen();
  });

  test('warns about missing tiles, and can export anyway', async () => {
    const app = await renderExport();
    app.tileSource.setFailure('offline');
    await pressControl('Export video');
    await screen.findByText(/map is missing/, {}, EXPORT_TIMEOUT);

    await pressControl('Export anyway');

    expect(await findDoneHeading()).toBeOnTheScreen();
  });
});

describe('a finished video', () => {
  test('is saved to Photos at 1080 × 1920', async () => {
    const app = await renderDone(buildDocument([LISBON, PORTO, MADRID]));

    await pressControl('Save to Photos');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
    const { outputUri, format } = app.videoEncoder.sessions[0]!;
    expect(format).toMatchObject({ width: 1080, height: 1920, fps: 30 });
    expect(app.photoLibrary.calls).toContainEqual({ method: 'saveVideo', fileUri: outputUri });
  });

  test('offers Open Settings when saving is denied', async () => {
    const app = await renderDone();
    await act(async () => app.photoLibrary.setState({ saveResult: 'denied' }));

    await pressControl('Save to Photos');
    await pressControl('Open Settings');

    expect(app.device.calls).toContainEqual({ method: 'openSettings' });
  });

  test.each([
    ['Save to Photos', 'photoLibrary', /couldn’t save the video/],
    ['Share', 'exportFiles', /couldn’t share the video/],
  ] as const)('reports a failure of %s', async (buttonName, serviceName, expectedMessage) => {
    const app = await renderDone();
    app[serviceName].setFailure(new Error('Simulated failure'));

    await pressControl(buttonName);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('lists a deleted photo', async () => {
    const app = await renderExport();
    await act(async () => app.photoLibrary.deleteAssets(['asset://photo-1-0']));

    await pressControl('Export video');
    await findDoneHeading();

    expect(screen.getByText(/left out: 1 photo from Porto/)).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await renderDone();

    await pressControl('Back');

    expect(await screen.findByText('Discard this video?')).toBeOnTheScreen();
  });

  test('leads to the other orientation once it is shared', async () => {
    await renderDone();
    await pressControl('Share');

    await pressControl('Make a horizontal version too');

    expect(await screen.findByRole('radio', { name: 'Horizontal' })).toBeChecked();
  });
});
