import type { AlphaType, ColorType, SkCanvas } from '@shopify/react-native-skia';

import type { Point, Rectangle, Size } from '@/flyover/types';
import { renderImage } from '@/rendering/renderImage';
import type { SkiaApi } from '@/rendering/types';

const RGBA_8888: ColorType.RGBA_8888 = 4;
const UNPREMULTIPLIED: AlphaType.Unpremul = 3;

export type Rgba = Record<'red' | 'green' | 'blue' | 'alpha', number>;

export interface Pixels {
  bytes: Uint8Array;
  /** Such as `#2563EB`. */
  getColor(point: Point): string;
  /** The bounding box of the matching pixels in `area`, or null if there is none. */
  findBounds(isMatch: (rgba: Rgba) => boolean, area?: Rectangle): Rectangle | null;
}

/** Draws on a transparent surface with one pixel per point. */
export function readPixels(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): Pixels {
  const image = renderImage(skia, size, 1, draw);
  const imageInfo = { ...size, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED };
  const bytes = image.readPixels(0, 0, imageInfo) as Uint8Array;
  image.dispose();

  function getRgba(x: number, y: number): Rgba {
    const offset = 4 * (y * size.width + x);
    return {
      red: bytes[offset]!,
      green: bytes[offset + 1]!,
      blue: bytes[offset + 2]!,
      alpha: bytes[offset + 3]!,
    };
  }

  return {
    bytes,
    getColor({ x, y }) {
      const { red, green, blue } = getRgba(Math.floor(x), Math.floor(y));
      return `#${Buffer.from([red, green, blue]).toString('hex').toUpperCase()}`;
    },
    findBounds(isMatch, area = { x: 0, y: 0, ...size }) {
      const [startX, endX] = [Math.floor(area.x), Math.ceil(area.x + area.width)];
      const [startY, endY] = [Math.floor(area.y), Math.ceil(area.y + area.height)];
      let [left, top, right, bottom] = [endX, endY, 0, 0];
      for (let y = startY; y < endY; y++) {
        for (let x = startX; x < endX; x++) {
          if (!isMatch(getRgba(x, y))) continue;
          if (x < left) left = x;
          if (y < top) top = y;
          if (x >= right) right = x + 1;
          bottom = y + 1;
        }
      }
      return right === 0 ? null : { x: left, y: top, width: right - left, height: bottom - top };
    },
  };
}
