import { buildSchedule } from '@/flyover/buildSchedule';
import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import { getFrameState } from '@/flyover/getFrameState';
import { interpolateNumber } from '@/flyover/interpolation';
import { projectToScreen } from '@/flyover/mercator';
import type { Size } from '@/flyover/types';
import { createFormatter } from '@/formatting/createFormatter';
import type { Orientation, ProjectDocument } from '@/types';

import { buildDocument, LISBON, MADRID, PORTO } from '../../test/builders';
import { createNodeGraphics } from '../../test/graphics/createNodeGraphics';
import { readPixels, type Rgba } from '../../test/graphics/readPixels';
import { createSolidImage } from '../../test/graphics/solidImages';
import { createOverlayRenderer } from './createOverlayRenderer';
import { MARKER_DIAMETERS } from './mapStyle';
import { listFramePhotos } from './photoUsage';
import { getDistanceOutside, placeAround } from './rectangles';
import type { DrawingTools } from './types';

const LONG_TEXT =
  'The Royal Borough of Kensington and Chelsea Visitor Centre and Botanical Gardens';
const LONG_TEXT_TRIP = buildDocument(
  [
    { ...LISBON, placeName: LONG_TEXT, caption: '清水寺から見た夕焼け'.repeat(8), photoCount: 2 },
    { ...PORTO, placeName: 'W'.repeat(80), caption: '🌋'.repeat(80), photoCount: 0 },
    { ...MADRID, placeName: 'مدريد', caption: 'رحلة رائعة '.repeat(7) },
  ],
  { title: LONG_TEXT },
);
const PHOTO_SIZES = {
  landscape: { width: 300, height: 200 },
  portrait: { width: 180, height: 320 },
  panorama: { width: 500, height: 100 },
};

let tools: DrawingTools;

beforeAll(async () => {
  const { skia, loadFonts } = await createNodeGraphics();
  tools = { skia, fonts: await loadFonts() };
});

/** Every photo is a red image of `photoSize`. */
function createOverlay(
  document: ProjectDocument,
  orientation: Orientation,
  photoSize: Size = PHOTO_SIZES.portrait,
) {
  const plan = buildSchedule(document.journey, orientation);
  const formatter = createFormatter({ languageTag: 'en-GB', distanceUnit: 'km' });
  const renderer = createOverlayRenderer({ ...tools, document, plan, formatter, credit: '© Map' });
  const photo = createSolidImage(tools.skia, 'red', photoSize);

  function drawOverlay(timeSeconds: number) {
    const state = getFrameState(plan, timeSeconds);
    const requestedUris: string[] = [];
    const pixels = readPixels(tools.skia, FRAME_LAYOUTS[orientation].size, (canvas) =>
      renderer.drawOverlay(canvas, state, (assetUri) => {
        requestedUris.push(assetUri);
        return photo;
      }),
    );
    return { ...pixels, state, requestedUris };
  }

  function getTime(segmentIndex: number, fraction: number) {
    const { startSeconds, endSeconds } = plan.segments[segmentIndex]!;
    return interpolateNumber(startSeconds, endSeconds, fraction);
  }

  const listTimes = (fractions: number[]) =>
    plan.segments.flatMap((_, index) => fractions.map((fraction) => getTime(index, fraction)));

  return { plan, drawOverlay, getTime, listTimes };
}

const isRed = ({ red, green }: Rgba) => red > 240 && green < 20;
/** Text or a photo, as opposed to a white panel, the backdrop or a shadow. */
const isContent = ({ green, alpha }: Rgba) => alpha > 200 && green < 150;

/** Counts the pixels whose opacity or visible colour differs by more than a quarter. */
function countChangedPixels(before: Uint8Array, after: Uint8Array): number {
  const differs = (offset: number) => (before[offset]! - after[offset]!) ** 2 > 64 ** 2;
  let changedCount = 0;
  for (let offset = 0; offset < before.length; offset += 4) {
    if (differs(offset + 3) || (before[offset + 3]! > 64 && differs(offset + 1))) changedCount++;
  }
  return changedCount;
}

