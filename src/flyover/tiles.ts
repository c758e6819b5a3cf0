import type { FrameRate } from '@/types';

import type { Schedule } from './buildSchedule';
import { getFrameCount } from './buildTiming';
import { FRAME_LAYOUTS } from './frameLayout';
import { getCameraState } from './getFrameState';
import { getWorldSize, projectToWorld } from './mercator';
import type { Camera, MapFrame, Rectangle, Size, TileId } from './types';

export interface VisibleTile {
  tile: TileId;
  /** Points on screen. */
  bounds: Rectangle;
}

export function getTileKey({ z, x, y }: TileId): string {
  return `${z}/${x}/${y}`;
}

/** The tiles of level `z` that cover the viewport. A tile repeats where the world does. */
export function listVisibleTiles(camera: Camera, viewport: Size, z: number): VisibleTile[] {
  const columnCount = 2 ** z;
  const worldSize = getWorldSize(camera.zoom);
  const size = worldSize / columnCount;
  const centre = projectToWorld(camera.lon, camera.lat);
  const left = centre.x * worldSize - viewport.width / 2;
  const top = centre.y * worldSize - viewport.height / 2;
  const endRow = Math.min(columnCount, (top + viewport.height) / size);
  const endColumn = (left + viewport.width) / size;

  const tiles: VisibleTile[] = [];
  for (let row = Math.max(0, Math.floor(top / size)); row < endRow; row++) {
    for (let column = Math.floor(left / size); column < endColumn; column++) {
      tiles.push({
        tile: { z, x: ((column % columnCount) + columnCount) % columnCount, y: row },
        bounds: { x: column * size - left, y: row * size - top, width: size, height: size },
      });
    }
  }
  return tiles;
}

/** The tiles that a frame draws: one level, or two during a cross-fade. */
export function listFrameTiles(
  { camera, tileLevel }: Pick<MapFrame, 'camera' | 'tileLevel'>,
  viewport: Size,
): TileId[] {
  const levels = Number.isInteger(tileLevel)
    ? [tileLevel]
    : [Math.floor(tileLevel), Math.ceil(tileLevel)];
  return levels.flatMap((z) => listVisibleTiles(camera, viewport, z).map(({ tile }) => tile));
}

/** Exactly the tiles that the video's frames draw, each once, in the order of first use. */
export function planTiles(schedule: Schedule, fps: FrameRate): TileId[] {
  const viewport = FRAME_LAYOUTS[schedule.orientation].size;
  const frameCount = getFrameCount(schedule, fps);
  const tilesByKey = new Map<string, TileId>();
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    for (const tile of listFrameTiles(getCameraState(schedule, frameIndex / fps), viewport)) {
      tilesByKey.set(getTileKey(tile), tile);
    }
  }
  return [...tilesByKey.values()];
}
