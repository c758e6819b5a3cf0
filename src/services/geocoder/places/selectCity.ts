import { isDistrictName, simplifyDistrictName, simplifyName } from './nameWording';
import { type Address, listValues, type NominatimResult } from './NominatimResult';
import { selectMetropolis } from './selectMetropolis';
import { selectDestinationName, selectSightName } from './selectSpot';

const CITY_PART_KEYS = ['borough', 'city_district', 'suburb'];
const REGION_KEYS = [
  'island',
  'county',
  'state_district',
  'province',
  'state',
  'territory',
  'region',
  'archipelago',
  'country',
];

/** Census areas and the like, which nobody names as a destination. */
const UNINFORMATIVE_REGION = /^Unorgani[sz]ed |^Division No|Census Area$|Administrative Okrug$/;

/** A traveller says "Corfu", not "Corfu Regional Unit", but needs all of "Northern District". */
const REGION_WORDING =
  /^(?!North|South|East|West|Central|Federal)(.+) (?:District|Regional Unit|Regency|Tehsil)$/;

/** The smallest administrative units of Thailand, Ireland and Greece carry a settlement's name. */
const SUBDISTRICT = /Sub-?district$|^ตำบล| D?ED$|Electoral Division$|^Community of /;

/**
 * In the countryside, `city` and `town` are often a merged municipality, so the smallest settlement
 * is the real one. In a built-up area, a `village` is only a part of the city.
 */
function getSettlementKeys(address: Address): string[] {
  // Villages have neighbourhoods too, so those indicate a built-up area only beside a `city`.
  const urbanKeys = address.city ? [...CITY_PART_KEYS, 'quarter', 'neighbourhood'] : CITY_PART_KEYS;
  const isUrban = listValues(address, urbanKeys).length > 0;
  const isRegionSeat = address.city !== undefined && address.city === address.county;
  if (!isUrban && !isRegionSeat) return ['village', 'town', 'city'];
  // A British `city` above a `town` is a local government district.
  return address.country_code === 'gb' ? ['town', 'city', 'village'] : ['city', 'town', 'village'];
}

function selectSettlement(address: Address): string | null {
  const hasCityParts = listValues(address, ['borough', 'suburb']).length > 0;
  const keys = [...getSettlementKeys(address), ...(hasCityParts ? [] : ['hamlet'])];
  const settlement = listValues(address, keys).find((name) => !isDistrictName(name));
  return settlement ? simplifyName(settlement) : null;
}

/** For an address whose settlement keys hold only districts, or nothing. */
function selectDistrict(address: Address): string | null {
  const [district] = listValues(address, ['village', 'town', 'city']);
  const subdistrict = listValues(address, ['suburb', 'city_district']).find((name) =>
    SUBDISTRICT.test(name),
  );
  if (district) return simplifyDistrictName(subdistrict ?? district);

  const { municipality } = address;
  if (municipality && !isDistrictName(municipality)) return simplifyName(municipality);
  // Above a city's district, the county or state is the city. A plain suburb is a settlement.
  const hasCityDistrict =
    listValues(address, ['borough', 'city_district']).length > 0 ||
    isDistrictName(address.suburb ?? '');
  const settlement = address.hamlet ?? address.suburb;
  return settlement && !hasCityDistrict ? simplifyName(settlement) : null;
}

function selectRegion(address: Address): string | null {
  const region = listValues(address, REGION_KEYS).find((name) => !UNINFORMATIVE_REGION.test(name));
  return region ? simplifyName(region).replace(REGION_WORDING, '$1') : null;
}

/** The name that a traveller gives as the destination: a settlement, else a sight or a region. */
export function selectCity(result: NominatimResult): string | null {
  return (
    selectMetropolis(result) ??
    selectSettlement(result.address) ??
    selectDestinationName(result) ??
    selectDistrict(result.address) ??
    selectSightName(result) ??
    selectRegion(result.address)
  );
}
