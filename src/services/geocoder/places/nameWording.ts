/** Matches one of `prefixes` or `suffixes`, which are regular expressions. */
function createWordingPattern(prefixes: string[], suffixes: string[]): RegExp {
  return new RegExp(`^(?:${prefixes.join('|')})(?=.)|(?:${suffixes.join('|')})$`, 'i');
}

/** The legal form of a settlement. The rest of the value is the settlement's name. */
const MUNICIPAL_WORDING = createWordingPattern(
  [
    '(?:The )?(?:City|Town|Village|(?:City |Town |District |Resort )?Municipality|Royal Borough|Borough|(?:Special )?Capital (?:City|Region|District)|Special Region) of ',
    'Greater |(?:Gran |Grand |Grande |Groß-|大|グレーター・)(?=Lond|伦敦|倫敦|ロンドン)',
    'Ville de |Commune de |Région de (?=Bruxelles)|Comune di |Munic[ií]pio de |Municipiul ',
    '(?:Perímetro Urbano|Zona Urbana|Área Urbana)(?: de)? |Ciudad Autónoma de ',
    '(?:Stadt|Markt)?gemeinde |Landeshauptstadt |Hansestadt |Gemeente ',
    'Grad |Град |Hlavní město |Mesto |(?:Mestna )?občina |Općina |Opština |Bashkia ',
    'город |городской округ |Thành phố |Thị (?:xã|trấn) |Daerah Khusus Ibukota |Krong ',
    'เทศบาล(?:นคร|เมือง|ตำบล)',
  ],
  [
    ' (?:(?:City|Town|Subdistrict|Metropolitan|Local) )?Municipality| City Council',
    ' (?:City|Municipal) Corporation',
    ' (?:(?:Sub-)?Metropolitan|Special) City| Capital (?:City|District)|-Capitale?|,? Distrito Capital',
    ' kommune?| kunta| linn| ciudad|-si',
  ],
);

/** A unit that contains several settlements, and hides the one where the traveller stands. */
const DISTRICT_WORDING = createWordingPattern(
  [
    '(?:The )?(?:Municipal Unit|Municipal District|Municipal Borough District|Rural Municipality|District|Township|Shire|Community) of ',
    '(?:Electoral )?Area [A-Z]\\b|Unorganized ',
    'Δημοτική (?:Ενότητα|Κοινότητα) |Δήμος |Κοινότητα ',
    'Distrito de |Distrito |Partido de |Departamento |Parroquia |Cantón |Gmina ',
    'Verwaltungsgemeinschaft |Samtgemeinde |Amt |Kreis |Bezirk ',
    'Kecamatan |Kabupaten |Huyện |Xã |Cercle de |Pachalik de |Caïdat de |อำเภอ',
  ],
  [
    ' (?:Municipal Unit|(?:Municipal |Rural )?District|(?:Charter )?Township|County|Parish|Community|Regency|Rural Municipality|Regional|Shire(?: Council)?|Tehsil|Taluka?)',
    ' (?:сельское|городское) поселение| сельсовет| район| округ| громада| Rural Settlement',
    ' vald| pagasts| seutukunta|区|區|县|縣',
  ],
);

/** The legal form of a part of a city. */
const AREA_WORDING = createWordingPattern(
  [
    'KG |Katastralgemeinde |Ortsbezirk |Stadtbezirk |Gradska četvrt |Mjesni odbor |Četrtna skupnost |obvod |Mestská časť |Městská část ',
    'Quartier (?:du |de (?!la |l.))|(?:Rione|Quartiere) [IVXL]+ ',
    'London Borough of |Community of |Phường |ตำบล|แขวง',
  ],
  [
    ' Sub-?district| Ward| Mahallesi| stadsdelsområde| distrikt| linnaosa',
    '(?: Urban| Rural)? (?:D?ED|Electoral Division)',
    '[ -]\\d+[ -]?ch[oō]me|[一二三四五六七八九十\\d]+丁目',
  ],
);

/** Distinguishes settlements with one name: "Halle (Saale)". */
const QUALIFIER = / \([^)]*\)?$/;
const NON_LATIN_LETTER = /[\u0370-\u1dff\u2d30-\u2d7f\u2e80-\ud7ff]/;
/** In Greek, Cyrillic and Chinese, a district name is inflected or incomplete without its wording. */
const INFLECTED_SCRIPT = /[\u0370-\u052f\u2e80-\ud7ff]/;

/** Reduces "Biel/Bienne", "纽约;紐約" and "澳門 Macau" to one name. */
export function selectFirstName(value: string): string {
  const [firstPart = ''] = value.split(/;|\/| - /);
  // A single letter is part of a code, as in "K/E Ward".
  const firstName = /^[A-Z]?$/.test(firstPart.trim()) ? value : firstPart.trim();
  const latinName = firstName
    .split(' ')
    .filter((word) => !NON_LATIN_LETTER.test(word))
    .join(' ');
  return /[a-z]{2}/.test(latinName) ? latinName : firstName;
}

export function isDistrictName(value: string): boolean {
  return DISTRICT_WORDING.test(selectFirstName(value)) && !MUNICIPAL_WORDING.test(value);
}

export function isAdministrativeAreaName(value: string): boolean {
  return AREA_WORDING.test(value) || isDistrictName(value);
}

/** "Zagreb" for "Grad Zagreb". A county keeps its wording: Tulare County is not Tulare. */
export function simplifyName(value: string): string {
  return selectFirstName(value)
    .replace(QUALIFIER, '')
    .replace(MUNICIPAL_WORDING, '')
    .replace(AREA_WORDING, '');
}

/** The settlement that a district is named after: "Birr" for "The Municipal District of Birr". */
export function simplifyDistrictName(value: string): string {
  // Canadian electoral areas have a letter, and their name in parentheses.
  const name = simplifyName(/Area [A-Z] \((.+)\)$/.exec(value)?.[1] ?? value);
  return INFLECTED_SCRIPT.test(name) ? name : name.replace(DISTRICT_WORDING, '').trim() || name;
}
