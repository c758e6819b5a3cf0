import { isAdministrativeAreaName, simplifyName } from './nameWording';
import { listValues, type NominatimResult } from './NominatimResult';
import { selectLandscapeName } from './selectSpot';

/** In order of how likely a traveller is to know the name. */
const CITY_PART_KEYS = [
  'suburb',
  'quarter',
  'neighbourhood',
  'city_district',
  'borough',
  'district',
];
const RURAL_KEYS = ['hamlet', 'village', 'locality'];

/** "Paris 20e Arrondissement", "Ward 58", "Zone 2b". */
const NUMBERED_AREA = /\d/;

/** Lower is better: a proper name, then an administrative unit, then a numbered one. */
function rankAreaName(value: string): number {
  if (NUMBERED_AREA.test(simplifyName(value))) return 2;
  return isAdministrativeAreaName(value) ? 1 : 0;
}

/** The part of `city` that contains the result. A small settlement is its own area. */
export function selectArea(result: NominatimResult, city: string | null): string | null {
  const { address } = result;
  const listOtherNames = (keys: string[]) =>
    listValues(address, keys).filter((value) => simplifyName(value) !== city);

  const [cityPart] = listOtherNames(CITY_PART_KEYS).sort(
    (first, second) => rankAreaName(first) - rankAreaName(second),
  );
  // `town` and `city` remain only where the metropolis replaced them; elsewhere they enclose `city`.
  const isSettlementCity = listValues(address, ['village', 'hamlet', 'town']).some(
    (value) => simplifyName(value) === city,
  );
  const [settlement] = listOtherNames([
    ...RURAL_KEYS,
    ...(isSettlementCity ? [] : ['town', 'city']),
  ]);
  const area =
    cityPart ?? selectLandscapeName(result) ?? settlement ?? address.hamlet ?? address.village;
  return area ? simplifyName(area) : null;
}
