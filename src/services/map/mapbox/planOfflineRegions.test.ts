import type { Position } from '@/types';

import { planOfflineRegions } from './planOfflineRegions';

function planForStops(...stopPositions: Position[]) {
  return planOfflineRegions({ stopPositions, legPositions: [] });
}

function listLongitudeRanges({ regions }: ReturnType<typeof planForStops>) {
  return regions.map(([[east], [west]]) => [Math.round(west), Math.round(east)]);
}

describe('planOfflineRegions', () => {
  test.each<[string, Position, Position, number]>([
    ['a city', [-9.22, 38.69], [-9.09, 38.77], 14],
    ['a road trip', [-124, 34], [-110, 45], 10],
    ['a long-haul trip', [-74, -34], [140, 52], 5],
  ])('lowers the zoom of %s until it fits the tile pack limit', (_name, from, to, maxZoom) => {
    expect(planForStops(from, to).maxZoom).toBe(maxZoom);
  });

  test('includes a road that leaves the box of its stops', () => {
    const leg: Position[] = [
      [0, 40],
      [5, 41],
      [1, 42],
    ];

    const plan = planOfflineRegions({ stopPositions: [leg[0]!, leg[2]!], legPositions: [leg] });

    expect(listLongitudeRanges(plan)).toEqual([[-0, 5]]);
  });

  test.each([
    ['eastward', 177, 188],
    ['westward', -172, -183],
  ])('splits an %s crossing of the antimeridian into two boxes', (_name, fromLon, toLon) => {
    expect(listLongitudeRanges(planForStops([fromLon, -18], [toLon, -14]))).toEqual([
      [177, 180],
      [-180, -172],
    ]);
  });

  test('covers the world once for a trip that circles it', () => {
    expect(listLongitudeRanges(planForStops([0, 51], [365, 52]))).toEqual([[-180, 180]]);
  });
});
