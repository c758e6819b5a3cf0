import { MAX_STOP_COUNT, VEHICLES, type Position, type ProjectDocument } from '@/types';

import { buildDocument } from '../builders';

/** A point on a spiral over Europe. Whole values of `progress` are the stops. */
function getSpiralPosition(progress: number): Position {
  const angle = progress * 0.21;
  const bend = 0.05 * Math.sin(progress * Math.PI * 9);
  return [
    12 + (3 + progress * 0.12 + bend) * Math.cos(angle),
    48 + (2 + progress * 0.07 + bend) * Math.sin(angle),
  ];
}

/** The largest trip: 100 stops with two photos each, joined by winding legs. */
export function buildLongTrip(legPointCount: number): ProjectDocument {
  const outlines = Array.from({ length: MAX_STOP_COUNT }, (_, stopIndex) => {
    const [lon, lat] = getSpiralPosition(stopIndex);
    const geometry = Array.from({ length: legPointCount }, (_point, pointIndex) =>
      getSpiralPosition(stopIndex - 1 + pointIndex / (legPointCount - 1)),
    );
    const caption = stopIndex % 5 === 0 ? 'We walked all day and watched the fog roll in' : '';
    const leg = { vehicle: VEHICLES[stopIndex % VEHICLES.length]!, geometry };
    return { lon, lat, caption, photoCount: 2, leg };
  });
  return buildDocument(outlines);
}
