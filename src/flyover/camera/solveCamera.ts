import { FRAME_SHORT_SIDE_POINTS } from '../frameLayout';
import { getWorldSize, getZoomForWorldSize } from '../mercator';
import { blurSignal, erodeSignal, limitSlope, SAMPLE_RATE } from '../signal';
import type { Size } from '../types';
import { buildTrack, type CameraTrack } from './cameraTrack';
import type { Framing } from './framing';

/** The limits are 2 short sides and 5 levels a second. The margin covers frames between samples. */
const MAX_PAN_SPEED = 1.95 * FRAME_SHORT_SIDE_POINTS;
const MAX_ZOOM_STEP = 4.7 / SAMPLE_RATE;
/** A sample that pans too fast is corrected to this speed, so that few passes are needed. */
const CORRECTED_PAN_SPEED = 0.95 * MAX_PAN_SPEED;
/** Below this, zooming out would gain little, so the zoom is slowed instead. */
const NEGLIGIBLE_FOCUS_SPEED = MAX_PAN_SPEED / 4;
/** Each pass cuts a cause by at least 5%, so a few suffice; this only bounds the loop. */
const MAX_PASS_COUNT = 100;
/** Samples over which a change of zoom speed is spread, before and after. */
const SMOOTHING_RADIUS = 6;
const SUBJECT_MARGIN_POINTS = 56;

/** The highest zoom at which the subject stays inside the viewport's margin. */
function getMaxSubjectZoom({ subject, focus, anchor }: Framing, viewport: Size): number {
  if (subject === focus) return Infinity;
  const getMaxWorldSize = (deviation: number, position: number, length: number) =>
    Math.max((deviation < 0 ? position : length - position) - SUBJECT_MARGIN_POINTS, 1) /
    Math.abs(deviation);
  return getZoomForWorldSize(
    Math.min(
      getMaxWorldSize(subject.x - focus.x, anchor.x, viewport.width),
      getMaxWorldSize(subject.y - focus.y, anchor.y, viewport.height),
    ),
  );
}

/** Points per second at which the focus reaches sample `index`. */
function getFocusSpeed(framings: Framing[], index: number, zoom: number): number {
  const from = framings[index - 1]!.focus;
  const to = framings[index]!.focus;
  return Math.hypot(to.x - from.x, to.y - from.y) * getWorldSize(zoom) * SAMPLE_RATE;
}

/**
 * The smooth camera that is closest to `targetZooms` from below and keeps both speed limits.
 *
 * The zoom limit holds by construction: erosion and blurring neither raise a signal above its
 * ceiling nor steepen it. The pan has two causes that depend on the zoom: the focus's speed, and
 * zooming about an anchor that is off centre. So each pass measures the pan, and lowers the zoom's
 * ceiling and slope wherever it is too fast, until no sample is.
 */
export function solveCamera(framings: Framing[], targetZooms: number[], viewport: Size) {
  const minZoom = getZoomForWorldSize(viewport.height);
  const ceilings = framings.map((framing, index) =>
    Math.min(targetZooms[index]!, getMaxSubjectZoom(framing, viewport)),
  );
  const maxSteps = framings.map(() => MAX_ZOOM_STEP);

  function buildSmoothTrack(): CameraTrack {
    const reachableZooms = limitSlope(
      erodeSignal(ceilings, SMOOTHING_RADIUS).map((zoom) => Math.max(zoom, minZoom)),
      (index) => maxSteps[index]!,
    );
    return buildTrack(framings, blurSignal(reachableZooms, SMOOTHING_RADIUS), viewport);
  }

  function tightenLimits({ zooms, panSpeeds }: CameraTrack) {
    panSpeeds.forEach((panSpeed, index) => {
      if (panSpeed <= MAX_PAN_SPEED) return;
      const scale = CORRECTED_PAN_SPEED / panSpeed;
      if (getFocusSpeed(framings, index, zooms[index]!) > NEGLIGIBLE_FOCUS_SPEED) {
        ceilings[index] = zooms[index]! + Math.log2(scale);
        return;
      }
      const maxStep = Math.abs(zooms[index]! - zooms[index - 1]!) * scale;
      const endIndex = Math.min(index + SMOOTHING_RADIUS, maxSteps.length);
      for (let step = Math.max(0, index - 1 - SMOOTHING_RADIUS); step < endIndex; step++) {
        maxSteps[step] = Math.min(maxSteps[step]!, maxStep);
      }
    });
  }

  let track = buildSmoothTrack();
  for (let passCount = 1; passCount < MAX_PASS_COUNT; passCount++) {
    if (track.panSpeeds.every((panSpeed) => panSpeed <= MAX_PAN_SPEED)) break;
    tightenLimits(track);
    track = buildSmoothTrack();
  }
  return track;
}
