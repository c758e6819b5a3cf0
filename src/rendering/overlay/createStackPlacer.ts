import type { SkImage } from '@shopify/react-native-skia';

import type { DwellSegment, Rectangle } from '@/flyover/types';

import { createResourceCache } from '../createResourceCache';
import type { ResourceScope } from '../createResourceScope';
import type { PhotoImageLookup } from '../types';
import type { Card } from './createCardPainter';
import { countLandedCards, placeStackCards } from './placeStackCards';
import { renderPostcard } from './renderPostcard';
import type { OverlayContext } from './types';

const BANNER_GAP = 6;

/** Returns a function that places the stack of cards at a stop. */
export function createStackPlacer(context: OverlayContext, scope: ResourceScope) {
  const { photoArea, bannerArea } = context.layout;
  const postcards = scope.add(createResourceCache<SkImage>(1));

  function getFreeArea(bannerBounds: Rectangle): Rectangle {
    const isBesideBanner = photoArea.x >= bannerArea.x + bannerArea.width;
    if (isBesideBanner) return photoArea;
    const y = bannerBounds.y + bannerBounds.height + BANNER_GAP;
    return { ...photoArea, y, height: photoArea.y + photoArea.height - y };
  }

  function getPostcard(stopIndex: number) {
    return postcards.getValue(stopIndex, (postcardScope) =>
      postcardScope.add(renderPostcard(context, stopIndex)),
    );
  }

  return function placeCards(
    dwell: DwellSegment,
    bannerBounds: Rectangle,
    timeSeconds: number,
    getPhotoImage: PhotoImageLookup,
  ): Card[] {
    const landedUris = dwell.assetUris.slice(0, countLandedCards(dwell, timeSeconds));
    const images =
      dwell.assetUris.length > 0
        ? landedUris.map((assetUri) => getPhotoImage(assetUri))
        : [getPostcard(dwell.stopIndex)];
    return placeStackCards(dwell, images, getFreeArea(bannerBounds), timeSeconds);
  };
}
