import type { LineLayerStyle } from '@rnmapbox/maps';

import type { MapFrame } from '@/flyover/types';
import {
  DOTTED_LINE_OPACITY,
  DOTTED_LINE_SPACING,
  DOTTED_LINE_WIDTH,
  ROUTE_CASING_WIDTH,
  ROUTE_OUTLINE_OPACITY,
  ROUTE_OUTLINE_WIDTH,
  ROUTE_WIDTH,
} from '@/rendering/mapStyle';
import { mapColors } from '@/styles/colors';
import type { MapTheme } from '@/types';

/** From bottom to top. */
export const ROUTE_LAYER_IDS = [
  'route-outline',
  'remaining-leg',
  'finished-legs-casing',
  'current-leg-casing',
  'finished-legs',
  'current-leg',
] as const;

export type RouteLayerId = (typeof ROUTE_LAYER_IDS)[number];

export interface RouteLayerProps {
  filter: ['<' | '==' | '>=', ['get', 'legIndex'], number];
  /** Always complete, because iOS resets the properties that an update omits. */
  style: LineLayerStyle;
}

function filterLegs(operator: '<' | '==' | '>=', legIndex: number): RouteLayerProps['filter'] {
  return [operator, ['get', 'legIndex'], legIndex];
}

/**
 * Mapbox applies a filter a few frames later than a trim. At a stop the leg just travelled
 * therefore stays current, until the layer of finished legs has drawn it.
 */
function getCurrentLeg({ legIndex, legProgress }: MapFrame) {
  if (legProgress > 0) return { legIndex, legProgress };
  return { legIndex: legIndex - 1, legProgress: 1 };
}

/** The same lines as `drawMap` draws, as the props of one Mapbox line layer. */
export function getRouteLayerProps(
  layerId: RouteLayerId,
  frame: MapFrame,
  theme: MapTheme,
  scale: number,
): RouteLayerProps {
  const { route, routeCasing } = mapColors[theme];
  const createStyle = (lineColor: string, width: number, lineOpacity = 1): LineLayerStyle => ({
    lineColor,
    lineWidth: width * scale,
    lineOpacity,
    lineOpacityTransition: { duration: 0, delay: 0 },
    lineCap: 'round',
    lineJoin: 'round',
  });
  const solidStyle = layerId.endsWith('casing')
    ? createStyle(routeCasing, ROUTE_CASING_WIDTH)
    : createStyle(route, ROUTE_WIDTH);

  switch (layerId) {
    case 'route-outline': {
      const opacity = frame.routeOutlineOpacity * ROUTE_OUTLINE_OPACITY;
      return {
        filter: filterLegs('>=', 0),
        style: createStyle(route, ROUTE_OUTLINE_WIDTH, opacity),
      };
    }
    case 'remaining-leg': {
      // The solid line covers the dots of the travelled part. Dashes are measured in line widths.
      const opacity = DOTTED_LINE_OPACITY * Math.min(1, frame.vehicle?.scale ?? 0);
      const lineDasharray = [0, DOTTED_LINE_SPACING / DOTTED_LINE_WIDTH];
      const style = { ...createStyle(route, DOTTED_LINE_WIDTH, opacity), lineDasharray };
      return { filter: filterLegs('==', frame.legIndex), style };
    }
    case 'finished-legs-casing':
    case 'finished-legs':
      return { filter: filterLegs('<', frame.legIndex), style: solidStyle };
    case 'current-leg-casing':
    case 'current-leg': {
      const { legIndex, legProgress } = getCurrentLeg(frame);
      const style = { ...solidStyle, lineTrimOffset: [legProgress, 1] };
      return { filter: filterLegs('==', legIndex), style };
    }
  }
}
