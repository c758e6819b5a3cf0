import type { CameraTrack } from './camera/cameraTrack';
import { limitSlope, removeShortPeaks, SAMPLE_RATE } from './signal';

/** Tiles are drawn at 0.84 to 1.68 times their size, so their labels stay readable and sharp. */
const LEVEL_BIAS = 0.25;
/** Points per second above which motion hides the detail that a coarser level lacks. */
const FAST_PAN_SPEED = 800;
const FAST_PAN_ZOOM_OFFSET = 0.5;
/** Whole samples, so that a fade ends exactly on a level; 0.2 s keeps up with the fastest zoom. */
const FADE_SAMPLE_COUNT = 6;
/** A level that would show for less than twice this many samples is skipped, as it would flicker. */
const HOLD_RADIUS = 0.4 * SAMPLE_RATE;

export function getRestingTileLevel(zoom: number): number {
  return Math.max(0, Math.floor(zoom + LEVEL_BIAS));
}

/** The signal of `MapFrame.tileLevel`: whole levels, joined by short cross-fades. */
export function buildTileLevels({ zooms, panSpeeds }: CameraTrack): number[] {
  const restingLevels = zooms.map(getRestingTileLevel);
  const sustainedSpeeds = removeShortPeaks(panSpeeds, HOLD_RADIUS);
  const finestLevels = zooms.map((zoom, index) =>
    getRestingTileLevel(
      sustainedSpeeds[index]! > FAST_PAN_SPEED ? zoom - FAST_PAN_ZOOM_OFFSET : zoom,
    ),
  );
  const heldLevels = removeShortPeaks(finestLevels, HOLD_RADIUS);
  // Counting in fade steps keeps the arithmetic in integers. Two levels too coarse would blur.
  const fadeSteps = heldLevels.map(
    (level, index) => Math.max(level, restingLevels[index]! - 1) * FADE_SAMPLE_COUNT,
  );
  return limitSlope(fadeSteps, () => 1).map((stepCount) => stepCount / FADE_SAMPLE_COUNT);
}
