import { buildSchedule } from '@/flyover/buildSchedule';
import { getFrameCount } from '@/flyover/buildTiming';
import { FRAME_LAYOUTS, FRAME_SHORT_SIDE_POINTS } from '@/flyover/frameLayout';
import { getFrameState } from '@/flyover/getFrameState';
import { projectToScreen } from '@/flyover/mercator';
import { planTiles } from '@/flyover/tiles';
import type { Camera } from '@/flyover/types';
import type { Journey } from '@/types';

const FPS = 30;

export interface VideoMeasurement {
  durationSeconds: number;
  tileCount: number;
  /** One for each frame. */
  cameras: Camera[];
}

/** The vertical video at 30 fps. A journey without stops has no video. */
export function measureVideo(journey: Journey): VideoMeasurement {
  if (journey.stops.length === 0) return { durationSeconds: 0, tileCount: 0, cameras: [] };
  const schedule = buildSchedule(journey, 'vertical');
  return {
    durationSeconds: schedule.durationSeconds,
    tileCount: planTiles(schedule, FPS).length,
    cameras: Array.from(
      { length: getFrameCount(schedule, FPS) },
      (_, frameIndex) => getFrameState(schedule, frameIndex / FPS).map.camera,
    ),
  };
}

/** Short sides and zoom levels per second. A pan is measured at the closer zoom of its two frames. */
export function measurePeakSpeeds(cameras: Camera[]): { panSpeed: number; zoomSpeed: number } {
  const { size } = FRAME_LAYOUTS.vertical;
  let panSpeed = 0;
  let zoomSpeed = 0;
  cameras.slice(1).forEach((camera, index) => {
    const previous = cameras[index]!;
    const zoom = Math.max(previous.zoom, camera.zoom);
    const { x, y } = projectToScreen(camera, { ...previous, zoom }, size);
    const panPoints = Math.hypot(x - size.width / 2, y - size.height / 2);
    panSpeed = Math.max(panSpeed, (panPoints / FRAME_SHORT_SIDE_POINTS) * FPS);
    zoomSpeed = Math.max(zoomSpeed, Math.abs(camera.zoom - previous.zoom) * FPS);
  });
  return { panSpeed, zoomSpeed };
}
