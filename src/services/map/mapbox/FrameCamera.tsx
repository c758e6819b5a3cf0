import { Camera as MapboxCamera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';

import type { Camera } from '@/flyover/types';
import { wrapLongitude } from '@/journey/geometry/sphere';

import { MAX_ZOOM } from '../moveCamera';
import { getScreenZoom } from '../viewport';
import type { FrameStore } from './frameStore';

interface FrameCameraProps {
  frameStore: FrameStore;
  scale: number;
  isStyleLoaded: boolean;
}

/** Without mode `none`, Android starts an animation even for a duration of 0. */
function getCameraStop({ lon, lat, zoom }: Camera, scale: number): CameraStop {
  return {
    centerCoordinate: [wrapLongitude(lon), lat],
    zoomLevel: getScreenZoom(zoom, scale),
    animationMode: 'none',
    animationDuration: 0,
  };
}

export function FrameCamera({ frameStore, scale, isStyleLoaded }: FrameCameraProps) {
  const cameraRef = useRef<MapboxCamera>(null);
  const [initialStop] = useState(() => getCameraStop(frameStore.getState().frame.camera, scale));

  // Android can lose a camera that is set before the map loads, so `isStyleLoaded` sends it again.
  // An equal camera is sent too, because the user may have moved the map since the previous one.
  useEffect(() => {
    const sendCamera = () =>
      cameraRef.current?.setCamera(getCameraStop(frameStore.getState().frame.camera, scale));
    sendCamera();
    return frameStore.subscribe(sendCamera);
  }, [frameStore, scale, isStyleLoaded]);

  return <MapboxCamera ref={cameraRef} defaultSettings={initialStop} maxZoomLevel={MAX_ZOOM} />;
}
