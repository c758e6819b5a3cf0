import type { SkRRect } from '@shopify/react-native-skia';

import { interpolateNumber } from '@/flyover/interpolation';
import type { Point, Rectangle, Size } from '@/flyover/types';

export function getCentre({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function placeAround(centre: Point, { width, height }: Size): Rectangle {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

/** A negative `margin` shrinks the rectangle. */
export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function interpolateRectangle(from: Rectangle, to: Rectangle, fraction: number): Rectangle {
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
    width: interpolateNumber(from.width, to.width, fraction),
    height: interpolateNumber(from.height, to.height, fraction),
  };
}

export function roundCorners(rect: Rectangle, radius: number): SkRRect {
  return { rect, rx: radius, ry: radius };
}

/** 0 for a point inside. Otherwise the larger of the horizontal and the vertical gap. */
export function getDistanceOutside({ x, y, width, height }: Rectangle, point: Point): number {
  return Math.max(0, x - point.x, point.x - x - width, y - point.y, point.y - y - height);
}
