import { parseReverseResponse, parseSearchResponse } from './parseNominatimResponse';
import type { Address } from './places/NominatimResult';

const ISO_CODE = 'ISO3166-2-lvl4';

function parsePlace(address: Address, fields: Record<string, unknown> = {}) {
  const result = parseReverseResponse({ address, ...fields });
  return result.ok ? result.value : null;
}

describe('city', () => {
  test.each([
    ['Grad Split', 'Split'],
    ['City of Albany', 'Albany'],
    ['Greater London', 'London'],
    ['Chiang Mai City Municipality', 'Chiang Mai'],
    ['Perímetro Urbano Medellín', 'Medellín'],
    ['Municipal Unit of Nafplio', 'Nafplio'],
    ['Jaipur Municipal Corporation', 'Jaipur'],
    ['Halle (Saale)', 'Halle'],
    ['Biel/Bienne', 'Biel'],
    ['Bolzano - Bozen', 'Bolzano'],
    ['Marrakech ⵎⵕⵕⴰⴽⵯⵛ مراكش', 'Marrakech'],
    ['巴黎;巴黎市', '巴黎'],
  ])('shortens %s to %s', (city, expectedCity) => {
    expect(parsePlace({ city })?.city).toBe(expectedCity);
  });

  test.each([
    'Mexico City',
    'Cape Town',
    'Kota Kinabalu',
    'Città di Castello',
    'Grand Rapids',
    '大阪市',
  ])('keeps %s whole', (city) => {
    expect(parsePlace({ city })?.city).toBe(city);
  });

  test.each<[string, Address]>([
    ['Tokyo', { city: 'Taito', [ISO_CODE]: 'JP-13' }],
    ['Ogasawara', { village: 'Ogasawara', [ISO_CODE]: 'JP-13', country_code: 'jp' }],
    ['İstanbul', { town: 'Fatih', province: 'İstanbul', [ISO_CODE]: 'TR-34' }],
    ['London', { city: 'City of Westminster', 'ISO3166-2-lvl8': 'GB-WSM' }],
    ['London', { town: 'Richmond', state_district: 'Greater London', country_code: 'gb' }],
    ['Brussels', { town: 'Ixelles - Elsene', region: 'Brussels-Capital', [ISO_CODE]: 'BE-BRU' }],
    ['Bangkok', { suburb: 'Silom', state: 'Bangkok', [ISO_CODE]: 'TH-10' }],
    ['Singapore', { suburb: 'Outram', country: 'Singapore', country_code: 'sg' }],
    ['Oia', { village: 'Oia', city: 'Oia Municipal Unit', suburb: 'Ammoudi' }],
    ['Hallstatt', { village: 'Hallstatt', county: 'Bezirk Gmunden' }],
    ['Pontresina', { village: 'Pontresina', city: 'Oberengadin' }],
    ['Porto', { village: 'Bonfim', city: 'Porto', county: 'Porto' }],
    ['Whitby', { suburb: 'West Cliff', town: 'Whitby', city: 'Scarborough', country_code: 'gb' }],
    ['Bo Phut', { suburb: 'Bo Phut Subdistrict', town: 'Ko Samui District' }],
    ['Dingle', { city_district: 'Dingle ED', city: 'Kenmare Municipal District' }],
    ['Elounta', { city_district: 'Community of Elounta', city: 'Agios Nikolaos Municipal Unit' }],
    ['Corfu', { county: 'Corfu Regional Unit' }],
    ['Northern District', { state: 'Northern District' }],
    ['Vik', { hamlet: 'Vik', municipality: 'Mýrdalshreppur' }],
    ['Inyo County', { county: 'Inyo County', state: 'California' }],
    ['Alaska', { county: 'Nome Census Area', state: 'Alaska' }],
    ['Iceland', { country: 'Iceland' }],
  ])('selects %s from %j', (expectedCity, address) => {
    expect(parsePlace(address)?.city).toBe(expectedCity);
  });

  test("takes a metropolis from display_name in the user's language", () => {
    const place = parsePlace(
      { city: 'Taitō', [ISO_CODE]: 'JP-13' },
      { display_name: 'Taitō, Tokio, Japan' },
    );

    expect(place).toMatchObject({ city: 'Tokio', area: 'Taitō' });
  });

  test('takes the prefecture-level city above a Chinese district from display_name', () => {
    const address = { city: 'Gusu District', state: 'Jiangsu', country_code: 'cn' };

    const place = parsePlace(address, { display_name: 'Gusu District, Suzhou City, Jiangsu' });

    expect(place?.city).toBe('Suzhou');
  });

  test('prefers a national park to its county', () => {
    const park = { category: 'boundary', type: 'national_park', name: 'Zion National Park' };

    expect(parsePlace({ county: 'Washington County' }, park)?.city).toBe('Zion National Park');
  });

  test('prefers a viewpoint to its county', () => {
    const viewpoint = { category: 'tourism', type: 'viewpoint', name: 'Tunnel View' };

    expect(parsePlace({ county: 'Mariposa County' }, viewpoint)?.city).toBe('Tunnel View');
  });
});

