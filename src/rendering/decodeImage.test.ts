import { createNodeGraphics } from '../../test/graphics/createNodeGraphics';
import { createSolidImage } from '../../test/graphics/solidImages';
import { decodeImage } from './decodeImage';
import type { SkiaApi } from './types';

let skia: SkiaApi;

beforeAll(async () => {
  ({ skia } = await createNodeGraphics());
});

test('decodes an encoded image at its size', () => {
  const bytes = createSolidImage(skia, 'red', { width: 30, height: 20 }).encodeToBytes();

  expect(decodeImage(skia, bytes)!.getImageInfo()).toMatchObject({ width: 30, height: 20 });
});

test('returns null for bytes that are not an image', () => {
  expect(decodeImage(skia, new TextEncoder().encode('<html>Forbidden</html>'))).toBeNull();
});
