import type { Vehicle } from '@/types';

import { getDistanceM } from '../geometry/sphere';
import type { LegEvidence } from './legEvidence';

export function inferVehicle({ from, to }: LegEvidence, defaultVehicle: Vehicle): Vehicle {
  return getDistanceM(from, to) > 700_000 ? 'plane' : defaultVehicle;
}
