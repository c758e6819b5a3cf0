import { fitCamera } from '../fitCamera';
import { FRAME_LAYOUTS, type FrameLayout } from '../frameLayout';
import { clampNumber } from '../interpolation';
import { projectToScreen, projectToWorld } from '../mercator';
import type { MovePath } from '../movePath';
import type { FlyoverPlan, Point, Rectangle, Timing } from '../types';
import { getMoveZoom } from './moveZoom';

/** The opening holds the whole route this long before it heads for the first stop. */
export const OPENING_HOLD_SECONDS = 0.6;
/** The closing reaches the whole route this long after it starts. */
export const CLOSING_TRAVEL_SECONDS = 1.5;

const SINGLE_STOP_ZOOM = 11;
/** An overview is at most this much closer than the adjacent move, so that it is reached in time. */
const MAX_OVERVIEW_ZOOM_GAIN = 3;
const MAX_OVERVIEW_ZOOM = 15;
const OVERVIEW_STOP_MARGIN_POINTS = 32;

/** A view of the whole route. */
interface Overview {
  zoom: number;
  /** The position on screen of the first stop in the opening, or of the last in the closing. */
  anchor: Point;
}

/** What the camera has to show. */
export interface Storyboard extends Timing {
  layout: FrameLayout;
  /** In world units. */
  stopPoints: Point[];
  /** By segment index. */
  movePaths: ReadonlyMap<number, MovePath>;
  opening: Overview;
  closing: Overview;
}

export function buildStoryboard(
  plan: FlyoverPlan,
  movePaths: ReadonlyMap<number, MovePath>,
): Storyboard {
  const { route } = plan;
  const layout = FRAME_LAYOUTS[plan.orientation];
  const paths = [...movePaths.values()];

  function buildOverview(area: Rectangle, stopIndex: number, path?: MovePath): Overview {
    const maxZoom = path
      ? Math.min(getMoveZoom(path) + MAX_OVERVIEW_ZOOM_GAIN, MAX_OVERVIEW_ZOOM)
      : SINGLE_STOP_ZOOM;
    const camera = fitCamera(route, layout.size, area, maxZoom);
    const [lon, lat] = route.stopPositions[stopIndex]!;
    const { x, y } = projectToScreen({ lon, lat }, camera, layout.size);
    // A route around the world is wider than the frame, and the stop must stay in view.
    const maxX = layout.size.width - OVERVIEW_STOP_MARGIN_POINTS;
    return {
      zoom: camera.zoom,
      anchor: { x: clampNumber(x, OVERVIEW_STOP_MARGIN_POINTS, maxX), y },
    };
  }

  return {
    ...plan,
    layout,
    stopPoints: route.stopPositions.map((position) => projectToWorld(...position)),
    movePaths,
    opening: buildOverview(layout.openingRouteArea, 0, paths[0]),
    closing: buildOverview(layout.closingRouteArea, route.legPositions.length, paths.at(-1)),
  };
}
