import { isDistrictName, simplifyName } from './nameWording';
import { type Address, listValues, type NominatimResult } from './NominatimResult';

/**
 * Metropolises whose districts are tagged as cities or towns, by ISO 3166-2 code. The pattern finds
 * the name in the response, which is in the user's language; the English name is the fallback.
 */
const DIVIDED_METROPOLISES = [
  {
    codes: ['JP-13'],
    name: 'Tokyo',
    pattern: /^T[oó][kq]u?[iy]o$|^[東东]京都?$|^도쿄도?$|^Токио$/,
  },
  { codes: ['CN-BJ'], name: 'Beijing', pattern: /^P[eé][kq]u?[ií](?:ng?|m)$|^北京市?$/ },
  { codes: ['CN-SH'], name: 'Shanghai', pattern: /^Shangh?[aá][iï]$|^上海市?$/ },
  { codes: ['CN-TJ'], name: 'Tianjin', pattern: /^天津市?$/ },
  { codes: ['CN-CQ'], name: 'Chongqing', pattern: /^重[庆慶]市?$/ },
  { codes: ['CN-HK'], name: 'Hong Kong', pattern: /^Hongkong$|^香港$/ },
  { codes: ['CN-MO'], name: 'Macau', pattern: /^Macao$|^澳[門门]$/ },
  { codes: ['TR-34'], name: 'Istanbul', pattern: /^[İIE]sta[nm]bul$|^Стамбул$/ },
  { codes: ['ID-JK'], name: 'Jakarta', pattern: /^[JY]akarta$/ },
  { codes: ['PE-LMA'], name: 'Lima', pattern: /^Lima$/ },
  { codes: ['BE-BRU'], name: 'Brussels', pattern: /^Br[uü](?:ssel|xelles|selas)$/ },
  {
    codes: ['GB-WSM', 'GB-LND'],
    name: 'London',
    pattern: /^Lond(?:on|res|ra|en|yn)$|^[伦倫]敦$|^ロンドン$/,
  },
];

/** Cities that are a first-level region, so `address` can have them only as the state or province. */
// prettier-ignore
const CITY_REGION_CODES = new Set([
  'AE-DU', 'AM-ER', 'AR-C', 'AT-9', 'AZ-BA', 'BY-HM', 'CO-DC', 'CZ-10', 'DE-BE', 'DE-HH', 'EG-ALX',
  'EG-C', 'GE-TB', 'HR-21', 'HU-BU', 'IN-DL', 'KH-12', 'KR-11', 'KR-26', 'KR-27', 'KR-28', 'KZ-71',
  'KZ-75', 'MN-1', 'MX-CMX', 'MY-14', 'NO-03', 'RO-B', 'RU-MOW', 'RU-SPE', 'TH-10', 'TR-06',
  'TW-KHH', 'TW-TPE', 'UA-30', 'UZ-TK', 'VN-DN', 'VN-HN', 'VN-SG',
]);

const CITY_STATE_COUNTRY_CODES = new Set(['gi', 'hk', 'mc', 'mo', 'sg', 'va']);

function listIsoCodes(address: Address): string[] {
  return listValues(
    address,
    Object.keys(address).filter((key) => key.startsWith('ISO3166-2')),
  );
}

/** The places that enclose the settlement and that only `display_name` lists. */
function listOmittedParents({ address, displayParts }: NominatimResult): string[] {
  const settlementIndex = displayParts.lastIndexOf(
    address.city ?? address.town ?? address.suburb ?? '',
  );
  if (settlementIndex === -1) return [];
  const addressValues = Object.values(address);
  return displayParts.slice(settlementIndex + 1).filter((part) => !addressValues.includes(part));
}

function selectDividedMetropolis(result: NominatimResult): string | null {
  const { address } = result;
  // Tokyo's towns and villages are in the mountains and on distant islands.
  if (address.country_code === 'jp' && !address.city && (address.town ?? address.village)) {
    return null;
  }
  const isoCodes = listIsoCodes(address);
  const names = [
    ...listValues(address, ['state', 'province', 'region', 'state_district', 'city']),
    ...listOmittedParents(result),
  ].map(simplifyName);

  for (const { codes, name, pattern } of DIVIDED_METROPOLISES) {
    const responseName = names.find((candidate) => candidate === name || pattern.test(candidate));
    if (codes.some((code) => isoCodes.includes(code))) return responseName ?? name;
    // Old responses have no codes, and most London boroughs have their own.
    const isSameCountry = codes[0]?.slice(0, 2).toLowerCase() === address.country_code;
    const canLackCode = isoCodes.length === 0 || address.country_code === 'gb';
    if (responseName && isSameCountry && canLackCode) return responseName;
  }
  return null;
}

/** In China, `city` is often a district of a prefecture-level city. */
function selectPrefectureCity(result: NominatimResult): string | null {
  const { address } = result;
  if (address.country_code !== 'cn' || !address.city) return null;
  const city = [
    address.city,
    ...listOmittedParents(result),
    ...listValues(address, ['county', 'region', 'state_district']),
  ].find((name) => !isDistrictName(name) && !/^\d+$/.test(name));
  return city ? simplifyName(city).replace(/ City$/, '') : null;
}

function selectCityRegion({ address }: NominatimResult): string | null {
  const isCityState = CITY_STATE_COUNTRY_CODES.has(address.country_code ?? '');
  const isCityRegion = listIsoCodes(address).some((code) => CITY_REGION_CODES.has(code));
  if (isCityState && address.country) return simplifyName(address.country);
  if (!isCityRegion || (address.city && !isDistrictName(address.city))) return null;
  // A town or village in such a region is outside the built-up area.
  if (listValues(address, ['town', 'village']).some((name) => !isDistrictName(name))) return null;
  const [region] = listValues(address, ['state', 'province', 'county']);
  return region ? simplifyName(region) : null;
}

/** The name of a large city that `address.city` lacks or replaces with one of its districts. */
export function selectMetropolis(result: NominatimResult): string | null {
  return (
    selectDividedMetropolis(result) ?? selectPrefectureCity(result) ?? selectCityRegion(result)
  );
}
