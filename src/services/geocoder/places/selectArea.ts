import { isAdministrativeAreaName, simplifyName } from './nameWording';
import { listValues, type NominatimResult } from './NominatimResult';
import { selectMetropolis } from './selectMetropolis';
import { selectDestinationName } from './selectSpot';

/** In order of how likely a traveller is to know the name. */
const CITY_PART_KEYS = [
  'suburb',
  'quarter',
  'neighbourhood',
  'city_district',
  'borough',
  'district',
];
/** In the United States, a `suburb` is as large as Manhattan. */
const US_CITY_PART_KEYS = ['neighbourhood', 'quarter', ...CITY_PART_KEYS];
const RURAL_KEYS = ['hamlet', 'village', 'locality'];

/** "Paris 20e Arrondissement", "Ward 58", "Municipio Roma I", "IX. kerület". */
const NUMBERED_AREA = /\d|(?:^| )[IVX]+\.?(?: |$)/;

/** A unit that is named after three or more places: "Venezia-Murano-Burano". */
const COMBINED_AREA = /^(?!Saint)[A-Z][^ -]+(?:-[A-Z][^ -]+){2,}$/;

/** Lower is better: a proper name, then an administrative unit, then a numbered one. */
function rankAreaName(value: string): number {
  if (NUMBERED_AREA.test(simplifyName(value))) return 2;
  return isAdministrativeAreaName(value) || COMBINED_AREA.test(value) ? 1 : 0;
}

/** "Stari grad" for "Beograd (Stari grad)". Not for a settlement, as in "Halle (Saale)". */
function removeCityPrefix(value: string, city: string | null): string {
  const prefix = `${city} (`;
  return value.startsWith(prefix) && value.endsWith(')') ? value.slice(prefix.length, -1) : value;
}

/** The part of `city` that contains the result. A small settlement is its own area. */
export function selectArea(result: NominatimResult, city: string | null): string | null {
  const { address } = result;
  const differsFromCity = (value: string) => simplifyName(value) !== city;
  const settlements = listValues(address, ['village', 'town', 'city']);
  const cityPartKeys = address.country_code === 'us' ? US_CITY_PART_KEYS : CITY_PART_KEYS;
  const cityParts = listValues(address, cityPartKeys)
    .map((value) => (settlements.includes(value) ? value : removeCityPrefix(value, city)))
    .filter(differsFromCity);
  const bestRank = Math.min(...cityParts.map(rankAreaName));
  const cityPart = cityParts.find((value) => rankAreaName(value) === bestRank);

  // Inside a metropolis, `town` and `city` are its districts; elsewhere they enclose `city`.
  const districtKeys = selectMetropolis(result) === null ? [] : ['town', 'city'];
  const settlement = listValues(address, [...RURAL_KEYS, ...districtKeys]).find(differsFromCity);
  const area =
    cityPart ?? selectDestinationName(result) ?? settlement ?? address.hamlet ?? address.village;
  return area ? simplifyName(area) : null;
}
