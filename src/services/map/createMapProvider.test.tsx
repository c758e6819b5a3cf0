import '@rnmapbox/maps/setup-jest';

import { MapView as MapboxView } from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { State, type PanGesture, type TapGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createOverviewFrame } from '@/flyover/overviewFrame';
import type { MapContent } from '@/rendering/types';

import { createFakeTileSource } from '../../../dev/fakes/createFakeTileSource';
import { createNodeGraphics } from '../../../test/graphics/createNodeGraphics';
import type { Graphics } from '../graphics/Graphics';
import { createMapProvider } from './createMapProvider';
import type { MapProvider, MapViewProps } from './MapProvider';

const mapbox = NativeModules.RNMBXModule;
// The library's mock omits an event type that both platforms declare.
mapbox.EventTypes.MapLoadingError = 'MapLoadingError';

const CREDIT = 'Made with test tiles';
const ROUTE = { stopPositions: [], legPositions: [] };
/** The world is 512 points wide, so 64 points are 45 degrees. */
const FRAME = createOverviewFrame(ROUTE, { lon: 0, lat: 0, zoom: 0 });
const CONTENT: MapContent = {
  theme: 'light',
  routes: { type: 'FeatureCollection', features: [] },
  markers: { type: 'FeatureCollection', features: [] },
  sprites: new Map(),
};

let graphics: Graphics;
beforeAll(async () => {
  graphics = await createNodeGraphics();
});
beforeEach(() => jest.clearAllMocks());

function createProvider(accessToken: string | null) {
  const tileSource = createFakeTileSource({ credit: CREDIT });
  return createMapProvider({ accessToken, graphics, tileSource });
}

function renderMap({ MapView }: MapProvider, props: Partial<MapViewProps> = {}) {
  const size = { width: 200, height: 200 };
  render(<MapView content={CONTENT} frame={FRAME} size={size} scale={1} {...props} />);
}

const isMapboxShown = () => screen.UNSAFE_queryByType(MapboxView) !== null;

describe('with a token', () => {
  test('applies telemetry only after Mapbox has the token', async () => {
    let confirmToken = () => {};
    mapbox.setAccessToken.mockReturnValueOnce(new Promise<void>((done) => (confirmToken = done)));

    const request = createProvider('pk.test').setTelemetryEnabled(false);
    await act(async () => {});
    expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
    confirmToken();
    await request;

    expect(mapbox.setAccessToken.mock.calls).toEqual([['pk.test']]);
    expect(mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  test('mounts no Mapbox map before telemetry is applied', () => {
    renderMap(createProvider('pk.test'));

    expect(isMapboxShown()).toBe(false);
  });

  test('mounts a Mapbox map after telemetry is applied', async () => {
    const provider = createProvider('pk.test');
    await provider.setTelemetryEnabled(false);

    renderMap(provider);

    expect(isMapboxShown()).toBe(true);
  });
});

describe('without a token', () => {
  test('never calls Mapbox', async () => {
    const getPacks = jest.spyOn(NativeModules.RNMBXOfflineModule, 'getPacks');
    const provider = createProvider(null);

    await provider.setTelemetryEnabled(true);
    await provider.deleteOfflinePack('project-1');
    await expect(provider.saveOfflinePack('project-1', 'light', ROUTE)).rejects.toThrow();
    renderMap(provider);

    for (const method of [mapbox.setAccessToken, mapbox.setTelemetryEnabled, getPacks]) {
      expect(method).not.toHaveBeenCalled();
    }
    expect(isMapboxShown()).toBe(false);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with hasCreditOverlay %s shows %d credit', (hasCreditOverlay, expectedCount) => {
    renderMap(createProvider(null), { hasCreditOverlay });

    expect(screen.queryAllByText(CREDIT)).toHaveLength(expectedCount);
  });

  test('reports the location of a tap on a map that was panned', () => {
    const onPress = jest.fn();
    renderMap(createProvider(null), { onPress });

    fireGestureHandler<PanGesture>(getByGestureTestId('map-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: -64 },
      { state: State.END },
    ]);
    fireGestureHandler<TapGesture>(
      getByGestureTestId('map-tap'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 164, y: 100 })),
    );

    expect(onPress).toHaveBeenCalledWith({ lon: expect.closeTo(90), lat: expect.closeTo(0) });
  });
});
