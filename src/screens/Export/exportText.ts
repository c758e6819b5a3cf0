import { formatCount } from '@/formatting/text';
import type { ExportStep, FrameSubject } from '@/services/export/ExportStep';
import { getVideoFormat } from '@/services/export/videoFormat';
import type { Orientation } from '@/types';

export type ProgressStep = Exclude<ExportStep, { kind: 'warning' }>;

export const ORIENTATION_LABELS: Record<Orientation, string> = {
  vertical: 'Vertical',
  horizontal: 'Horizontal',
};

export function formatResolution(orientation: Orientation): string {
  const { width, height } = getVideoFormat(orientation, 30);
  return `${width} × ${height}`;
}

export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / 1_000_000)} MB`;
}

/** Rounded coarsely, so that the text does not flicker. */
function formatTimeLeft(seconds: number | null): string {
  if (seconds === null) return 'Working out the time left…';
  if (seconds < 5) return 'Almost done';
  if (seconds <= 55) return `About ${Math.ceil(seconds / 5) * 5} seconds left`;
  return `About ${formatCount(Math.round(seconds / 60), 'minute')} left`;
}

function describeSubject(subject: FrameSubject): string {
  switch (subject.kind) {
    case 'opening':
      return 'Setting off';
    case 'move':
      return `On the way to ${subject.placeName}`;
    case 'dwell':
      return `At ${subject.placeName}`;
    case 'closing':
      return 'Looking back on the trip';
  }
}

export function describeStep(step: ProgressStep): {
  title: string;
  detail: string;
  timeLeft?: string;
} {
  switch (step.kind) {
    case 'lookups':
      return {
        title: 'Finding names and roads',
        detail: `${step.remainingCount} to go. If you export now, the video shows coordinates and straight lines instead.`,
      };
    case 'photos':
      return { title: 'Preparing photos', detail: 'Your photos stay on this phone.' };
    case 'tiles':
      return { title: 'Getting the map', detail: 'Downloading the map along your route.' };
    case 'frames':
      return {
        title: 'Making your reel',
        detail: describeSubject(step.subject),
        timeLeft: formatTimeLeft(step.remainingSeconds),
      };
  }
}
