export type Orientation = 'vertical' | 'horizontal';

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
