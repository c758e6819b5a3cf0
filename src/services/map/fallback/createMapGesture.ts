import { Gesture } from 'react-native-gesture-handler';

import type { MapViewProps } from '../MapProvider';
import type { MapPainter } from './createMapPainter';

const MAX_TAP_DISTANCE_POINTS = 10;

/** Pan, pinch and tap. They run on the JavaScript thread, which owns the painter's Skia objects. */
export function createMapGesture(painter: MapPainter, onPress: MapViewProps['onPress']) {
  const isEnabled = onPress !== undefined;
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .enabled(isEnabled)
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => painter.panBy({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .enabled(isEnabled)
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      painter.zoomBy(Math.log2(scaleChange), { x: focalX, y: focalY }),
    );
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(isEnabled)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_POINTS)
    .onStart((event) => {
      const coordinates = painter.getCoordinates(event);
      if (coordinates) onPress?.(coordinates);
    });
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
