import { millisecondsInHour } from 'date-fns/constants';

import type { Coordinates, Stop } from '@/types';

export interface LegEvidence {
  from: Coordinates;
  to: Coordinates;
  /** The time between the photos at the two ends, which bounds the travel time from above. */
  elapsedHours: number | null;
}

/** The elapsed time is unknown for a stop without a time, and for stops out of time order. */
export function getLegEvidence(from: Stop, to: Stop): LegEvidence {
  const elapsedMs =
    from.departedAt === null || to.arrivedAt === null ? 0 : to.arrivedAt - from.departedAt;
  return { from, to, elapsedHours: elapsedMs > 0 ? elapsedMs / millisecondsInHour : null };
}
