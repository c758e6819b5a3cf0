import { clampNumber, easeInOut, getFraction, interpolateNumber } from '@/flyover/interpolation';
import { projectToWorld } from '@/flyover/mercator';
import type { MapFrame, Point } from '@/flyover/types';
import type { Coordinates } from '@/types';

import {
  DESTINATION_SPRITE_ID,
  DOT_SPRITE_ID,
  getVehicleSprite,
  POINTER_SPRITE_ID,
} from '../mapStyle';
import type { MapContent, MarkerProperties } from '../types';
import { getSeparationZoom } from './markerOverlap';

export interface SpritePlacement extends Coordinates {
  spriteId: string;
  scale: number;
  /** Clockwise. */
  rotationDegrees: number;
}

/** A marker shrinks into its dot over this many zoom levels below its `minZoom`. */
const SHRINK_ZOOM_RANGE = 0.2;

function getScaleAtZoom(zoom: number, minZoom: number): number {
  return easeInOut(getFraction(zoom, minZoom - SHRINK_ZOOM_RANGE, minZoom));
}

function placeSprite({ lon, lat }: Coordinates, spriteId: string, scale = 1, rotationDegrees = 0) {
  return { lon, lat, spriteId, scale, rotationDegrees };
}

type Marker = MarkerProperties & Coordinates & { point: Point };

/** Every frame reads every marker, so they are projected once. */
const markersByContent = new WeakMap<MapContent, Marker[]>();

function getMarkers(content: MapContent): Marker[] {
  const markers =
    markersByContent.get(content) ??
    content.markers.features.map(({ properties, geometry }) => {
      const [lon, lat] = geometry.coordinates as [number, number];
      return { ...properties, lon, lat, point: projectToWorld(lon, lat) };
    });
  markersByContent.set(content, markers);
  return markers;
}

/** The sprites of a frame, from bottom to top. */
export function listSpritePlacements(content: MapContent, frame: MapFrame): SpritePlacement[] {
  const { camera, reachedStopCount, latestMarkerScale, vehicle } = frame;
  const markers = getMarkers(content);
  const latestIndex = reachedStopCount - 1;
  const arrivalFraction = clampNumber(latestMarkerScale, 0, 1);

  /** The stop at `focusIndex` is whole, and the markers that it would cover become dots. */
  function getMarkerScale(stopIndex: number, focusIndex: number) {
    const marker = markers[stopIndex]!;
    const focus = markers[focusIndex];
    if (!focus || stopIndex === focusIndex) return 1;
    const minZoom = Math.max(marker.minZoom, getSeparationZoom(marker.point, focus.point));
    return getScaleAtZoom(camera.zoom, minZoom);
  }

  const dots: SpritePlacement[] = [];
  const discs: SpritePlacement[] = [];
  markers.slice(0, Math.max(0, latestIndex)).forEach((marker, stopIndex) => {
    const scale = interpolateNumber(
      getMarkerScale(stopIndex, latestIndex - 1),
      getMarkerScale(stopIndex, latestIndex),
      arrivalFraction,
    );
    if (scale < 1) dots.push(placeSprite(marker, DOT_SPRITE_ID));
    discs.push(placeSprite(marker, marker.spriteId, scale));
  });

  const destination = markers[reachedStopCount];
  if (destination && vehicle) {
    // The ring grows with the vehicle at departure, and stays until the marker covers it.
    const ringScale = frame.legProgress < 0.5 ? vehicle.scale : 1;
    discs.push(placeSprite(destination, DESTINATION_SPRITE_ID, ringScale * arrivalFraction));
  }
  const latest = markers[latestIndex];
  if (latest) {
    if (arrivalFraction < 1) discs.push(placeSprite(latest, DESTINATION_SPRITE_ID));
    discs.push(placeSprite(latest, latest.spriteId, latestMarkerScale));
  }
  if (vehicle) {
    const { spriteId, rotationDegrees } = getVehicleSprite(vehicle);
    discs.push(
      placeSprite(vehicle, POINTER_SPRITE_ID, vehicle.scale, vehicle.headingDegrees),
      placeSprite(vehicle, spriteId, vehicle.scale, rotationDegrees),
    );
  }
  return [...dots, ...discs].filter(
    ({ spriteId, scale }) => scale > 0 && content.sprites.has(spriteId),
  );
}
