import { LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo, useCallback, useRef, useState } from 'react';

import type { MapFrame } from '@/flyover/types';
import type { MapContent } from '@/rendering/types';
import type { MapTheme } from '@/types';

import { useFrameValue, type FrameStore } from './frameStore';
import {
  getRouteLayerProps,
  ROUTE_LAYER_IDS,
  type RouteLayerId,
  type RouteLayerProps,
} from './routeLayerProps';

const SOURCE_ID = 'routes';

interface LayerOptions {
  frameStore: FrameStore;
  theme: MapTheme;
  scale: number;
}

/**
 * Mapbox repeats the world, but drops geometry more than one world away. Each leg therefore moves
 * by whole worlds to start within −180..180, and stays continuous across the antimeridian.
 */
function shiftLegsToFirstWorld(routes: MapContent['routes']): MapContent['routes'] {
  const features = routes.features.map((leg) => {
    const positions = leg.geometry.coordinates;
    const offset = 360 * Math.round(positions[0]![0]! / 360);
    if (offset === 0) return leg;
    const coordinates = positions.map(([lon, lat]) => [lon! - offset, lat!]);
    return { ...leg, geometry: { ...leg.geometry, coordinates } };
  });
  return { ...routes, features };
}

function RouteLayer({ id, frameStore, theme, scale }: LayerOptions & { id: RouteLayerId }) {
  const layerRef = useRef<LineLayer>(null);
  const getProps = useCallback(
    (frame: MapFrame) => getRouteLayerProps(id, frame, theme, scale),
    [id, theme, scale],
  );
  const sendProps = useCallback(
    (props: RouteLayerProps) => layerRef.current?.setNativeProps({ ...props }),
    [],
  );
  const [initialProps] = useState(() => getProps(frameStore.getState().frame));
  useFrameValue(frameStore, getProps, sendProps);

  return <LineLayer ref={layerRef} id={id} sourceID={SOURCE_ID} {...initialProps} />;
}

/** Memoized, because `ShapeSource` serializes every leg at each render. */
export const RouteLayers = memo(function RouteLayers({
  routes,
  ...options
}: LayerOptions & Pick<MapContent, 'routes'>) {
  return (
    // `lineTrimOffset` needs `lineMetrics`.
    <ShapeSource id={SOURCE_ID} shape={shiftLegsToFirstWorld(routes)} lineMetrics>
      {ROUTE_LAYER_IDS.map((id) => (
        <RouteLayer key={id} id={id} {...options} />
      ))}
    </ShapeSource>
  );
});
