import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildSchedule } from '@/flyover/buildSchedule';
import { getFrameState } from '@/flyover/getFrameState';
import type { ProjectDocument } from '@/types';

import { buildDocument, LISBON, MADRID, PORTO } from '../../../test/builders';
import { prepareApp, pressControl } from '../../../test/renderApp';
import { PRELOAD_PHOTO_COUNT } from './listPreloadPhotos';

const DOCUMENT = buildDocument([
  { ...LISBON, placeName: 'Lisbon', caption: 'Custard tarts at dawn' },
  { ...PORTO, placeName: 'Porto' },
]);
const SCHEDULE = buildSchedule(DOCUMENT.journey, 'vertical');

type TestApp = Awaited<ReturnType<typeof prepareApp>>;

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

function advanceTime(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

const getScrubber = () => screen.getByRole('adjustable', { name: 'Video position' });
const getPositionText = (): string => getScrubber().props['aria-valuetext'];

async function stepScrubber(actionName: 'increment' | 'decrement') {
  fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0.05);
}

/** Resolves once the preview plays. From then on the clock moves only through `advanceTime`. */
async function renderPreview(document: ProjectDocument = DOCUMENT, setUp?: (app: TestApp) => void) {
  const app = await prepareApp({ documents: [document] });
  setUp?.(app);
  await app.startApp();
  await pressControl('Play');
  await screen.findByRole('button', { name: 'Pause' });
  await advanceTime(0);
  return app;
}

// React's scheduler needs the real `setImmediate`.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

beforeEach(() => setWindowSize(390, 844));

describe('playback', () => {
  test('moves the camera each frame without rendering the map', async () => {
    const { map } = await renderPreview();
    const renderCount = map.renders.length;
    const frameCount = map.frames.length;

    await advanceTime(3);

    expect(map.frames.length - frameCount).toBeGreaterThan(150);
    expect(map.renders).toHaveLength(renderCount);
  });

  test('pauses at a tap on the picture', async () => {
    const { map } = await renderPreview();

    fireEvent.press(screen.getByTestId('preview-stage'));
    const frameCount = map.frames.length;
    await advanceTime(1);

    expect(map.frames).toHaveLength(frameCount);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('offers to play again at the end, from the start', async () => {
    await renderPreview();
    await advanceTime(SCHEDULE.durationSeconds + 1);

    await pressControl('Play again');

    expect(getPositionText()).toMatch(/^0:00 of/);
  });

  test('pauses in the background and lets the screen sleep', async () => {
    const { device } = await renderPreview();
    expect(device.isKeptAwake.getValue()).toBe(true);

    act(() => device.isForeground.setValue(false));

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(device.isKeptAwake.getValue()).toBe(false);
  });

  test('pauses behind the export screen', async () => {
    const { map } = await renderPreview();

    await pressControl('Export');
    const frameCount = map.frames.length;
    await advanceTime(1);

    expect(map.frames).toHaveLength(frameCount);
  });

  test('plays although no photo loads', async () => {
    await renderPreview(DOCUMENT, ({ photoLibrary }) => {
      photoLibrary.loadJpeg = () => new Promise(() => {});
    });

    await advanceTime(4);

    expect(getPositionText()).toContain('Lisbon: Custard tarts at dawn');
  });

  test('loads only the next few photos of a long trip', async () => {
    const stops = [LISBON, PORTO, MADRID].map((stop) => ({ ...stop, photoCount: 4 }));
    const coverPhotoCount = 3;
    let loadJpeg: jest.SpyInstance | undefined;

    await renderPreview(buildDocument(stops), ({ photoLibrary }) => {
      loadJpeg = jest.spyOn(photoLibrary, 'loadJpeg');
    });

    expect(loadJpeg).toHaveBeenCalledTimes(coverPhotoCount + PRELOAD_PHOTO_COUNT);
  });
});

describe('the scrubber', () => {
  test('has a tick for each stop', async () => {
    await renderPreview();

    expect(screen.getAllByTestId('stop-tick')).toHaveLength(2);
  });

  test('shows the frame that a drag ends on', async () => {
    const { map } = await renderPreview();
    await pressControl('Pause');

    fireGestureHandler<PanGesture>(getByGestureTestId('scrubber'), [
      { state: State.BEGAN, x: 20 },
      { state: State.ACTIVE, x: 100 },
      { x: 1000 },
      { state: State.END, x: 1000 },
    ]);
    await advanceTime(0.1);

    expect(map.frames.at(-1)).toEqual(getFrameState(SCHEDULE, SCHEDULE.durationSeconds).map);
  });

  test('steps between stops for a screen reader', async () => {
    await renderPreview();
    const positionTexts = [];

    for (const actionName of ['increment', 'increment', 'decrement'] as const) {
      await stepScrubber(actionName);
      positionTexts.push(getPositionText().split('. ')[1]);
    }

    const lisbonText = 'Lisbon: Custard tarts at dawn';
    expect(positionTexts).toEqual([lisbonText, 'Porto', lisbonText]);
  });
});

describe('rotation', () => {
  test('changes to the horizontal framing at the same time in the video', async () => {
    const { map } = await renderPreview();
    await stepScrubber('increment');
    const positionText = getPositionText();
    const { camera } = map.frames.at(-1)!;

    act(() => setWindowSize(844, 390));

    const { width, height } = map.renders.at(-1)!.size;
    expect(width / height).toBeCloseTo(16 / 9);
    expect(map.frames.at(-1)!.camera).not.toEqual(camera);
    expect(getPositionText()).toBe(positionText);
  });

  test('changes no data', async () => {
    const { loadDocument } = await renderPreview();
    const document = await loadDocument();

    act(() => setWindowSize(844, 390));
    await advanceTime(0.5);

    expect(await loadDocument()).toEqual(document);
  });
});

describe('pending lookups', () => {
  test('picks up a name without rebuilding the map', async () => {
    const document = buildDocument([{ ...LISBON, nameSource: 'pending' }, PORTO]);
    const { geocoder, map } = await renderPreview(document, (app) => app.geocoder.suspendCalls());
    await stepScrubber('increment');

    geocoder.resumeCalls();

    await waitFor(() => expect(getPositionText()).toContain('Lisbon'));
    expect(map.contents).toHaveLength(1);
  });

  test('picks up a road and keeps playing', async () => {
    const leg = { drawMode: 'road', routeStatus: 'pending' } as const;
    const document = buildDocument([LISBON, { ...PORTO, leg }]);
    const { router, map } = await renderPreview(document, (app) => app.router.suspendCalls());

    router.resumeCalls();

    await waitFor(() => expect(map.contents).toHaveLength(2));
    expect(map.contents[1]!.routes.features[0]!.geometry.coordinates.length).toBeGreaterThan(2);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

test('disables Export with its reason below two stops', async () => {
  await renderPreview(buildDocument([LISBON]));

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  expect(screen.getByText('Add a second stop to export')).toBeOnTheScreen();
});

test('explains a preview whose fonts do not load', async () => {
  const app = await prepareApp({ documents: [DOCUMENT] });
  app.graphics.loadFonts = () => Promise.reject(new Error('The font file is unreadable'));
  await app.startApp();

  await pressControl('Play');

  expect(await screen.findByText('The preview couldn’t start')).toBeOnTheScreen();
});
