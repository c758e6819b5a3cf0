import { getWorldSize } from '../mercator';
import { SAMPLE_RATE } from '../signal';
import type { Size } from '../types';
import type { Framing } from './framing';

const EDGE_BRAKING_POINTS = 40;

/** The camera's signals: its centre in world units, its zoom, and points per second of pan. */
export interface CameraTrack {
  xs: number[];
  ys: number[];
  zooms: number[];
  panSpeeds: number[];
}

/** Keeps the viewport between the world's top and bottom edges, and brakes before it meets one. */
function constrainCentreY(y: number, worldSize: number, viewport: Size): number {
  const maxOffset = 0.5 - viewport.height / 2 / worldSize;
  const brakingLength = Math.min(EDGE_BRAKING_POINTS / worldSize, maxOffset);
  const excess = Math.abs(y - 0.5) - (maxOffset - brakingLength);
  if (excess <= 0) return y;
  const remainder = Math.max(0, 2 * brakingLength - excess);
  const gap = remainder > 0 ? remainder ** 2 / (4 * brakingLength) : 0;
  return 0.5 + Math.sign(y - 0.5) * (maxOffset - gap);
}

/** The centres that put each sample's focus at its anchor. */
export function buildTrack(framings: Framing[], zooms: number[], viewport: Size): CameraTrack {
  const xs: number[] = [];
  const ys: number[] = [];
  const panSpeeds: number[] = [];
  let previousWorldSize = 0;
  framings.forEach(({ focus, anchor }, index) => {
    const worldSize = getWorldSize(zooms[index]!);
    const x = focus.x - (anchor.x - viewport.width / 2) / worldSize;
    const freeY = focus.y - (anchor.y - viewport.height / 2) / worldSize;
    const y = constrainCentreY(freeY, worldSize, viewport);
    const distance = index === 0 ? 0 : Math.hypot(x - xs[index - 1]!, y - ys[index - 1]!);
    xs.push(x);
    ys.push(y);
    panSpeeds.push(distance * Math.max(worldSize, previousWorldSize) * SAMPLE_RATE);
    previousWorldSize = worldSize;
  });
  return { xs, ys, zooms, panSpeeds };
}
