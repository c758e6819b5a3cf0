import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentType,
} from 'react';

import type { MapViewHandle, MapViewProps } from '../MapProvider';
import { MapboxMapView } from './MapboxMapView';

interface LiveMapOptions {
  FallbackMapView: ComponentType<MapViewProps>;
  /** The token and the telemetry choice have been applied. */
  isMapboxReady: () => boolean;
}

/** Shows Mapbox, and `FallbackMapView` in its place once its style fails to load. */
export function createLiveMapView({
  FallbackMapView,
  isMapboxReady,
}: LiveMapOptions): ComponentType<MapViewProps> {
  return function LiveMapView({ ref, ...props }: MapViewProps) {
    const { frame } = props;
    const { theme } = props.content;
    const viewRef = useRef<MapViewHandle>(null);
    const latestFrameRef = useRef(frame);
    const [usesMapbox, setUsesMapbox] = useState(isMapboxReady);
    const showFallback = useCallback(() => setUsesMapbox(false), []);

    useImperativeHandle(
      ref,
      () => ({
        showFrame(nextFrame) {
          latestFrameRef.current = nextFrame;
          viewRef.current?.showFrame(nextFrame);
        },
        zoomBy: (levelCount, focalPoint) => viewRef.current?.zoomBy(levelCount, focalPoint),
      }),
      [],
    );

    useLayoutEffect(() => {
      latestFrameRef.current = frame;
    }, [frame]);

    // A view that replaces another starts from the `frame` prop, which `showFrame` has outdated.
    useLayoutEffect(() => viewRef.current?.showFrame(latestFrameRef.current), [usesMapbox, theme]);

    if (!usesMapbox) return <FallbackMapView ref={viewRef} {...props} />;
    return <MapboxMapView key={theme} ref={viewRef} {...props} onStyleFailure={showFallback} />;
  };
}
