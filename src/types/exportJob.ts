export const ORIENTATIONS = ['vertical', 'horizontal'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export type FrameRate = 30 | 60;

export type ExportFailure = 'interrupted' | 'storageFull' | 'encoderFailed' | 'renderFailed';

export interface ExportJob {
  id: string;
  projectId: string;
  orientation: Orientation;
  fps: FrameRate;
  status: 'queued' | 'rendering' | 'done' | 'failed' | 'cancelled';
  /** From 0 to 1. */
  progress: number;
  outputUri: string | null;
  error: ExportFailure | null;
}
