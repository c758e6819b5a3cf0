import { selectFirstName, simplifyName } from './nameWording';
import { listValues, type NominatimResult } from './NominatimResult';

/** A pattern on `type` for each `category`. */
type TagFilter = Partial<Record<string, RegExp>>;

/** Features that are a destination of their own. */
const DESTINATION_TAGS: TagFilter = {
  aeroway: /^aerodrome$/,
  boundary: /^(national_park|protected_area)$/,
  leisure: /^nature_reserve$/,
  natural: /^(?!tree|shrub|stone)/,
  place: /^(island|islet|archipelago|sea|ocean)$/,
  water: /./,
  waterway: /^waterfall$/,
};

/** Outside any settlement, these say more about a stop than its county does. */
const SIGHT_TAGS: TagFilter = {
  highway: /^trailhead$/,
  historic: /^(archaeological_site|castle|fort|monastery|ruins)$/,
  man_made: /^(lighthouse|observatory)$/,
  tourism: /^(attraction|museum|theme_park|viewpoint)$/,
};

/** Objects that travellers visit. The nearest object is as often a bench, a shop or a house. */
const LANDMARK_TAGS: TagFilter = {
  aerialway: /^station$/,
  aeroway: /^terminal$/,
  amenity:
    /^(arts_centre|bar|cafe|casino|ferry_terminal|fountain|library|marketplace|monastery|place_of_worship|planetarium|pub|public_bath|restaurant|theatre|townhall|university)$/,
  building:
    /^(castle|cathedral|church|mosque|museum|palace|shrine|stadium|synagogue|temple|train_station)$/,
  highway: /^(pedestrian|trailhead)$/,
  historic: /^(?!boundary_stone|milestone|wayside_)/,
  leisure: /^(beach_resort|garden|golf_course|marina|park|stadium|water_park)$/,
  man_made: /^(bridge|lighthouse|observatory|pier|tower|windmill)$/,
  place: /^square$/,
  railway: /^(halt|station)$/,
  shop: /^(department_store|mall)$/,
  tourism: /^(?!apartment|chalet|guest_house|information)/,
};

/** Where even the street's name would reveal someone's home. */
const HOME_TAGS: TagFilter = {
  building:
    /^(apartments|bungalow|cabin|detached|farm|house|residential|semidetached_house|terrace)$/,
  highway: /^(living_street|residential|service)$/,
  place: /^(farm|house|houses|isolated_dwelling)$/,
};

/** Old responses have no `category`, and name the object under one of these address keys. */
const LANDMARK_ADDRESS_KEYS = ['tourism', 'attraction', 'historic', 'museum', 'viewpoint'];

function hasTag({ category, type }: NominatimResult, filter: TagFilter): boolean {
  return filter[category]?.test(type) ?? false;
}

/** A house number or a road number: "12b", "A 4", "GI-627". */
const NUMBER_NAME = /^(?:[A-Z]{1,3}[ -]?)?\d[\d\s/-]*[a-zA-Z]?$/;

/** Splits on fewer separators than `selectFirstName`, because a landmark's name can contain them. */
function selectObjectName(name: string | null | undefined): string | null {
  const firstName = name?.split(/;| \/ /)[0]?.trim();
  return firstName && !NUMBER_NAME.test(firstName) ? firstName : null;
}

function selectLandmarkName(result: NominatimResult): string | null {
  if (hasTag(result, LANDMARK_TAGS)) return selectObjectName(result.name);
  if (result.category !== '') return null;
  return selectObjectName(listValues(result.address, LANDMARK_ADDRESS_KEYS)[0]);
}

/** The name of a park, an airport or a natural feature. */
export function selectDestinationName(result: NominatimResult): string | null {
  return result.name && hasTag(result, DESTINATION_TAGS) ? selectFirstName(result.name) : null;
}

export function selectSightName(result: NominatimResult): string | null {
  return hasTag(result, SIGHT_TAGS) ? selectObjectName(result.name) : null;
}

/** The landmark at a reverse lookup's coordinates, else the street, and never a private address. */
export function selectSpot(result: NominatimResult): string | null {
  const { address } = result;
  const isHome = hasTag(result, HOME_TAGS) || (!result.name && address.house_number !== undefined);
  const street = isHome ? null : (address.pedestrian ?? address.road);
  return selectDestinationName(result) ?? selectLandmarkName(result) ?? selectObjectName(street);
}

/** The name of whatever the user searched for. A house is named by its street. */
export function selectSearchName(result: NominatimResult): string | null {
  const { address, category, type } = result;
  // Old responses have no `name`.
  const name = result.name ?? address[type];
  const isSettlement = category === 'boundary' || category === 'place';
  if (name && isSettlement && !hasTag(result, HOME_TAGS)) return simplifyName(name);
  return selectObjectName(name) ?? selectObjectName(address.road);
}
