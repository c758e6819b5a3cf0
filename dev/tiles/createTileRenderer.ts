import type { TileId } from '@/flyover/types';
import type { MapTheme } from '@/types';

import type { TileRequest } from './tileWorker';

export const TILE_CREDIT = 'Natural Earth · GeoNames';

/** Draws tiles in a worker, so that the app's thread stays free. */
export function createTileRenderer() {
  const worker = new Worker(new URL('./tileWorker', window.location.href));

  return async function renderTile(theme: MapTheme, tile: TileId): Promise<Uint8Array> {
    const { port1, port2 } = new MessageChannel();
    const image = await new Promise<Blob>((resolve) => {
      port1.onmessage = ({ data }) => resolve(data);
      worker.postMessage({ theme, tile } satisfies TileRequest, [port2]);
    });
    port1.close();
    return new Uint8Array(await image.arrayBuffer());
  };
}
