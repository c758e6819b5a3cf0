import { useImperativeHandle, useLayoutEffect, type ComponentType } from 'react';
import { View } from 'react-native';

import type { MapFrame } from '@/flyover/types';
import type { MapContent } from '@/rendering/types';
import type { MapViewProps } from '@/services/map/MapProvider';
import type { Coordinates } from '@/types';

export interface MapRecording {
  MapView: ComponentType<MapViewProps>;
  /** Each frame shown, from the `frame` prop or from `showFrame`. */
  frames: MapFrame[];
  /** Each content shown, with its GeoJSON. */
  contents: MapContent[];
  /** The props of each React render. */
  renders: MapViewProps[];
  /** The `levelCount` of each `zoomBy` call. */
  zoomSteps: number[];
  /** Taps the interactive map that rendered last. Call it inside `act`. */
  pressMap(coordinates: Coordinates): void;
}

/** A `MapView` that draws nothing and records the camera moves and GeoJSON that it is given. */
export function createRecordingMapView(): MapRecording {
  const frames: MapFrame[] = [];
  const contents: MapContent[] = [];
  const renders: MapViewProps[] = [];
  const zoomSteps: number[] = [];

  function RecordingMapView(props: MapViewProps) {
    const { ref, content, frame, size } = props;
    useLayoutEffect(() => void renders.push(props));
    useLayoutEffect(() => void contents.push(content), [content]);
    useLayoutEffect(() => void frames.push(frame), [frame]);
    useImperativeHandle(ref, () => ({
      showFrame: (nextFrame) => void frames.push(nextFrame),
      zoomBy: (levelCount) => void zoomSteps.push(levelCount),
    }));
    return <View testID="map-view" style={size} />;
  }

  function pressMap(coordinates: Coordinates) {
    const onPress = renders.findLast((props) => props.onPress)?.onPress;
    if (!onPress) throw new Error('No MapView has rendered with an onPress prop');
    onPress(coordinates);
  }

  return { MapView: RecordingMapView, frames, contents, renders, zoomSteps, pressMap };
}
