import type { SkImage } from '@shopify/react-native-skia';

import { projectToWorld } from '@/flyover/mercator';
import type { RouteLayout } from '@/flyover/types';
import { groupPhotosByStop } from '@/journey/photoSelectors';
import { mapColors } from '@/styles/colors';
import type { Journey, MapAppearance } from '@/types';

import { createResourceCache, type ResourceCache } from './createResourceCache';
import { computeMinZooms } from './map/markerOverlap';
import { createMarkerSprite, getMarkerSpriteId, getStopIconName } from './map/markerSprites';
import { listRouteSprites } from './map/routeSprites';
import type { DrawingTools, MapContent, PhotoImageLookup } from './types';

/** Holds all the sprites of two journeys: the one on screen and the one that replaces it. */
const SPRITE_CACHE_CAPACITY = 256;

/** A map keeps one cache, so that an edit or a new road draws only the sprites that changed. */
export function createSpriteCache(): ResourceCache<SkImage> {
  return createResourceCache(SPRITE_CACHE_CAPACITY);
}

interface MapContentOptions extends DrawingTools {
  journey: Journey;
  route: RouteLayout;
  appearance: MapAppearance;
  /** Read only during the call, for the photos that `listMarkerAssetUris` names. */
  getPhotoImage: PhotoImageLookup;
  /** Owns the content's sprites. */
  spriteCache: ResourceCache<SkImage>;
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
  const { journey, route, appearance, getPhotoImage, spriteCache } = options;
  const theme = appearance.mapTheme;
  const vehicles = new Set(journey.legs.map((leg) => leg.vehicle));
  const spriteFactories = listRouteSprites(options, vehicles, mapColors[theme].route);

  const spriteIds = listStopMarkers(journey, appearance).map(({ choice, assetUri }, stopIndex) => {
    const image = assetUri && getPhotoImage(assetUri);
    const subject = {
      choice,
      stopNumber: stopIndex + 1,
      iconName: getStopIconName(journey, stopIndex),
      photo: image ? { assetUri, image } : null,
    };
    const spriteId = getMarkerSpriteId(subject);
    spriteFactories.set(spriteId, () => createMarkerSprite(options, subject));
    return spriteId;
  });
  const sprites = new Map(
    [...spriteFactories].map(([spriteId, createSprite]) => [
      spriteId,
      spriteCache.getValue(`${theme}/${spriteId}`, (scope) => scope.add(createSprite())),
    ]),
  );
  const minZooms = computeMinZooms(
    route.stopPositions.map(([lon, lat]) => projectToWorld(lon, lat)),
  );

  return {
    theme,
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
