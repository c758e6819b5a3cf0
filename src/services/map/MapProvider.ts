import type { ComponentType, Ref } from 'react';

import type { MapFrame, Point, RouteLayout, Size } from '@/flyover/types';
import type { MapContent } from '@/rendering/types';
import type { Coordinates, MapTheme } from '@/types';

export interface MapViewHandle {
  /** Shows a frame without a React render. */
  showFrame(frame: MapFrame): void;
  /** Adds `levelCount` to the zoom. The location under `focalPoint`, in screen points, stays there. */
  zoomBy(levelCount: number, focalPoint: Point): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  content: MapContent;
  /** Shown on mount and whenever it changes. */
  frame: MapFrame;
  /** The size of the view, in screen points. */
  size: Size;
  /** Screen points per point of `frame`: it scales the zoom, the lines and the markers alike. */
  scale: number;
  /** The height at the bottom that other views cover; the map credit stays above it. */
  bottomInset?: number;
  /** The caller draws `TileSource.credit` over the map, so the view omits its own copy. */
  hasCreditOverlay?: boolean;
  /** Makes the map pan and zoom by touch, and reports a tap with `lon` in −180..180. */
  onPress?: (coordinates: Coordinates) => void;
}

export interface MapProvider {
  MapView: ComponentType<MapViewProps>;
  /** Until a call has resolved, a `MapView` that mounts shows the fallback map instead of Mapbox. */
  setTelemetryEnabled(isEnabled: boolean): Promise<void>;
  /** Replaces the project's pack. Resolves when it is downloaded; rejects when it cannot be. */
  saveOfflinePack(projectId: string, theme: MapTheme, route: RouteLayout): Promise<void>;
  /** Does nothing for a project without a pack. */
  deleteOfflinePack(projectId: string): Promise<void>;
}