describe('area', () => {
  test.each<[string | null, Address]>([
    ['Trastevere', { suburb: 'Trastevere', city_district: 'Municipio Roma I', city: 'Rome' }],
    ['Trevi', { quarter: 'Trevi', suburb: 'Municipio Roma I', city: 'Rome' }],
    ['Ponte', { suburb: 'Rione V Ponte', city: 'Rome' }],
    ['San Polo', { neighbourhood: 'San Polo', suburb: 'Venezia-Murano-Burano', city: 'Venice' }],
    ['Stein', { village: 'Stein (AG)' }],
    ['Montmartre', { neighbourhood: 'Quartier de Montmartre', suburb: 'Paris 18e', city: 'Paris' }],
    ['Asakusa', { neighbourhood: 'Asakusa 2-chome', city: 'Taito', [ISO_CODE]: 'JP-13' }],
    ['Gion', { quarter: 'Gion', suburb: 'Higashiyama Ward', city: 'Kyoto' }],
    ['SoHo', { neighbourhood: 'SoHo', suburb: 'Manhattan', city: 'New York', country_code: 'us' }],
    ['Zemun', { suburb: 'Beograd (Zemun)', city: 'Beograd' }],
    ['Winkl', { hamlet: 'Winkl', village: 'Obertraun' }],
    [null, { suburb: 'Hobart', city: 'Hobart' }],
    [null, { city: 'Municipal District of Tralee' }],
  ])('selects %s from %j', (expectedArea, address) => {
    expect(parsePlace(address)?.area).toBe(expectedArea);
  });
});

describe('spot', () => {
  const address = { house_number: '12', road: 'Rua Augusta', suburb: 'Baixa', city: 'Lisbon' };

  test.each([
    ['a museum by its name', { category: 'tourism', type: 'museum', name: 'MUDE' }, 'MUDE'],
    ['a museum under the key class', { class: 'tourism', type: 'museum', name: 'MUDE' }, 'MUDE'],
    ['a bench by its street', { category: 'amenity', type: 'bench', name: 'Bench' }, 'Rua Augusta'],
    ['a shop by its street', { category: 'shop', type: 'shoes', name: 'Seaside' }, 'Rua Augusta'],
    ['an unnamed building by its area', { category: 'building', type: 'yes' }, 'Baixa'],
    ['a house number by its area', { category: 'place', type: 'house', name: '' }, 'Baixa'],
    [
      'a named home by its area',
      { category: 'building', type: 'house', name: 'Casa Silva' },
      'Baixa',
    ],
  ])('names %s', (_, fields, expectedName) => {
    expect(parsePlace(address, fields)?.placeName).toBe(expectedName);
  });

  test('does not use a road number', () => {
    expect(parsePlace({ road: 'N 125', village: 'Luz' })?.placeName).toBe('Luz');
  });

  test('is absent for an address without a name', () => {
    expect(parseReverseResponse({ address: { postcode: 1100 } })).toEqual({
      ok: true,
      value: null,
    });
  });
});

describe('search result name', () => {
  test.each([
    ['a city without its legal form', { category: 'boundary', name: 'Grad Split' }, 'Split'],
    ['a shop by its name', { category: 'shop', name: 'Livraria Lello' }, 'Livraria Lello'],
    ['a house by its street', { category: 'place', type: 'house', name: '' }, 'Marmontova'],
  ])('names %s', (_, fields, placeName) => {
    const address = { house_number: '3', road: 'Marmontova', city: 'Grad Split' };

    const result = parseSearchResponse([{ lat: '43.5', lon: '16.4', address, ...fields }]);

    expect(result).toMatchObject({ value: [{ placeName }] });
  });
});
