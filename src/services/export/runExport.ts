import type { SkCanvas } from '@shopify/react-native-skia';

import { buildSchedule } from '@/flyover/buildSchedule';
import { buildTiming } from '@/flyover/buildTiming';
import { planTiles } from '@/flyover/tiles';
import type { ExportFailure, FrameRate, Orientation, ProjectDocument } from '@/types';

import { rejectOnAbort } from '../abort';
import type { Services } from '../Services';
import { VideoEncoderError } from '../videoEncoder/VideoEncoder';
import { createScene } from './createScene';
import { estimateRemainingSeconds, getFrameSubject } from './describeProgress';
import { downloadTiles } from './downloadTiles';
import { encodeVideo } from './encodeVideo';
import type { ExportOmissions, ExportStep, WarningAnswer } from './ExportStep';
import { loadVideoPhotos, type VideoJpegs } from './loadVideoPhotos';
import { getRequiredBytes } from './videoFormat';

/** In video time, so that the thumbnail costs a fixed share of the export on any phone. */
const THUMBNAIL_INTERVAL_SECONDS = 0.5;

export type ExportServices = Pick<
  Services,
  'device' | 'exportFiles' | 'graphics' | 'photoLibrary' | 'tileSource' | 'videoEncoder'
>;

/** Draws the latest frame in points. It is valid only during the call that receives it. */
export type FrameDrawer = (canvas: SkCanvas) => void;

export interface RunExportOptions {
  services: ExportServices;
  document: ProjectDocument;
  orientation: Orientation;
  fps: FrameRate;
  signal: AbortSignal;
  onStep: (step: ExportStep) => void;
  onFrame: (drawFrame: FrameDrawer) => void;
  /** Asked before rendering, when tiles or photos could not be loaded. */
  confirmOmissions: (omissions: ExportOmissions) => Promise<WarningAnswer>;
}

export interface ExportResult {
  outputUri: string;
  durationSeconds: number;
  omissions: ExportOmissions;
}

export function getExportFailure(error: unknown): ExportFailure {
  if (!(error instanceof VideoEncoderError)) return 'renderFailed';
  return error.code === 'storageFull' || error.code === 'interrupted'
    ? error.code
    : 'encoderFailed';
}

function checkFreeSpace({ services, document, fps }: RunExportOptions) {
  const requiredBytes = getRequiredBytes(buildTiming(document.journey).durationSeconds, fps);
  const availableBytes = services.exportFiles.getAvailableBytes();
  if (availableBytes >= requiredBytes) return;
  const message = `availableBytes ${availableBytes} is below requiredBytes ${requiredBytes}`;
  throw new VideoEncoderError('storageFull', message);
}

async function loadInputs(options: RunExportOptions, jpegs: VideoJpegs) {
  const { services, document, orientation, fps, signal, onStep } = options;
  const { journey, omittedPhotos } = await loadVideoPhotos({
    photoLibrary: services.photoLibrary,
    document,
    jpegs,
    signal,
    onProgress: (progress) => onStep({ kind: 'photos', progress }),
  });

  onStep({ kind: 'tiles', progress: 0 });
  const schedule = buildSchedule(journey, orientation);
  const tiles = planTiles(schedule, fps);
  const download = downloadTiles({
    skia: services.graphics.skia,
    tileSource: services.tileSource,
    theme: document.project.mapTheme,
    tiles,
    signal,
    onProgress: (progress) => onStep({ kind: 'tiles', progress }),
  });
  const missingTileCount = (await rejectOnAbort(download, signal)).length;
  const omissions = { missingTileCount, tileCount: tiles.length, omittedPhotos };
  return { journey, schedule, jpegs, omissions };
}

/** A deleted photo needs no answer, because another attempt cannot bring it back. */
function needsConfirmation({ missingTileCount, omittedPhotos }: ExportOmissions): boolean {
  return missingTileCount > 0 || omittedPhotos.some(({ reason }) => reason === 'unavailable');
}

async function loadConfirmedInputs(options: RunExportOptions) {
  const jpegs: VideoJpegs = { cards: new Map(), markers: new Map() };
  for (;;) {
    const inputs = await loadInputs(options, jpegs);
    if (!needsConfirmation(inputs.omissions)) return inputs;
    const answer = await rejectOnAbort(options.confirmOmissions(inputs.omissions), options.signal);
    if (answer === 'continue') return inputs;
  }
}

/** Loads the video's photos and tiles, then renders it. Rejects on a failure and at the abort. */
export async function runExport(options: RunExportOptions): Promise<ExportResult> {
  const { services, fps, signal, onStep, onFrame } = options;
  const { project } = options.document;
  checkFreeSpace(options);
  const { journey, schedule, jpegs, omissions } = await loadConfirmedInputs(options);

  onStep({ kind: 'frames', progress: 0, subject: { kind: 'opening' }, remainingSeconds: null });
  const outputUri = services.exportFiles.createVideoUri(project.title);
  const document = { project, journey };
  // The fonts are cached. Loading them first leaves `createScene` no call that can hang.
  await rejectOnAbort(services.graphics.loadFonts(), signal);
  const scene = await createScene({ services, document, plan: schedule, jpegs });
  const startTime = Date.now();
  let nextThumbnailSeconds = 0;
  try {
    await encodeVideo({
      services,
      scene,
      schedule,
      fps,
      outputUri,
      signal,
      onProgress(progress, state) {
        onStep({
          kind: 'frames',
          progress,
          subject: getFrameSubject(schedule.segments[state.segmentIndex]!, journey.stops),
          remainingSeconds: estimateRemainingSeconds((Date.now() - startTime) / 1000, progress),
        });
        if (state.timeSeconds < nextThumbnailSeconds) return;
        nextThumbnailSeconds = state.timeSeconds + THUMBNAIL_INTERVAL_SECONDS;
        onFrame((canvas) => scene.drawFrame(canvas, state));
      },
    });
  } finally {
    scene.dispose();
  }
  return { outputUri, durationSeconds: schedule.durationSeconds, omissions };
}
