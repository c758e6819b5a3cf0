import { FRAME_SHORT_SIDE_POINTS } from '../frameLayout';
import { getWorldSize, getZoomForWorldSize } from '../mercator';
import { blurSignal, erodeSignal, limitSlope, SAMPLE_RATE } from '../signal';
import type { Size } from '../types';
import type { Framing } from './framing';

/** The limits are 2 short sides and 5 levels a second. The margin covers frames between samples. */
const MAX_PAN_SPEED = 1.95 * FRAME_SHORT_SIDE_POINTS;
const MAX_ZOOM_STEP = 4.7 / SAMPLE_RATE;
/** A sample that pans too fast is corrected to this speed, so that few passes are needed. */
const CORRECTED_PAN_SPEED = 0.95 * MAX_PAN_SPEED;
const MAX_PASS_COUNT = 50;
/** Samples over which a change of zoom speed is spread, before and after. */
const SMOOTHING_RADIUS = 6;
const SUBJECT_MARGIN_POINTS = 56;
const EDGE_BRAKING_POINTS = 40;

/** The camera's signals: its centre in world units, its zoom, and points per second of pan. */
export interface CameraTrack {
  xs: number[];
  ys: number[];
  zooms: number[];
  panSpeeds: number[];
}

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

function buildTrack(framings: Framing[], zooms: number[], viewport: Size): CameraTrack {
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
      const { focus } = framings[index]!;
      const previousFocus = framings[index - 1]!.focus;
      const focusSpeed =
        Math.hypot(focus.x - previousFocus.x, focus.y - previousFocus.y) *
        getWorldSize(zooms[index]!) *
        SAMPLE_RATE;
      if (focusSpeed > MAX_PAN_SPEED / 4) {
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
