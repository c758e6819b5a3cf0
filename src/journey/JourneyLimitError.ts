import { MAX_PHOTO_COUNT, MAX_STOP_COUNT } from '@/types';

export type JourneyLimit = 'photos' | 'stops';

const MAX_COUNTS: Record<JourneyLimit, number> = { photos: MAX_PHOTO_COUNT, stops: MAX_STOP_COUNT };

export class JourneyLimitError extends Error {
  readonly limit: JourneyLimit;

  constructor(limit: JourneyLimit, count: number) {
    super(`The count of ${limit}, ${count}, exceeds the limit of ${MAX_COUNTS[limit]}`);
    this.name = 'JourneyLimitError';
    this.limit = limit;
  }
}

export function assertWithinLimit(limit: JourneyLimit, count: number): void {
  if (count > MAX_COUNTS[limit]) throw new JourneyLimitError(limit, count);
}
