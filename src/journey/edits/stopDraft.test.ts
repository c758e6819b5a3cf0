import { LISBON, MADRID, PORTO } from '../../../test/builders';
import {
  buildDraft,
  buildMetadata,
  context,
  editStop,
  getStopId,
  getTripTime,
  importJourney,
  listMetadata,
  listStopAssets,
  moveNorth,
  nameStops,
} from '../../../test/journeyFixtures';
import { buildJourney } from '../buildJourney';
import { JourneyLimitError } from '../JourneyLimitError';
import { setLegVehicle } from './legEdits';
import { addPhotos } from './photoEdits';
import { createStopDraft, insertStop, updateStop } from './stopDraft';

const NEW_YORK = { lat: 40.71, lon: -74.01 };
const pendingJourney = importJourney({
  a: [LISBON, 0],
  b: [LISBON, 1],
  c: [PORTO, 48],
  x: [null, 2],
});
const journey = nameStops(pendingJourney, 'Lisbon', 'Porto');
const lisbonId = getStopId(journey, 0);

describe('insertStop', () => {
  test('joins a new first stop to the old one with the default vehicle', () => {
    const { legs } = insertStop(journey, 0, buildDraft(NEW_YORK), context);

    expect(legs[0]).toMatchObject({ toStopId: lisbonId, vehicle: 'car' });
  });

  test('makes a manual stop without a time', () => {
    const { stops } = insertStop(journey, 2, buildDraft(MADRID), context);

    expect(stops[2]).toMatchObject({ ...MADRID, source: 'manual', arrivedAt: null });
  });

  test('takes new, Unplaced and placed photos in the order of the draft', () => {
    const photos = listMetadata({ x: [null, 2], fresh: [PORTO, 5], b: [LISBON, 1] });

    const inserted = insertStop(journey, 1, buildDraft(MADRID, { photos }), context);

    expect(listStopAssets(inserted)).toEqual(['a', 'x fresh b', 'c']);
  });

  test('refuses a stop beyond the limit', () => {
    const photos = Array.from({ length: 100 }, (_, day) =>
      buildMetadata(`${day}`, LISBON, day * 24),
    );
    const fullJourney = buildJourney(photos, 'area', context);

    expect(() => insertStop(fullJourney, 0, buildDraft(MADRID), context)).toThrow(
      JourneyLimitError,
    );
  });

  test('rejects an index outside the list', () => {
    expect(() => insertStop(journey, 3, buildDraft(MADRID), context)).toThrow('range 0..2');
  });

  test('rejects coordinates that are not numbers', () => {
    const draft = buildDraft({ lat: NaN, lon: 0 });

    expect(() => insertStop(journey, 0, draft, context)).toThrow(RangeError);
  });
});

describe('updateStop', () => {
  test('returns the same journey for an untouched draft', () => {
    expect(editStop(journey, 0, {})).toBe(journey);
  });

  test('trims a caption and cuts it at 80 characters', () => {
    const { stops } = editStop(journey, 0, { caption: `  ${'🌅'.repeat(90)}` });

    expect(stops[0]?.caption).toBe('🌅'.repeat(80));
  });

  test('shares the legs when only the caption changes', () => {
    expect(editStop(journey, 0, { caption: 'Trams' }).legs).toBe(journey.legs);
  });

  test('keeps a name that was looked up while the draft was open', () => {
    const draft = createStopDraft(pendingJourney, lisbonId);

    expect(updateStop(journey, lisbonId, draft, context).stops[0]?.placeName).toBe('Lisbon');
  });

  test('keeps the looked-up name when the typed name is blank', () => {
    const { stops } = editStop(journey, 0, {
      name: { source: 'user', placeName: ' ', place: null },
    });

    expect(stops[0]?.placeName).toBe('Lisbon');
  });

  test('drops the old name when the pin moves', () => {
    const { stops } = editStop(journey, 0, { coordinates: MADRID, name: { source: 'pending' } });

    expect(stops[0]).toMatchObject({ nameSource: 'pending', city: null });
  });

  test('keeps a pin when more photos join the stop', () => {
    const pin = moveNorth(LISBON, 500);
    const pinned = editStop(journey, 0, { coordinates: pin });

    const { stops } = addPhotos(pinned, listMetadata({ d: [LISBON, 3] }), context);

    expect(stops[0]).toMatchObject({ ...pin, departedAt: getTripTime(3) });
  });

  test('infers the vehicle again when the pin moves', () => {
    expect(editStop(journey, 0, { coordinates: NEW_YORK }).legs[0]?.vehicle).toBe('plane');
  });

  test('keeps a chosen vehicle when the pin moves', () => {
    const byBoat = setLegVehicle(journey, journey.legs[0]!.id, 'boat');

    expect(editStop(byBoat, 0, { coordinates: NEW_YORK }).legs[0]?.vehicle).toBe('boat');
  });

  test('moves photos that the draft dropped to Unplaced', () => {
    const { photos } = editStop(journey, 0, { photos: journey.photos.slice(1, 2) });

    expect(photos[0]).toMatchObject({ assetUri: 'a', stopId: null, isMovedByUser: true });
  });

  test('keeps a stop that is saved without photos', () => {
    expect(listStopAssets(editStop(journey, 0, { photos: [] }))).toEqual(['', 'c']);
  });
});
