import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';

import { getPolyline } from '@/flyover/polyline';
import type { MapFrame, Point } from '@/flyover/types';
import { mapColors } from '@/styles/colors';
import type { Position } from '@/types';

import { createResourceCache } from '../createResourceCache';
import type { ResourceScope } from '../createResourceScope';
import {
  DOTTED_LINE_OPACITY,
  DOTTED_LINE_WIDTH,
  ROUTE_CASING_WIDTH,
  ROUTE_OUTLINE_OPACITY,
  ROUTE_OUTLINE_WIDTH,
  ROUTE_WIDTH,
} from '../mapStyle';
import { createStrokePaint } from '../paints';
import { POINT_MODE_POINTS } from '../skiaEnums';
import type { MapContent, SkiaApi } from '../types';
import { getTraceLength, placeDots, traceLeg, type LegTrace } from './legProgress';
import { drawInRegion, type MapRegion } from './mapRegion';
import { buildPath, tracePolyline } from './tracePolyline';

export function createRouteLayer(skia: SkiaApi, scope: ResourceScope, content: MapContent) {
  const { route, routeCasing } = mapColors[content.theme];
  const legs = content.routes.features.map(({ geometry }) => geometry.coordinates as Position[]);
  const casingPaint = scope.add(createStrokePaint(skia, routeCasing, ROUTE_CASING_WIDTH));
  const linePaint = scope.add(createStrokePaint(skia, route, ROUTE_WIDTH));
  const faintPaint = scope.add(createStrokePaint(skia, route, ROUTE_OUTLINE_WIDTH));
  const routePaths = scope.add(createResourceCache<SkPath>(4));
  const legPaths = scope.add(createResourceCache<{ path: SkPath; trace: LegTrace }>(2));

  /** One path for the first `legCount` legs. */
  function getRoutePath(region: MapRegion, legCount: number) {
    return routePaths.getValue(`${region.key}/${legCount}`, (pathScope) => {
      const traces = legs.slice(0, legCount).map((leg) => tracePolyline(getPolyline(leg), region));
      return pathScope.add(buildPath(skia, traces));
    });
  }

  function getLegPath(region: MapRegion, legIndex: number) {
    return legPaths.getValue(`${region.key}/${legIndex}`, (pathScope) => {
      const trace = traceLeg(getPolyline(legs[legIndex]!), region);
      return { trace, path: pathScope.add(buildPath(skia, [trace.points])) };
    });
  }

  function drawOutline(canvas: SkCanvas, region: MapRegion, opacity: number) {
    faintPaint.setAlphaf(opacity * ROUTE_OUTLINE_OPACITY);
    faintPaint.setStrokeWidth(ROUTE_OUTLINE_WIDTH / region.scale);
    canvas.drawPath(getRoutePath(region, legs.length), faintPaint);
  }

  function drawRemainingLeg(canvas: SkCanvas, region: MapRegion, frame: MapFrame) {
    const polyline = getPolyline(legs[frame.legIndex]!);
    const startOffset = frame.legProgress * polyline.length;
    const { majorDots, minorDots, minorScale } = placeDots(polyline, startOffset, region);
    const drawDots = (dots: Point[], scale: number) => {
      // Native Skia throws for an empty array, and a width of 0 means a hairline.
      if (dots.length === 0 || scale === 0) return;
      faintPaint.setStrokeWidth((DOTTED_LINE_WIDTH * scale) / region.scale);
      canvas.drawPoints(POINT_MODE_POINTS, dots, faintPaint);
    };
    faintPaint.setAlphaf(DOTTED_LINE_OPACITY * Math.min(1, frame.vehicle?.scale ?? 0));
    drawDots(majorDots, 1);
    drawDots(minorDots, minorScale);
  }

  /** One dash reveals the current leg, so that its path is not rebuilt as the vehicle moves. */
  function drawTravelledLeg(canvas: SkCanvas, region: MapRegion, frame: MapFrame, paint: SkPaint) {
    const { path, trace } = getLegPath(region, frame.legIndex);
    const offset = frame.legProgress * getPolyline(legs[frame.legIndex]!).length;
    const travelledLength = getTraceLength(trace, offset);
    if (travelledLength === 0) return;
    const gapLength = trace.lengths[trace.lengths.length - 1]! + 1;
    const dash = skia.PathEffect.MakeDash([travelledLength, gapLength], 0);
    paint.setPathEffect(dash);
    canvas.drawPath(path, paint);
    paint.setPathEffect(null);
    dash.dispose();
  }

  return function drawRoute(canvas: SkCanvas, region: MapRegion, frame: MapFrame) {
    const hasCurrentLeg = frame.legIndex < legs.length;
    drawInRegion(canvas, region, () => {
      if (frame.routeOutlineOpacity > 0) drawOutline(canvas, region, frame.routeOutlineOpacity);
      if (hasCurrentLeg && frame.vehicle) drawRemainingLeg(canvas, region, frame);
      casingPaint.setStrokeWidth(ROUTE_CASING_WIDTH / region.scale);
      linePaint.setStrokeWidth(ROUTE_WIDTH / region.scale);
      for (const paint of [casingPaint, linePaint]) {
        if (frame.legIndex > 0) canvas.drawPath(getRoutePath(region, frame.legIndex), paint);
        if (hasCurrentLeg && frame.legProgress > 0) drawTravelledLeg(canvas, region, frame, paint);
      }
    });
  };
}
