import type { SkCanvas } from '@shopify/react-native-skia';

import type { Rectangle, Size } from '@/flyover/types';
import { RADIANS_PER_DEGREE } from '@/journey/geometry/sphere';
import { colors } from '@/styles/colors';

import type { ResourceScope } from '../createResourceScope';
import { drawImageToFill, type SizedImage } from '../drawImageToFill';
import { createStrokePaint } from '../paints';
import { expandRectangle, getCentre, roundCorners } from '../rectangles';
import { CLIP_DIFFERENCE, CLIP_INTERSECT } from '../skiaEnums';
import type { SkiaApi } from '../types';
import type { Painter } from './createPainter';

const CARD_BORDER_WIDTH = 6;
const CARD_RADIUS = 20;

export interface Card {
  photo: SizedImage;
  /** Before the tilt, the border included. */
  bounds: Rectangle;
  tiltDegrees: number;
  /** 1 shows the whole image. */
  zoom: number;
  opacity: number;
  /** Nothing under it is drawn, so the stack fades as one object. */
  hidesLowerCards: boolean;
}

/** The largest card with the image's shape that stays inside `area` when it is tilted. */
export function fitCard(imageSize: Size, area: Size, tiltDegrees: number): Size {
  const sine = Math.abs(Math.sin(tiltDegrees * RADIANS_PER_DEGREE));
  const borders = 2 * CARD_BORDER_WIDTH;
  const scale = Math.min(
    (area.width - borders) / (imageSize.width + imageSize.height * sine),
    (area.height - borders) / (imageSize.height + imageSize.width * sine),
  );
  return { width: imageSize.width * scale + borders, height: imageSize.height * scale + borders };
}

function getRadius({ bounds }: Card): number {
  return Math.min(CARD_RADIUS, Math.min(bounds.width, bounds.height) / 8 + CARD_BORDER_WIDTH);
}

function clipOutInterior(canvas: SkCanvas, card: Card) {
  // A corner's arc passes 1 − 1 / √2 of the radius inside both edges.
  const interior = expandRectangle(card.bounds, -getRadius(card) * 0.3 - 1);
  canvas.clipRect(interior, CLIP_DIFFERENCE, false);
}

function rotateAboutCard(canvas: SkCanvas, { bounds }: Card, degrees: number) {
  const { x, y } = getCentre(bounds);
  canvas.rotate(degrees, x, y);
}

/** Returns a function that draws cards from bottom to top. */
export function createCardPainter(skia: SkiaApi, scope: ResourceScope, painter: Painter) {
  const paint = scope.add(createStrokePaint(skia, colors.background, CARD_BORDER_WIDTH));

  function drawFace(canvas: SkCanvas, card: Card) {
    const { photo, bounds, zoom } = card;
    const radius = getRadius(card);
    const photoBounds = expandRectangle(bounds, -CARD_BORDER_WIDTH + 1);
    paint.setAlphaf(card.opacity);
    canvas.save();
    // The border covers this edge, so it needs no anti-aliasing, which is slow in a clip.
    canvas.clipRRect(
      roundCorners(photoBounds, radius - CARD_BORDER_WIDTH + 1),
      CLIP_INTERSECT,
      false,
    );
    drawImageToFill(canvas, photo, photoBounds, paint, zoom);
    canvas.restore();
    const borderBounds = expandRectangle(bounds, -CARD_BORDER_WIDTH / 2);
    canvas.drawRRect(roundCorners(borderBounds, radius - CARD_BORDER_WIDTH / 2), paint);
  }

  return function drawCards(canvas: SkCanvas, cards: Card[]) {
    const card = cards[cards.length - 1];
    if (!card) return;
    const lowerCards = cards.slice(0, -1);
    if (!card.hidesLowerCards) drawCards(canvas, lowerCards);

    const saveCount = canvas.save();
    rotateAboutCard(canvas, card, card.tiltDegrees);
    canvas.save();
    // An opaque card covers what is under it, which costs less than a clip.
    if (card.opacity < 1) clipOutInterior(canvas, card);
    if (card.hidesLowerCards && lowerCards.length > 0) {
      rotateAboutCard(canvas, card, -card.tiltDegrees);
      drawCards(canvas, lowerCards);
      rotateAboutCard(canvas, card, card.tiltDegrees);
    }
    painter.drawShadow(canvas, card.bounds, card.opacity);
    canvas.restore();
    drawFace(canvas, card);
    canvas.restoreToCount(saveCount);
  };
}
