import { projectToWorld } from '@/flyover/mercator';
import type { RouteLayout } from '@/flyover/types';
import { groupPhotosByStop } from '@/journey/photoSelectors';
import { mapColors } from '@/styles/colors';
import type { Journey, MapAppearance } from '@/types';

import { computeMinZooms } from './map/markerOverlap';
import { createMarkerSprite, getMarkerSpriteId, getStopIconName } from './map/markerSprites';
import { createRouteSprites } from './map/routeSprites';
import type { DrawingTools, MapContent, PhotoImageLookup } from './types';

interface MapContentOptions extends DrawingTools {
  journey: Journey;
  route: RouteLayout;
  appearance: MapAppearance;
  /** Read only during the call, for the photos that `listMarkerAssetUris` names. */
  getPhotoImage: PhotoImageLookup;
}

function listStopMarkers(journey: Journey, appearance: MapAppearance) {
  const photosByStopId = groupPhotosByStop(journey);
  return journey.stops.map((stop) => {
    const choice = stop.markerOverride ?? appearance;
    const firstPhoto = photosByStopId.get(stop.id)?.find((photo) => !photo.isMissing);
    return { choice, assetUri: choice.markerStyle === 'images' ? firstPhoto?.assetUri : undefined };
  });
}

export function listMarkerAssetUris(journey: Journey, appearance: MapAppearance): string[] {
  return listStopMarkers(journey, appearance).flatMap(({ assetUri }) => assetUri ?? []);
}

export function buildMapContent(options: MapContentOptions): MapContent {
  const { journey, route, appearance, getPhotoImage } = options;
  const vehicles = new Set(journey.legs.map((leg) => leg.vehicle));
  const sprites = createRouteSprites(options, vehicles, mapColors[appearance.mapTheme].route);

  const spriteIds = listStopMarkers(journey, appearance).map(({ choice, assetUri }, stopIndex) => {
    const subject = {
      choice,
      stopNumber: stopIndex + 1,
      iconName: getStopIconName(journey, stopIndex),
      photo: assetUri === undefined ? null : getPhotoImage(assetUri),
    };
    const spriteId = getMarkerSpriteId(subject);
    if (!sprites.has(spriteId)) sprites.set(spriteId, createMarkerSprite(options, subject));
    return spriteId;
  });
  const minZooms = computeMinZooms(
    route.stopPositions.map(([lon, lat]) => projectToWorld(lon, lat)),
  );

  return {
    theme: appearance.mapTheme,
    sprites,
    routes: {
      type: 'FeatureCollection',
      features: route.legPositions.map((coordinates, legIndex) => ({
        type: 'Feature',
        properties: { legIndex },
        geometry: { type: 'LineString', coordinates },
      })),
    },
    markers: {
      type: 'FeatureCollection',
      features: spriteIds.map((spriteId, stopIndex) => ({
        type: 'Feature',
        properties: { stopIndex, spriteId, minZoom: minZooms[stopIndex]! },
        geometry: { type: 'Point', coordinates: route.stopPositions[stopIndex]! },
      })),
    },
  };
}

export function disposeMapContent(content: MapContent): void {
  for (const sprite of content.sprites.values()) sprite.dispose();
}
