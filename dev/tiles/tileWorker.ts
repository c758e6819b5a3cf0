import { TILE_SIZE_POINTS } from '@/flyover/mercator';
import type { TileId } from '@/flyover/types';
import type { MapTheme } from '@/types';

import { fetchPublicFile, PUBLIC_FILES } from '../publicFiles';
import { drawTile, LABEL_FONT_FAMILY } from './drawTile';
import { loadMapLayers } from './loadMapLayers';

export interface TileRequest {
  theme: MapTheme;
  tile: TileId;
}

/** A worker's global font set. */
declare const fonts: Set<FontFace>;

const PIXEL_RATIO = 2;

async function loadLabelFont() {
  const response = await fetchPublicFile(PUBLIC_FILES.labelFont);
  fonts.add(await new FontFace(LABEL_FONT_FAMILY, await response.arrayBuffer()).load());
}

const resources = Promise.all([loadMapLayers(), loadLabelFont()]);

async function encodeTile({ theme, tile }: TileRequest): Promise<Blob> {
  const [layers] = await resources;
  const sizePx = TILE_SIZE_POINTS * PIXEL_RATIO;
  const canvas = new OffscreenCanvas(sizePx, sizePx);
  // `willReadFrequently` selects a CPU canvas, which leaves the GPU process to the app.
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  drawTile(context, layers, theme, tile);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
}

addEventListener('message', async ({ data, ports: [replyPort] }: MessageEvent<TileRequest>) => {
  replyPort!.postMessage(await encodeTile(data));
});
