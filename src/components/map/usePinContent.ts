import type { SkImage } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import type { MapContent, SkiaApi } from '@/rendering/types';
import { useApp } from '@/stores/AppContext';
import type { Coordinates, MapTheme } from '@/types';

import { createPinSprite } from './createPinSprite';

const PIN_SPRITE_ID = 'pin';

/** At most one small image per theme, kept for the life of the app. */
const spritesByTheme: Partial<Record<MapTheme, ReadonlyMap<string, SkImage>>> = {};

function getPinSprites(skia: SkiaApi, theme: MapTheme) {
  return (spritesByTheme[theme] ??= new Map([[PIN_SPRITE_ID, createPinSprite(skia, theme)]]));
}

function buildPinContent(skia: SkiaApi, theme: MapTheme, positions: number[][]): MapContent {
  return {
    theme,
    sprites: getPinSprites(skia, theme),
    routes: { type: 'FeatureCollection', features: [] },
    markers: {
      type: 'FeatureCollection',
      features: positions.map((coordinates) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates },
        properties: { stopIndex: 0, spriteId: PIN_SPRITE_ID, minZoom: 0 },
      })),
    },
  };
}

/** Map content whose only marker is the pin. */
export function usePinContent(pin: Coordinates | null, theme: MapTheme): MapContent {
  const { skia } = useApp().services.graphics;
  const lon = pin?.lon;
  const lat = pin?.lat;
  return useMemo(
    () => buildPinContent(skia, theme, lon === undefined || lat === undefined ? [] : [[lon, lat]]),
    [skia, theme, lon, lat],
  );
}
