import type { Size } from '@/flyover/types';

/** What `convertToI420` produces. */
export const BT709_LIMITED_RANGE = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
} as const;

/**
 * Converts RGBA to planar YUV 4:2:0 in 16.16 fixed point; `width` and `height` must be even.
 * Given RGBA, Chromium's encoder writes full-range sRGB, which many players show with wrong levels.
 */
export function convertToI420(rgba: Uint8Array, { width, height }: Size, output: Uint8Array): void {
  const pixelCount = width * height;
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const luma = 11966 * rgba[offset]! + 40254 * rgba[offset + 1]! + 4064 * rgba[offset + 2]!;
    output[index] = 16 + ((luma + 0x8000) >> 16);
  }

  const rowBytes = width * 4;
  let blueIndex = pixelCount;
  let redIndex = pixelCount * 1.25;
  for (let row = 0; row < height; row += 2) {
    for (let top = row * rowBytes; top < (row + 1) * rowBytes; top += 8) {
      const bottom = top + rowBytes;
      const red = rgba[top]! + rgba[top + 4]! + rgba[bottom]! + rgba[bottom + 4]!;
      const green = rgba[top + 1]! + rgba[top + 5]! + rgba[bottom + 1]! + rgba[bottom + 5]!;
      const blue = rgba[top + 2]! + rgba[top + 6]! + rgba[bottom + 2]! + rgba[bottom + 6]!;
      // Two more bits of shift average the four pixels.
      output[blueIndex++] = 128 + ((28784 * blue - 6596 * red - 22188 * green + 0x20000) >> 18);
      output[redIndex++] = 128 + ((28784 * red - 26145 * green - 2639 * blue + 0x20000) >> 18);
    }
  }
}
