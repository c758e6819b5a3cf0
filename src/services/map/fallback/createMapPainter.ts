import type { SkPicture } from '@shopify/react-native-skia';

import { unprojectFromScreen } from '@/flyover/mercator';
import type { Camera, MapFrame, Point, Size } from '@/flyover/types';
import { wrapLongitude } from '@/journey/geometry/sphere';
import { createMapRenderer, type MapRenderer } from '@/rendering/createMapRenderer';
import type { MapContent, SkiaApi } from '@/rendering/types';
import type { Coordinates } from '@/types';

import { recordPicture } from '../../images/recordPicture';
import type { TileSource } from '../../tiles/TileSource';
import { panCamera, zoomCamera } from '../moveCamera';
import { getStillTileLevel, getViewport, getViewportPoint } from '../viewport';
import { createTileLoader, type TileLoader } from './createTileLoader';

export interface MapScene {
  content: MapContent;
  frame: MapFrame;
  size: Size;
  scale: number;
  isInteractive: boolean;
  showPicture: (picture: SkPicture) => void;
}

/** Points are screen points. Without a scene the methods do nothing. */
export interface MapPainter {
  /** Draws the scene. The current frame stays unless `scene.frame` is a new object. */
  setScene(scene: MapScene): void;
  /** Disposes the Skia objects and stops loading tiles, until the next `setScene`. */
  clearScene(): void;
  showFrame(frame: MapFrame): void;
  panBy(offset: Point): void;
  zoomBy(levelCount: number, focalPoint: Point): void;
  getCoordinates(point: Point): Coordinates | null;
}

interface PainterState {
  scene: MapScene;
  frame: MapFrame;
  renderer: MapRenderer;
  tileLoader: TileLoader;
}

/** Markers are drawn on one copy of the world, so a camera that the user moves stays on it. */
function wrapCameraToMarkers(camera: Camera, content: MapContent): Camera {
  const markerLon = content.markers.features[0]?.geometry.coordinates[0] ?? 0;
  return { ...camera, lon: markerLon + wrapLongitude(camera.lon - markerLon) };
}

/** The state of a Skia map between frames, kept outside React so that a frame needs no render. */
export function createMapPainter(skia: SkiaApi, tileSource: TileSource): MapPainter {
  const recorder = skia.PictureRecorder();
  let state: PainterState | null = null;

  function paintMap() {
    if (!state) return;
    const { scene, frame, renderer, tileLoader } = state;
    const { content, size, scale } = scene;
    const viewport = getViewport(size, scale);
    const camera = scene.isInteractive ? wrapCameraToMarkers(frame.camera, content) : frame.camera;
    const tileLevel = tileLoader.requestTiles({ ...frame, camera }, viewport);
    const picture = recordPicture(recorder, size, scale, (canvas) =>
      renderer.drawMap(canvas, { ...frame, camera, tileLevel }, viewport, tileLoader.getTileImage),
    );
    scene.showPicture(picture);
  }

  function setScene(scene: MapScene) {
    const { content } = scene;
    const { theme } = content;
    const previous = state;
    const renderer =
      previous?.scene.content === content ? previous.renderer : createMapRenderer(skia, content);
    const tileLoader =
      previous?.scene.content.theme === theme
        ? previous.tileLoader
        : createTileLoader({ skia, tileSource, theme, onLoad: paintMap });
    const frame = previous?.scene.frame === scene.frame ? previous.frame : scene.frame;
    state = { scene, frame, renderer, tileLoader };
    if (previous?.renderer !== renderer) previous?.renderer.dispose();
    if (previous?.tileLoader !== tileLoader) previous?.tileLoader.dispose();
    paintMap();
  }

  function showFrame(frame: MapFrame) {
    if (state) state.frame = frame;
    paintMap();
  }

  function moveCamera(getCamera: (camera: Camera, viewport: Size, scale: number) => Camera) {
    if (!state) return;
    const { size, scale } = state.scene;
    const camera = getCamera(state.frame.camera, getViewport(size, scale), scale);
    showFrame({ ...state.frame, camera, tileLevel: getStillTileLevel(camera.zoom, scale) });
  }

  return {
    setScene,
    showFrame,
    clearScene() {
      state?.renderer.dispose();
      state?.tileLoader.dispose();
      state = null;
    },
    panBy: (offset) =>
      moveCamera((camera, viewport, scale) =>
        panCamera(camera, getViewportPoint(offset, scale), viewport),
      ),
    zoomBy: (levelCount, focalPoint) =>
      moveCamera((camera, viewport, scale) =>
        zoomCamera(camera, levelCount, getViewportPoint(focalPoint, scale), viewport),
      ),
    getCoordinates(point) {
      if (!state) return null;
      const { size, scale } = state.scene;
      const { lat, lon } = unprojectFromScreen(
        getViewportPoint(point, scale),
        state.frame.camera,
        getViewport(size, scale),
      );
      return { lat, lon: wrapLongitude(lon) };
    },
  };
}
