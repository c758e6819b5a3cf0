import type { SkCanvas, SkImage, SkRSXform } from '@shopify/react-native-skia';

import { projectToScreen } from '@/flyover/mercator';
import type { MapFrame, Rectangle, Size } from '@/flyover/types';
import { RADIANS_PER_DEGREE } from '@/journey/geometry/sphere';

import type { ResourceScope } from '../createResourceScope';
import { SPRITE_PIXEL_RATIO } from '../mapStyle';
import { getDistanceOutside } from '../rectangles';
import { renderImage } from '../renderImage';
import type { MapContent, SkiaApi } from '../types';
import { listSpritePlacements } from './listSpritePlacements';

const ATLAS_WIDTH_PX = 1024;

/** Packs the sprites into rows of one image. */
function buildAtlas(skia: SkiaApi, sprites: ReadonlyMap<string, SkImage>) {
  const cells = new Map<string, Rectangle>();
  const size = { width: 1, height: 1 };
  let position = { x: 0, y: 0 };
  for (const [spriteId, sprite] of sprites) {
    const width = sprite.width();
    const height = sprite.height();
    if (position.x + width > ATLAS_WIDTH_PX) position = { x: 0, y: size.height };
    cells.set(spriteId, { ...position, width, height });
    position.x += width;
    size.width = Math.max(size.width, position.x);
    size.height = Math.max(size.height, position.y + height);
  }
  const image = renderImage(skia, size, 1, (canvas) => {
    for (const [spriteId, { x, y }] of cells) canvas.drawImage(sprites.get(spriteId)!, x, y);
  });
  return { image, cells };
}

/** Draws every marker and the vehicle with one Skia call. */
export function createSpriteLayer(skia: SkiaApi, scope: ResourceScope, content: MapContent) {
  const atlas = buildAtlas(skia, content.sprites);
  scope.add(atlas.image);
  const paint = scope.add(skia.Paint());

  return function drawSprites(canvas: SkCanvas, frame: MapFrame, viewport: Size) {
    const viewportBounds = { x: 0, y: 0, ...viewport };
    const cells: Rectangle[] = [];
    const transforms: SkRSXform[] = [];
    for (const placement of listSpritePlacements(content, frame)) {
      const cell = atlas.cells.get(placement.spriteId)!;
      const centre = projectToScreen(placement, frame.camera, viewport);
      const scale = placement.scale / SPRITE_PIXEL_RATIO;
      if (getDistanceOutside(viewportBounds, centre) > cell.height * scale) continue;

      const rotationRadians = placement.rotationDegrees * RADIANS_PER_DEGREE;
      const scos = scale * Math.cos(rotationRadians);
      const ssin = scale * Math.sin(rotationRadians);
      const tx = centre.x - (scos * cell.width - ssin * cell.height) / 2;
      const ty = centre.y - (ssin * cell.width + scos * cell.height) / 2;
      cells.push(cell);
      // Both Skia builds read a plain object, which saves a call for each sprite.
      transforms.push({ scos, ssin, tx, ty } as SkRSXform);
    }
    if (cells.length > 0) canvas.drawAtlas(atlas.image, cells, transforms, paint);
  };
}
