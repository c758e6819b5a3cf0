import { useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schedule } from '@/flyover/buildSchedule';
import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import { getFrameState } from '@/flyover/getFrameState';
import { createOverlayRenderer } from '@/rendering/createOverlayRenderer';
import type { MapContent, VideoFonts } from '@/rendering/types';
import type { PictureViewHandle } from '@/services/graphics/Graphics';
import type { MapViewHandle } from '@/services/map/MapProvider';
import { useApp } from '@/stores/AppContext';
import type { ProjectDocument } from '@/types';

import {
  createOverlayPainter,
  type OverlayPainter,
  type OverlayScene,
} from './createOverlayPainter';
import type { Playback } from './createPlayback';

interface PreviewStageProps {
  document: ProjectDocument;
  schedule: Schedule;
  content: MapContent;
  fonts: VideoFonts;
  playback: Playback;
  scale: number;
  /** Out of focus the stage keeps its last picture and frees its photos for the export. */
  isFocused: boolean;
}

/** The live map under the export's overlay. Each frame reaches both through their handles. */
export function PreviewStage(props: PreviewStageProps) {
  const { document, schedule, content, fonts, playback, scale, isFocused } = props;
  const { services, formatter } = useApp();
  const { skia, PictureView } = services.graphics;
  const { MapView } = services.mapProvider;
  const { credit } = services.tileSource;
  const mapRef = useRef<MapViewHandle>(null);
  const pictureViewRef = useRef<PictureViewHandle>(null);
  const painterRef = useRef<OverlayPainter | null>(null);

  const size = useMemo(() => {
    const { width, height } = FRAME_LAYOUTS[schedule.orientation].size;
    return { width: width * scale, height: height * scale };
  }, [schedule.orientation, scale]);
  const firstFrame = useMemo(
    () => getFrameState(schedule, playback.getState().timeSeconds).map,
    [schedule, playback],
  );

  useLayoutEffect(() => {
    const { endBuffering } = playback.getState();
    painterRef.current = isFocused ? createOverlayPainter(services, endBuffering) : null;
    return painterRef.current?.dispose;
  }, [services, playback, isFocused]);

  useLayoutEffect(() => {
    const painter = painterRef.current;
    if (!isFocused || !painter) return;
    const plan = schedule;
    const scene: OverlayScene = {
      renderer: createOverlayRenderer({ skia, fonts, document, plan, formatter, credit }),
      plan,
      size,
      scale,
      showPicture: (picture) => pictureViewRef.current?.showPicture(picture),
    };
    const showTime = (timeSeconds: number) => {
      const state = getFrameState(schedule, timeSeconds);
      mapRef.current?.showFrame(state.map);
      painter.paintFrame(scene, state);
    };

    showTime(playback.getState().timeSeconds);
    const unsubscribe = playback.subscribe(({ timeSeconds }, previous) => {
      if (timeSeconds !== previous.timeSeconds) showTime(timeSeconds);
    });
    return () => {
      unsubscribe();
      painter.clearScene();
      scene.renderer.dispose();
    };
  }, [skia, fonts, document, schedule, formatter, credit, size, scale, playback, isFocused]);

  return (
    <>
      <MapView
        ref={mapRef}
        content={content}
        frame={firstFrame}
        size={size}
        scale={scale}
        hasCreditOverlay
      />
      <View style={styles.overlay}>
        <PictureView ref={pictureViewRef} size={size} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
