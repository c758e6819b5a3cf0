import type { Coordinates, Orientation, Position, Vehicle } from '@/types';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point, Size {}

/**
 * The centre of the viewport and a Mapbox zoom: the world is 512 × 2^zoom points wide.
 * `lon` is unwrapped: it continues past ±180 instead of jumping at the antimeridian.
 */
export interface Camera extends Coordinates {
  zoom: number;
}

/** The journey's geometry with longitudes unwrapped from the first stop onwards. */
export interface RouteLayout {
  stopPositions: Position[];
  legPositions: Position[][];
}

export interface VehicleState extends Coordinates {
  type: Vehicle;
  /** Direction of travel on screen, clockwise from up. */
  headingDegrees: number;
  /** From 0 to 1; scales the vehicle in at departure and out at arrival. */
  scale: number;
}

/** Everything that changes on the map from one frame to the next. */
export interface MapFrame {
  camera: Camera;
  /** Legs before this index are drawn whole. It equals the leg count once the route is complete. */
  legIndex: number;
  /** The travelled share of leg `legIndex`, by its length in Web Mercator. */
  legProgress: number;
  /** Stops before this index show their marker; the stop at this index shows as the destination. */
  reachedStopCount: number;
  /** Scale of the marker of stop `reachedStopCount - 1`, which overshoots 1 as it appears. */
  latestMarkerScale: number;
  vehicle: VehicleState | null;
  /** Opacity of the whole route's outline, which shows the trip's shape during the opening. */
  routeOutlineOpacity: number;
  /** Tiles of level `floor(tileLevel)` are opaque; the fraction is the next level's opacity. */
  tileLevel: number;
}

interface TimeSpan {
  startSeconds: number;
  endSeconds: number;
}

/** One leg, or several when a condensed video passes through the stops between them. */
export interface MoveSegment extends TimeSpan {
  kind: 'move';
  fromStopIndex: number;
  toStopIndex: number;
}

export interface DwellSegment extends TimeSpan {
  kind: 'dwell';
  stopIndex: number;
  /** The photos that play, each for an equal share of the segment. */
  assetUris: string[];
}

export type Segment =
  (TimeSpan & { kind: 'opening' }) | (TimeSpan & { kind: 'closing' }) | MoveSegment | DwellSegment;

/** The order and duration of the video's parts; the same for both orientations. */
export interface Timing {
  /** Contiguous: opening, dwell, move, dwell, …, closing. */
  segments: Segment[];
  durationSeconds: number;
  /** The 90 s cap shortened or omitted something. */
  isCondensed: boolean;
}

/** The part of a schedule that drawing code reads. */
export interface FlyoverPlan extends Timing {
  orientation: Orientation;
  route: RouteLayout;
}

export interface FrameState {
  timeSeconds: number;
  segmentIndex: number;
  map: MapFrame;
  travelledDistanceM: number;
}

/** An XYZ tile. `x` is in 0..2^z − 1. */
export interface TileId {
  z: number;
  x: number;
  y: number;
}