describe.each(['vertical', 'horizontal'] as const)('%s overlay', (orientation) => {
  const { safeArea, size } = FRAME_LAYOUTS[orientation];

  test.each(Object.entries(PHOTO_SIZES))(
    'keeps text and %s photos inside the safe area',
    (_name, photoSize) => {
      const { drawOverlay, listTimes } = createOverlay(LONG_TEXT_TRIP, orientation, photoSize);

      for (const timeSeconds of listTimes([0.6])) {
        const { x, y, width, height } = drawOverlay(timeSeconds).findBounds(isContent)!;

        expect(getDistanceOutside(safeArea, { x, y })).toBe(0);
        expect(getDistanceOutside(safeArea, { x: x + width, y: y + height })).toBe(0);
      }
    },
  );

  test('never covers the marker of the stop', () => {
    const { plan, drawOverlay, getTime } = createOverlay(LONG_TEXT_TRIP, orientation);
    // The largest marker, at the peak of its overshoot.
    const markerSize = {
      width: 1.2 * MARKER_DIAMETERS.images,
      height: 1.2 * MARKER_DIAMETERS.images,
    };

    for (const stop of LONG_TEXT_TRIP.journey.stops) {
      for (const fraction of [0.05, 0.3, 0.6, 0.8, 0.97]) {
        const { state, findBounds } = drawOverlay(getTime(1 + 2 * stop.index, fraction));
        const marker = projectToScreen(stop, state.map.camera, size);
        const coveredBounds = findBounds(
          ({ alpha }) => alpha > 64,
          placeAround(marker, markerSize),
        );

        expect(plan.segments[state.segmentIndex]!.kind).toBe('dwell');
        expect(coveredBounds).toBeNull();
      }
    }
  });

  test('shows the map credit in every segment', () => {
    const { drawOverlay, listTimes } = createOverlay(buildDocument(), orientation);
    const corner = {
      x: safeArea.x + safeArea.width - 50,
      y: safeArea.y + safeArea.height - 20,
      width: 50,
      height: 20,
    };

    for (const timeSeconds of listTimes([0, 0.5])) {
      const creditBounds = drawOverlay(timeSeconds).findBounds(isContent, corner);

      expect(creditBounds?.width).toBeGreaterThan(25);
    }
  });

  test('changes no pixel abruptly at a segment boundary', () => {
    const { plan, drawOverlay } = createOverlay(LONG_TEXT_TRIP, orientation);

    for (const { startSeconds } of plan.segments.slice(1)) {
      const before = drawOverlay(startSeconds - 0.001).bytes;
      const after = drawOverlay(startSeconds + 0.001).bytes;

      expect(countChangedPixels(before, after)).toBeLessThan(100);
    }
  });

  test('requests exactly the photos that listFramePhotos names', () => {
    const { plan, drawOverlay, listTimes } = createOverlay(LONG_TEXT_TRIP, orientation);

    for (const timeSeconds of listTimes([0.3, 0.7])) {
      const { state, requestedUris } = drawOverlay(timeSeconds);

      expect(requestedUris).toEqual(listFramePhotos(plan, state));
    }
  });
});

test.each(Object.entries(PHOTO_SIZES))('keeps the shape of a %s photo', (_name, photoSize) => {
  const { drawOverlay, getTime } = createOverlay(buildDocument(), 'vertical', photoSize);

  const { width, height } = drawOverlay(getTime(1, 0.6)).findBounds(isRed)!;

  // The bounding box includes the card's tilt of 2°.
  const tiltSine = Math.sin((2 * Math.PI) / 180);
  const expectedRatio =
    (photoSize.width + photoSize.height * tiltSine) /
    (photoSize.height + photoSize.width * tiltSine);
  expect(width / height / expectedRatio).toBeCloseTo(1, 1);
});

test('shows the title and photos in the first frame', () => {
  const { findBounds } = createOverlay(buildDocument(), 'vertical').drawOverlay(0);

  const title = findBounds(({ red, blue, alpha }) => alpha === 255 && red < 10 && blue < 40);

  expect(title!.width).toBeGreaterThan(200);
  expect(findBounds(isRed)).not.toBeNull();
});

test('shows a card at a stop without photos', () => {
  const document = buildDocument([{ ...LISBON, photoCount: 0 }, PORTO]);
  const { drawOverlay, getTime } = createOverlay(document, 'vertical');

  const card = drawOverlay(getTime(1, 0.6)).findBounds(isContent, {
    x: 0,
    y: 250,
    width: 540,
    height: 450,
  });

  expect(card!.width).toBeGreaterThan(400);
});

test('keeps the caption on screen during the next leg', () => {
  const document = buildDocument([{ ...LISBON, caption: '🟥' }, PORTO]);
  const { drawOverlay, getTime } = createOverlay(document, 'vertical');

  const { findBounds } = drawOverlay(getTime(2, 0.5));

  expect(findBounds(({ red, green }) => red > 200 && green < 100)).not.toBeNull();
});
