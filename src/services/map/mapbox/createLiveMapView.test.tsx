import '@rnmapbox/maps/setup-jest';

import { Images, LineLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import type { SkImage } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { FeatureCollection, Point } from 'geojson';
import { createRef, Profiler } from 'react';
import { NativeModules, View } from 'react-native';

import { createOverviewFrame } from '@/flyover/overviewFrame';
import type { MapFrame } from '@/flyover/types';
import { ROUTE_WIDTH, SPRITE_PIXEL_RATIO } from '@/rendering/mapStyle';
import type { MapContent } from '@/rendering/types';
import type { Position } from '@/types';

import { createRecordingMapView } from '../../../../test/RecordingMapView';
import type { MapViewHandle, MapViewProps } from '../MapProvider';
import { createLiveMapView } from './createLiveMapView';
import { STYLE_TIMEOUT_MS } from './MapboxMapView';

// The library's JavaScript runs as shipped, over its own mock of the native modules.
// That mock omits an event type that both platforms declare.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

/** Fiji, Samoa and the Cook Islands, unwrapped eastwards across the antimeridian. */
const STOPS: Position[] = [
  [178, -18],
  [188, -14],
  [200, -21],
];
const LEGS = [STOPS.slice(0, 2), STOPS.slice(1)];
const SPRITE = { encodeToBase64: () => 'AAAA' } as SkImage;
const CONTENT: MapContent = {
  theme: 'dark',
  sprites: new Map(['marker', 'vehicle:plane'].map((spriteId) => [spriteId, SPRITE])),
  routes: {
    type: 'FeatureCollection',
    features: LEGS.map((coordinates, legIndex) => ({
      type: 'Feature',
      properties: { legIndex },
      geometry: { type: 'LineString', coordinates },
    })),
  },
  markers: {
    type: 'FeatureCollection',
    features: STOPS.map((coordinates, stopIndex) => ({
      type: 'Feature',
      properties: { stopIndex, spriteId: 'marker', minZoom: 0 },
      geometry: { type: 'Point', coordinates },
    })),
  },
};
const OVERVIEW = createOverviewFrame(
  { stopPositions: STOPS, legPositions: LEGS },
  { lon: 190, lat: -17, zoom: 5 },
);

function createFlightFrame(legProgress: number): MapFrame {
  const lon = 188 + 12 * legProgress;
  const vehicle = { lon, lat: -17, type: 'plane', headingDegrees: 120, scale: 1 } as const;
  return { ...OVERVIEW, legIndex: 1, legProgress, reachedStopCount: 2, vehicle };
}

function renderMap(props: Partial<MapViewProps> = {}) {
  const fallback = createRecordingMapView();
  const LiveMapView = createLiveMapView({
    FallbackMapView: fallback.MapView,
    isMapboxReady: () => true,
  });
  const ref = createRef<MapViewHandle>();
  const size = { width: 400, height: 300 };
  const onRender = jest.fn();
  render(
    <Profiler id="map" onRender={onRender}>
      <LiveMapView
        ref={ref}
        content={CONTENT}
        frame={OVERVIEW}
        size={size}
        scale={0.5}
        {...props}
      />
    </Profiler>,
  );
  // The library mounts its native view and the layers after the first layout.
  fireEvent(screen.UNSAFE_getByType(View), 'layout', { nativeEvent: { layout: size } });
  return { map: ref.current!, fallback, onRender };
}

const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
const loadStyle = () => act(() => getMapProps().onDidFinishLoadingStyle());
const getCameraCalls = () => NativeModules.RNMBXCameraModule.updateCameraStop.mock.calls;

let updateLayer: jest.SpyInstance;
let updateSource: jest.SpyInstance;

function getLayerProps(id: string) {
  const index = updateLayer.mock.contexts.findLastIndex((layer) => layer.props.id === id);
  return updateLayer.mock.calls[index][0];
}

function listShapes(id: string): FeatureCollection<Point>[] {
  return updateSource.mock.calls.flatMap(([props]) =>
    props.id === id ? JSON.parse(props.shape) : [],
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  updateLayer = jest.spyOn(LineLayer.prototype, 'setNativeProps');
  updateSource = jest.spyOn(ShapeSource.prototype, 'setNativeProps');
});

describe('the Mapbox map', () => {
  test("uses the export's style in Mercator, with its credit above bottomInset", () => {
    renderMap({ bottomInset: 40 });

    expect(getMapProps()).toMatchObject({
      styleURL: 'mapbox://styles/mapbox/dark-v11',
      projection: 'mercator',
      logoEnabled: true,
      attributionEnabled: true,
      logoPosition: { bottom: 48 },
      attributionPosition: { bottom: 48 },
    });
  });

  test('sets the camera without animation, wrapped and scaled', () => {
    renderMap();

    const { centerCoordinate, ...stop } = getCameraCalls().at(-1)[1];
    expect(JSON.parse(centerCoordinate).geometry.coordinates).toEqual([-170, -17]);
    expect(stop).toEqual({ zoom: 4, mode: 'None', duration: 0 });
  });

  test('sends the camera again once the style has loaded', () => {
    renderMap();
    const callCount = getCameraCalls().length;

    loadStyle();

    expect(getCameraCalls()).toHaveLength(callCount + 1);
  });

  test('registers each sprite with its pixel ratio', () => {
    renderMap();

    expect(screen.UNSAFE_getByType(Images).props.images.marker).toEqual({
      uri: 'data:image/png;base64,AAAA',
      scale: SPRITE_PIXEL_RATIO,
    });
  });

  test('keeps each leg continuous and starts it within −180..180', () => {
    renderMap();

    const { shape } = screen.UNSAFE_getAllByType(ShapeSource)[0]!.props;
    const longitudes = (shape as MapContent['routes']).features.map(({ geometry }) =>
      geometry.coordinates.map(([lon]) => lon),
    );
    expect(longitudes).toEqual([
      [178, 188],
      [-172, -160],
    ]);
  });

  test('trims the current leg at the vehicle', () => {
    renderMap().map.showFrame(createFlightFrame(0.25));

    expect(getLayerProps('current-leg')).toMatchObject({
      filter: ['==', ['get', 'legIndex'], 1],
      style: { lineTrimOffset: [0.25, 1], lineWidth: ROUTE_WIDTH / 2 },
    });
  });

  test('keeps the leg just travelled whole on arrival', () => {
    renderMap();

    expect(getLayerProps('current-leg')).toMatchObject({
      filter: ['==', ['get', 'legIndex'], 1],
      style: { lineTrimOffset: [1, 1] },
    });
  });

  test('moves the vehicle without a render and without sending the markers again', () => {
    const { map, onRender } = renderMap();
    map.showFrame(createFlightFrame(0.25));
    const markerUpdateCount = listShapes('markers').length;
    onRender.mockClear();

    act(() => map.showFrame(createFlightFrame(0.5)));

    expect(listShapes('vehicle').at(-1)!.features[0]).toMatchObject({
      geometry: { coordinates: [-166, -17] },
      properties: { spriteId: 'vehicle:plane', rotationDegrees: 120, scale: 0.5 },
    });
    expect(listShapes('markers')).toHaveLength(markerUpdateCount);
    expect(onRender).not.toHaveBeenCalled();
  });

  test('reports a tap with a wrapped longitude', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    getMapProps().onPress({ geometry: { type: 'Point', coordinates: [188, -14] } });

    expect(onPress).toHaveBeenCalledWith({ lon: -172, lat: -14 });
  });

  test('zooms from the camera that the user moved to', async () => {
    NativeModules.RNMBXMapViewModule.getCenter.mockResolvedValue({ center: [10, 50] });
    NativeModules.RNMBXMapViewModule.getZoom.mockResolvedValue({ zoom: 7 });
    const { map } = renderMap();
    loadStyle();

    await act(async () => map.zoomBy(1, { x: 200, y: 150 }));

    const { centerCoordinate, zoom } = getCameraCalls().at(-1)[1];
    const [lon, lat] = JSON.parse(centerCoordinate).geometry.coordinates;
    expect([lon, lat, zoom]).toEqual([expect.closeTo(10), expect.closeTo(50), 8]);
  });
});

describe('the fallback', () => {
  test('takes over at the current frame when the style does not load in time', () => {
    const { map, fallback } = renderMap();
    const frame = createFlightFrame(0.5);
    map.showFrame(frame);

    act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(fallback.frames.at(-1)).toBe(frame);
  });

  test('takes over at once when iOS reports an error before the style has loaded', () => {
    const { fallback } = renderMap();

    act(() => getMapProps().onMapLoadingError());

    expect(fallback.contents).toEqual([CONTENT]);
  });

  test('stays unused once the style has loaded, also when a tile fails', () => {
    const { fallback } = renderMap();
    loadStyle();

    act(() => getMapProps().onMapLoadingError?.());
    act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

    expect(fallback.renders).toEqual([]);
  });
});
