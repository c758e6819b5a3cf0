import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

import { buildDocument, buildVisit, LISBON, MADRID, PORTO } from './builders';
import { prepareApp, pressControl, renderApp, renderTimeline } from './renderApp';
import {
  importAllPhotos,
  renderStopEditor,
  saveStop,
  tapMap,
  typeText,
} from './screens/screenSteps';

const THREE_STOPS = [
  { ...LISBON, placeName: 'Lisbon' },
  { ...PORTO, placeName: 'Porto' },
  { ...MADRID, placeName: 'Madrid' },
];

async function openPreview() {
  await pressControl('Preview');
  await screen.findByRole('button', { name: 'Pause' });
}

/** Records the text that is laid out for the video. */
function spyOnVideoText({ skia }) {
  const builder = skia.ParagraphBuilder.Make({}, skia.TypefaceFontProvider.Make());
  return jest.spyOn(Object.getPrototypeOf(builder), 'addText');
}

afterEach(() => jest.restoreAllMocks());

test('a fresh install shows the splash, then the empty landing screen without a sign-in', async () => {
  const { services, storage } = await prepareApp();
  let finishOpening;
  services.openStorage = () => new Promise((resolve) => (finishOpening = resolve));

  render(<App services={services} />);
  expect(await screen.findByLabelText('Opening Milereel')).toBeOnTheScreen();
  finishOpening(storage);

  expect(await screen.findByRole('button', { name: 'Create your first reel' })).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in/i)).toBeNull();
});

test('photos from two cities become two named stops and one leg', async () => {
  await renderApp({ assets: [...buildVisit(LISBON, 0, 6), ...buildVisit(PORTO, 2, 4)] });

  await importAllPhotos();
  await pressControl('Open timeline');

  expect(await screen.findByRole('button', { name: /^Stop 1: Lisbon/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Stop 2: Porto/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Stop \d/ })).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /^Leg \d/ })).toHaveLength(1);
});

test('photos without a location go to Unplaced and create no stop', async () => {
  await renderApp({ assets: buildVisit(null, 0, 3) });

  await importAllPhotos();
  await pressControl('Add stops myself');

  expect(await screen.findByRole('button', { name: 'Unplaced · 3' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Stop \d/ })).toBeNull();
});

test('a stop inserted before the first has index 0 and a leg to the old first stop', async () => {
  const { map, loadDocument } = await renderTimeline(buildDocument());

  await pressControl('Add where you started');
  await tapMap(map, MADRID);
  await saveStop();

  const { stops, legs } = (await loadDocument()).journey;
  expect(stops[0]).toMatchObject({ index: 0, ...MADRID });
  expect(legs[0]).toMatchObject({ fromStopId: stops[0].id, toStopId: 'stop-0' });
});

test('a tap on the map moves the pin, and refreshes the coordinates and the name', async () => {
  const { map } = await renderStopEditor(buildDocument());

  await tapMap(map, MADRID);

  expect(await screen.findByDisplayValue('Madrid')).toBeOnTheScreen();
  expect(screen.getByText(/^40\.417, −3\.704/)).toBeOnTheScreen();
  const [pin] = map.contents.at(-1).markers.features;
  expect(pin.geometry.coordinates).toEqual([MADRID.lon, MADRID.lat]);
});

test('a road leg falls back to a straight line with a warning while offline', async () => {
  const { device, map, loadDocument } = await renderTimeline(
    buildDocument([LISBON, { ...PORTO, leg: { vehicle: 'train' } }]),
  );
  act(() => device.isOnline.setValue(false));

  await pressControl(/^Leg 1: /);
  await pressControl('Car', 'radio');
  await pressControl('Along roads', 'radio');
  await pressControl('Done');

  expect(
    await screen.findByRole('button', { name: /^Leg 1: Car, Straight.*warning/ }),
  ).toBeOnTheScreen();
  expect((await loadDocument()).journey.legs[0].routeStatus).toBe('fallback');
  expect(map.contents.at(-1).routes.features[0].geometry.coordinates).toHaveLength(2);
});

test('a plane leg disables the road option and is drawn as an arc', async () => {
  const newYork = { lat: LISBON.lat, lon: -74 };
  const { map } = await renderTimeline(buildDocument([LISBON, newYork]));

  await pressControl(/^Leg 1: Car/);
  await pressControl('Plane', 'radio');

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Along roads' })).toBeDisabled());
  const { coordinates } = map.contents.at(-1).routes.features[0].geometry;
  expect(Math.max(...coordinates.map(([, lat]) => lat))).toBeGreaterThan(LISBON.lat + 4);
});

test('a caption stops at 80 characters and appears in the preview', async () => {
  const { graphics } = await renderStopEditor(buildDocument());
  const addText = spyOnVideoText(graphics);
  const typedText = 'Trams and custard '.repeat(5);
  const expectedCaption = typedText.slice(0, 80);

  await typeText('Caption', typedText);
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue(expectedCaption);
  await saveStop();
  await openPreview();

  await waitFor(() => expect(addText).toHaveBeenCalledWith(expectedCaption));
});

test('every marker in the preview shows the chosen emoji', async () => {
  const { map } = await renderTimeline(buildDocument(THREE_STOPS));

  await pressControl('Style');
  await pressControl('Emoji', 'radio');
  await pressControl('palm tree', 'radio');
  await pressControl('Done');
  await openPreview();

  const { features } = map.contents.at(-1).markers;
  expect(features.map(({ properties }) => properties.spriteId)).toEqual(Array(3).fill('emoji:🌴'));
});

test('a vertical export saves a 1080 × 1920 video at the chosen rate, within 90 s', async () => {
  const { videoEncoder, photoLibrary } = await renderTimeline(buildDocument(THREE_STOPS));

  await pressControl('Export');
  await pressControl(/^60 fps/, 'radio');
  await pressControl('Export video');
  await screen.findByText('Your reel is ready', {}, { timeout: 50_000 });
  await pressControl('Save to Photos');

  const [{ format, frameCount, outputUri }] = videoEncoder.sessions;
  expect(format).toMatchObject({ width: 1080, height: 1920, fps: 60 });
  expect(frameCount / format.fps).toBeLessThanOrEqual(90);
  expect(photoLibrary.calls).toContainEqual({ method: 'saveVideo', fileUri: outputUri });
});

test('a cancelled export has that status and leaves no file', async () => {
  const { videoEncoder, exportFiles, storage } = await renderTimeline(buildDocument(THREE_STOPS));
  await pressControl('Export');
  videoEncoder.suspendCalls();
  await pressControl('Export video');
  await screen.findByText('Making your reel');

  await pressControl('Cancel');
  await act(async () => videoEncoder.resumeCalls());

  await waitFor(async () =>
    expect(await storage.exportJobs.listJobs()).toMatchObject([{ status: 'cancelled' }]),
  );
  expect(exportFiles.files.size).toBe(0);
});

test('telemetry stays off after a restart', async () => {
  const { mapProvider, restartApp } = await renderApp();
  async function openMapCredits() {
    await pressControl('Menu');
    await pressControl(/^Map credits/);
  }
  await openMapCredits();
  await pressControl('Mapbox telemetry', 'switch');
  await screen.findByRole('switch', { name: 'Mapbox telemetry', checked: false });

  await restartApp();
  await openMapCredits();

  expect(await screen.findByRole('switch', { name: 'Mapbox telemetry' })).not.toBeChecked();
  expect(mapProvider.calls.map(({ isEnabled }) => isEnabled)).toEqual([true, false, false]);
});
