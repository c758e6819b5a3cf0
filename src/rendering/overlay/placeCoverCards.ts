import type { SkImage } from '@shopify/react-native-skia';

import type { Rectangle } from '@/flyover/types';

import { measureImage } from '../drawImageToFill';
import { placeAround } from '../rectangles';
import { fitCard, type Card } from './createCardPainter';

const TILTS_DEGREES = [-5, 3, -3];
const OVERLAP = 14;
const MAX_ASPECT_RATIO = 1.6;

/** A row of overlapping cards, from the left edge of `area`. */
export function placeCoverCards(
  images: SkImage[],
  area: Rectangle,
  { opacity, zoom }: Pick<Card, 'opacity' | 'zoom'>,
): Card[] {
  const slot = { width: area.height * MAX_ASPECT_RATIO, height: area.height };
  const cards = images.map((image, cardIndex) => {
    const photo = measureImage(image);
    const tiltDegrees = TILTS_DEGREES[cardIndex % TILTS_DEGREES.length]!;
    return { photo, tiltDegrees, size: fitCard(photo, slot, tiltDegrees) };
  });
  const totalWidth = cards.reduce((sum, { size }) => sum + size.width, 0);
  const scale = Math.min(1, (area.width + OVERLAP * (cards.length - 1)) / totalWidth);
  const rowHeight = scale * Math.max(...cards.map(({ size }) => size.height));

  let left = area.x;
  return cards.map(({ size, ...card }) => {
    const width = size.width * scale;
    const centre = { x: left + width / 2, y: area.y + rowHeight / 2 };
    left += width - OVERLAP;
    const bounds = placeAround(centre, { width, height: size.height * scale });
    return { ...card, bounds, zoom, opacity, hidesLowerCards: true };
  });
}
