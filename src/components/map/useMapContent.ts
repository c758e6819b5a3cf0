import { useEffect, useMemo, useState } from 'react';

import { buildRouteLayout } from '@/flyover/routeLayout';
import type { RouteLayout } from '@/flyover/types';
import {
  buildMapContent,
  createSpriteCache,
  listMarkerAssetUris,
} from '@/rendering/buildMapContent';
import type { MapContent, VideoFonts } from '@/rendering/types';
import { useApp } from '@/stores/AppContext';
import type { Journey, MapAppearance } from '@/types';

import { isSameJourneyOnMap } from './isSameJourneyOnMap';
import { useMarkerPhotos } from './useMarkerPhotos';
import { useStableValue } from './useStableValue';

/** Builds what a map shows. `content` is null without fonts. */
export function useMapContent(
  latestJourney: Journey,
  { markerStyle, emoji, mapTheme }: MapAppearance,
  fonts: VideoFonts | null,
): { route: RouteLayout; content: MapContent | null } {
  const { skia } = useApp().services.graphics;
  const journey = useStableValue(latestJourney, isSameJourneyOnMap);
  const appearance = useMemo(
    () => ({ markerStyle, emoji, mapTheme }),
    [markerStyle, emoji, mapTheme],
  );
  const route = useMemo(() => buildRouteLayout(journey), [journey]);
  const assetUris = useMemo(() => listMarkerAssetUris(journey, appearance), [journey, appearance]);
  const { getPhotoImage } = useMarkerPhotos(assetUris);

  const [spriteCache] = useState(createSpriteCache);
  useEffect(() => spriteCache.dispose, [spriteCache]);

  const content = useMemo(
    () =>
      fonts &&
      buildMapContent({ skia, fonts, journey, route, appearance, getPhotoImage, spriteCache }),
    [skia, fonts, journey, route, appearance, getPhotoImage, spriteCache],
  );

  return { route, content };
}
