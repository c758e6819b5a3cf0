import type { OmittedPhoto } from './loadVideoPhotos';

/** What the video will lack. */
export interface ExportOmissions {
  missingTileCount: number;
  tileCount: number;
  omittedPhotos: OmittedPhoto[];
}

/** The part of the video that is being rendered. */
export type FrameSubject =
  { kind: 'opening' | 'closing' } | { kind: 'move' | 'dwell'; placeName: string };

/** What a running job is doing. Each `progress` is that step's own, from 0 to 1. */
export type ExportStep =
  | { kind: 'lookups'; progress: number; remainingCount: number }
  | { kind: 'photos' | 'tiles'; progress: number }
  | { kind: 'warning'; omissions: ExportOmissions }
  | {
      kind: 'frames';
      progress: number;
      subject: FrameSubject;
      /** Null until enough frames are rendered for an estimate. */
      remainingSeconds: number | null;
    };

export type WarningAnswer = 'retry' | 'continue';
