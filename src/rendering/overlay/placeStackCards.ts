import type { SkImage } from '@shopify/react-native-skia';

import { interpolateNumber } from '@/flyover/interpolation';
import type { DwellSegment, Rectangle } from '@/flyover/types';

import { measureImage } from '../drawImageToFill';
import { getCentre, placeAround } from '../rectangles';
import { fitCard, type Card } from './createCardPainter';
import { getFade, getSettle } from './easing';

const TILTS_DEGREES = [-2, 2.2, -0.8, 1.2];
const LANDING_EXTRA_TILT_DEGREES = 2;
const LANDING_SCALE = 1.04;
const MAX_DROP_DISTANCE = 30;
const MAX_LANDING_SECONDS = 0.5;
const MAX_EXIT_SECONDS = 0.22;
const EXIT_SCALE = 0.9;
const PUSH_IN_PER_SECOND = 0.05;

/** A card shrinks to this scale once the next one covers it, so that only its corners show. */
const COVERED_SCALE = 0.96;

function getPhotoSeconds(dwell: DwellSegment): number {
  return (dwell.endSeconds - dwell.startSeconds) / Math.max(1, dwell.assetUris.length);
}

/** The number of cards that have begun to land. */
export function countLandedCards(dwell: DwellSegment, timeSeconds: number): number {
  return Math.floor((timeSeconds - dwell.startSeconds) / getPhotoSeconds(dwell)) + 1;
}

/**
 * The stack at `timeSeconds`, from bottom to top, with one entry of `images` per landed card.
 * It stays inside `area`, and is gone when the dwell ends and the marker starts to move.
 */
export function placeStackCards(
  dwell: DwellSegment,
  images: (SkImage | null)[],
  area: Rectangle,
  timeSeconds: number,
): Card[] {
  const photoSeconds = getPhotoSeconds(dwell);
  const landingSeconds = Math.min(MAX_LANDING_SECONDS, photoSeconds / 2);
  const exitSeconds = Math.min(MAX_EXIT_SECONDS, photoSeconds / 5);
  const exit = getFade(timeSeconds, dwell.endSeconds - exitSeconds, exitSeconds);
  const areaCentre = getCentre(area);
  const restingArea = { width: area.width / LANDING_SCALE, height: area.height / LANDING_SCALE };

  return images.flatMap((image, cardIndex) => {
    if (!image) return [];
    const startSeconds = dwell.startSeconds + cardIndex * photoSeconds;
    const landing = getSettle(timeSeconds, startSeconds, landingSeconds);
    const appearance = getFade(timeSeconds, startSeconds, landingSeconds * 0.45);
    const covering = getFade(timeSeconds, startSeconds + photoSeconds, landingSeconds);
    const tiltDegrees = TILTS_DEGREES[(dwell.stopIndex + cardIndex) % TILTS_DEGREES.length]!;
    const landingTiltDegrees = tiltDegrees + Math.sign(tiltDegrees) * LANDING_EXTRA_TILT_DEGREES;
    const photo = measureImage(image);
    const { width, height } = fitCard(photo, restingArea, landingTiltDegrees);
    const scale =
      interpolateNumber(LANDING_SCALE, 1, landing) *
      interpolateNumber(1, COVERED_SCALE, covering) *
      interpolateNumber(1, EXIT_SCALE, exit);
    const dropDistance = Math.min(MAX_DROP_DISTANCE, (restingArea.height - height) / 3);
    const centre = { ...areaCentre, y: areaCentre.y - dropDistance * (1 - landing) };
    const shownSeconds = Math.min(timeSeconds - startSeconds, 2 * photoSeconds);
    return {
      photo,
      bounds: placeAround(centre, { width: width * scale, height: height * scale }),
      // A covered card turns back to its landing tilt, which fans the stack out.
      tiltDegrees: interpolateNumber(landingTiltDegrees, tiltDegrees, landing - covering),
      zoom: 1 + PUSH_IN_PER_SECOND * shownSeconds,
      opacity: appearance * (1 - exit),
      hidesLowerCards: appearance === 1,
    };
  });
}
