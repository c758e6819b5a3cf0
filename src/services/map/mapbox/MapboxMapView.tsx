import { MapView } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';

import type { Point } from '@/flyover/types';
import { wrapLongitude } from '@/journey/geometry/sphere';
import { spacing } from '@/styles/tokens';

import { getStyleUrl } from '../../tiles/mapboxStyles';
import type { MapViewProps } from '../MapProvider';
import { zoomCamera } from '../moveCamera';
import { getScreenZoom, getViewport, getViewportPoint } from '../viewport';
import { FrameCamera } from './FrameCamera';
import { RouteLayers } from './RouteLayers';
import { SpriteLayers } from './SpriteLayers';

/** Android never reports a style that fails to load. */
export const STYLE_TIMEOUT_MS = 5000;

/** The attribution button sits beside the logo, which leaves the right corner to the overlay. */
const LOGO_WIDTH = 92;

interface MapboxMapViewProps extends MapViewProps {
  /** Must be memoized. */
  onStyleFailure: () => void;
}

/** Mount it anew for each theme, so that each style gets its own timeout. */
export function MapboxMapView(props: MapboxMapViewProps) {
  const { ref, content, frame, size, scale, bottomInset = 0, onPress, onStyleFailure } = props;
  const mapRef = useRef<MapView>(null);
  const [frameStore] = useState(() => createStore(() => ({ frame })));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const isInteractive = onPress !== undefined;
  const creditBottom = bottomInset + spacing.sm;

  // The camera's own `scaleBy` takes points on iOS and pixels on Android.
  async function zoomBy(levelCount: number, focalPoint: Point) {
    const map = mapRef.current;
    if (!map || !isStyleLoaded) return;
    const [[lon, lat], screenZoom] = await Promise.all([map.getCenter(), map.getZoom()]);
    const camera = zoomCamera(
      { lon: lon!, lat: lat!, zoom: getScreenZoom(screenZoom, 1 / scale) },
      levelCount,
      getViewportPoint(focalPoint, scale),
      getViewport(size, scale),
    );
    frameStore.setState((state) => ({ frame: { ...state.frame, camera } }));
  }

  useImperativeHandle(ref, () => ({
    showFrame: (nextFrame) => frameStore.setState({ frame: nextFrame }),
    zoomBy,
  }));
  useLayoutEffect(() => frameStore.setState({ frame }), [frameStore, frame]);

  useEffect(() => {
    if (isStyleLoaded) return;
    const timer = setTimeout(onStyleFailure, STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStyleLoaded, onStyleFailure]);

  return (
    <MapView
      ref={mapRef}
      style={size}
      styleURL={getStyleUrl(content.theme)}
      projection="mercator"
      // An Android SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      logoPosition={{ bottom: creditBottom, left: spacing.lg }}
      attributionEnabled
      attributionPosition={{ bottom: creditBottom, left: spacing.lg + LOGO_WIDTH }}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      // Once the style has loaded, iOS reports each missing tile through this event.
      onMapLoadingError={isStyleLoaded ? undefined : onStyleFailure}
      onPress={({ geometry }) => {
        const [lon, lat] = geometry.coordinates;
        onPress?.({ lat: lat!, lon: wrapLongitude(lon!) });
      }}
    >
      <FrameCamera frameStore={frameStore} scale={scale} isStyleLoaded={isStyleLoaded} />
      <RouteLayers
        routes={content.routes}
        frameStore={frameStore}
        theme={content.theme}
        scale={scale}
      />
      <SpriteLayers content={content} frameStore={frameStore} scale={scale} />
    </MapView>
  );
}
