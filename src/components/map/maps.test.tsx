import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { projectToScreen } from '@/flyover/mercator';
import { AppContext } from '@/stores/AppContext';
import type { AppModel } from '@/stores/startApp';
import type { Coordinates, Journey } from '@/types';

import { buildDocument, LISBON, MADRID, PORTO } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { createRecordingMapView } from '../../../test/RecordingMapView';
import { PinMap } from './PinMap';
import { RouteMap } from './RouteMap';

const DOCUMENT = buildDocument();
const PADDING = { top: 100, right: 20, bottom: 20, left: 20 };

async function renderMap(element: ReactElement) {
  const map = createRecordingMapView();
  const services = await createTestServices({ documents: [DOCUMENT], MapView: map.MapView });
  const app = { services } as unknown as AppModel;
  const loadJpeg = jest.spyOn(services.photoLibrary, 'loadJpeg');
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppContext value={app}>{children}</AppContext>
  );
  render(element, { wrapper });
  // The video fonts and the icon font load after the first render.
  await act(async () => {});
  return { ...map, loadJpeg };
}

describe('RouteMap', () => {
  function createRouteMap(journey: Journey = DOCUMENT.journey, appearance = {}) {
    const project = { ...DOCUMENT.project, ...appearance };
    return <RouteMap journey={journey} appearance={project} padding={{ ...PADDING }} />;
  }

  test('fits every stop inside the padding', async () => {
    const { renders } = await renderMap(createRouteMap());

    const { frame, size, scale } = renders.at(-1)!;
    const viewport = { width: size.width / scale, height: size.height / scale };
    const getScreenY = (stop: Coordinates) =>
      projectToScreen(stop, frame.camera, viewport).y * scale;
    expect(getScreenY(PORTO)).toBeCloseTo(PADDING.top);
    expect(getScreenY(LISBON)).toBeCloseTo(size.height - PADDING.bottom);
  });

  test('keeps its content and camera when only a name and a caption change', async () => {
    const { contents, frames } = await renderMap(createRouteMap());
    const stops = DOCUMENT.journey.stops.map((stop) => ({ ...stop, placeName: 'A', caption: 'B' }));

    screen.rerender(createRouteMap({ ...DOCUMENT.journey, stops }));

    expect([contents.length, frames.length]).toEqual([1, 1]);
  });

  test('shows a moved stop', async () => {
    const { contents } = await renderMap(createRouteMap());

    screen.rerender(createRouteMap(buildDocument([LISBON, MADRID]).journey));

    const { coordinates } = contents[1]!.markers.features[1]!.geometry;
    expect(coordinates).toEqual([MADRID.lon, MADRID.lat]);
  });

  test('disposes its sprites when it unmounts', async () => {
    const { contents } = await renderMap(createRouteMap());
    const disposeSprite = jest.spyOn(contents[0]!.sprites.get('number:1')!, 'dispose');

    screen.unmount();

    expect(disposeSprite).toHaveBeenCalledTimes(1);
  });

  test('replaces the numbers with photos once they load', async () => {
    const { contents } = await renderMap(createRouteMap(undefined, { markerStyle: 'images' }));

    const listSpriteIds = () =>
      contents.at(-1)!.markers.features.map(({ properties }) => properties.spriteId);
    await waitFor(() =>
      expect(listSpriteIds()).toEqual(['photo:asset://photo-0-0', 'photo:asset://photo-1-0']),
    );
  });

  test('loads each marker photo from the library once for several maps', async () => {
    const routeMap = createRouteMap(undefined, { markerStyle: 'images' });
    const { loadJpeg } = await renderMap(routeMap);

    screen.rerender(
      <>
        {routeMap}
        {routeMap}
      </>,
    );
    await act(async () => {});

    expect(loadJpeg).toHaveBeenCalledTimes(2);
  });
});

describe('PinMap', () => {
  const LISBON_FOCUS = [LISBON];

  function createPinMap(pin: Coordinates | null, focus: Coordinates[] = LISBON_FOCUS) {
    return <PinMap pin={pin} focus={focus} theme="light" padding={PADDING} onPress={jest.fn()} />;
  }

  test('moves the pin without moving the camera', async () => {
    const { contents, frames } = await renderMap(createPinMap(null));

    screen.rerender(createPinMap(PORTO));

    const { coordinates } = contents.at(-1)!.markers.features[0]!.geometry;
    expect(coordinates).toEqual([PORTO.lon, PORTO.lat]);
    expect(frames).toHaveLength(1);
  });

  test('fits a new focus the short way across the antimeridian', async () => {
    const { frames } = await renderMap(createPinMap(null));

    const focus = [178, -172].map((lon) => ({ lon, lat: -16 }));
    screen.rerender(createPinMap(null, focus));

    expect(frames.at(-1)!.camera.lon).toBeCloseTo(183);
  });

  test('zooms with buttons', async () => {
    const { zoomSteps } = await renderMap(createPinMap(LISBON));

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));

    expect(zoomSteps).toEqual([1, -1]);
  });
});
