import type { SkImage } from '@shopify/react-native-skia';

import { VEHICLE_ICONS } from '@/formatting/vehicles';
import { colors } from '@/styles/colors';
import { DEFAULT_MARKER_EMOJI, type Journey, type MarkerChoice } from '@/types';

import { drawImageToFill, measureImage } from '../drawImageToFill';
import { MARKER_DIAMETERS } from '../mapStyle';
import { placeAround, roundCorners } from '../rectangles';
import { CLIP_INTERSECT } from '../skiaEnums';
import { drawCentredText, layOutIcon, layOutLine } from '../text/layOutText';
import type { DrawingTools } from '../types';
import { DISC_BORDER_WIDTH, ORIGIN, renderDiscSprite } from './renderSprite';

export const START_ICON = 'flag-variant';
const FINISH_ICON = 'flag-checkered';

/** What each marker style would show for one stop. */
export interface MarkerSubject {
  choice: MarkerChoice;
  stopNumber: number;
  iconName: string;
  /** Without it, the `images` style shows the stop's number. */
  photo: { assetUri: string; image: SkImage } | null;
}

/** Start, finish, or the vehicle that arrives at the stop. */
export function getStopIconName({ stops, legs }: Journey, stopIndex: number): string {
  if (stopIndex === 0) return START_ICON;
  if (stopIndex === stops.length - 1) return FINISH_ICON;
  return VEHICLE_ICONS[legs[stopIndex - 1]!.vehicle];
}

export function getMarkerSpriteId({ choice, stopNumber, iconName, photo }: MarkerSubject): string {
  if (choice.markerStyle === 'icons') return `icon:${iconName}`;
  if (choice.markerStyle === 'emoji') return `emoji:${choice.emoji ?? DEFAULT_MARKER_EMOJI}`;
  return choice.markerStyle === 'images' && photo
    ? `photo:${photo.assetUri}`
    : `number:${stopNumber}`;
}

function createNumberSprite(tools: DrawingTools, stopNumber: number): SkImage {
  const disc = { diameter: MARKER_DIAMETERS.curated, color: colors.text };
  const fontSize = stopNumber < 100 ? 15 : 12;
  return renderDiscSprite(tools.skia, disc, (canvas, scope) => {
    const style = { fontSize, weight: 800, color: colors.textInverse } as const;
    drawCentredText(canvas, layOutLine(tools, scope, String(stopNumber), style), ORIGIN);
  });
}

function createIconSprite(tools: DrawingTools, iconName: string): SkImage {
  const disc = { diameter: MARKER_DIAMETERS.icons, color: colors.text };
  return renderDiscSprite(tools.skia, disc, (canvas, scope) => {
    const style = { fontSize: 22, color: colors.textInverse };
    drawCentredText(canvas, layOutIcon(tools, scope, iconName, style), ORIGIN);
  });
}

function createEmojiSprite(tools: DrawingTools, emoji: string): SkImage {
  const disc = { diameter: MARKER_DIAMETERS.emoji, color: colors.background };
  return renderDiscSprite(tools.skia, disc, (canvas, scope) => {
    const style = { fontSize: 24, weight: 500, color: colors.text } as const;
    drawCentredText(canvas, layOutLine(tools, scope, emoji, style), ORIGIN);
  });
}

function createPhotoSprite({ skia }: DrawingTools, photo: SkImage): SkImage {
  const disc = { diameter: MARKER_DIAMETERS.images, color: colors.background };
  return renderDiscSprite(skia, disc, (canvas, scope) => {
    const side = disc.diameter - 2 * DISC_BORDER_WIDTH;
    const bounds = placeAround(ORIGIN, { width: side, height: side });
    const paint = scope.add(skia.Paint());
    canvas.clipRRect(roundCorners(bounds, side / 2), CLIP_INTERSECT, true);
    drawImageToFill(canvas, measureImage(photo), bounds, paint);
  });
}

export function createMarkerSprite(tools: DrawingTools, subject: MarkerSubject): SkImage {
  const { markerStyle, emoji } = subject.choice;
  if (markerStyle === 'icons') return createIconSprite(tools, subject.iconName);
  if (markerStyle === 'emoji') return createEmojiSprite(tools, emoji ?? DEFAULT_MARKER_EMOJI);
  if (markerStyle === 'images' && subject.photo)
    return createPhotoSprite(tools, subject.photo.image);
  return createNumberSprite(tools, subject.stopNumber);
}
