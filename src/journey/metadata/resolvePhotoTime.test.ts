import * as fc from 'fast-check';

import type { AssetReading, PhotoMetadata } from '@/types';

import { resolvePhotoMetadata } from './resolvePhotoMetadata';

const NOW = Date.UTC(2027, 0, 11);
const PARIS = { latitude: 48.86, longitude: 2.35 };
const DELHI = { latitude: 28.61, longitude: 77.21 };
const NOON = { DateTimeOriginal: '2026:07:01 12:00:00' };
const LIBRARY_TIME = Date.parse('2026-07-01T03:33Z');

function resolveTimes(readings: Partial<AssetReading>[], knownPhotos?: PhotoMetadata[]) {
  const emptyReading = { assetUri: 'a', location: null, creationTime: null, exif: null };
  return resolvePhotoMetadata(
    readings.map((reading) => ({ ...emptyReading, ...reading })),
    { now: NOW, knownPhotos },
  ).map((photo) => photo.takenAt);
}

function resolveTime(reading: Partial<AssetReading>) {
  return resolveTimes([reading])[0];
}

function buildGpsTime(time: string, date = '2026:07:01') {
  return { GPSDateStamp: date, GPSTimeStamp: time };
}

function buildKnownPhoto(lat: number, lon: number, time: string): PhotoMetadata {
  return { assetUri: time, lat, lon, takenAt: Date.parse(time) };
}

describe('order of sources', () => {
  const located = { location: PARIS, creationTime: LIBRARY_TIME };

  test.each<[string, Partial<AssetReading>, string]>([
    [
      'the offset tag before GPS time',
      { ...located, exif: { ...NOON, OffsetTimeOriginal: '-04:00', ...buildGpsTime('11:00:00') } },
      '16:00',
    ],
    [
      "GPS time's offset before the library",
      { ...located, exif: { ...NOON, ...buildGpsTime('10:59:20') } },
      '11:00',
    ],
    ['the library before the zone', { ...located, exif: NOON }, '03:33'],
    [
      'the zone before a stale GPS time',
      { location: PARIS, exif: { ...NOON, ...buildGpsTime('09:30:00') } },
      '10:00',
    ],
    ['GPS time without a capture time', { exif: buildGpsTime('9/1,30/1,0/1') }, '09:30'],
    ["the file's offset as the last source", { exif: { ...NOON, OffsetTime: '+09:00' } }, '03:00'],
  ])('uses %s', (_, reading, expectedTime) => {
    expect(resolveTime(reading)).toBe(Date.parse(`2026-07-01T${expectedTime}Z`));
  });

  test('uses the digitised time when the original time is absent', () => {
    const exif = { DateTimeDigitized: '2026:07:01 12:00:00' };

    expect(resolveTime({ location: PARIS, exif })).toBe(Date.parse('2026-07-01T10:00Z'));
  });

  test('never uses the modification time', () => {
    expect(resolveTime({ location: PARIS, exif: { DateTime: '2026:07:01 12:00:00' } })).toBeNull();
  });

  test('does not assume UTC', () => {
    expect(resolveTime({ exif: NOON })).toBeNull();
  });
});

describe('GPS time', () => {
  test.each([
    ['a fix 9 minutes old', PARIS, buildGpsTime('09:51:00'), '10:00'],
    ['a clock on home time', DELHI, buildGpsTime('10:59:00'), '11:00'],
    ['a clock on a half-hour home time', PARIS, buildGpsTime('06:29:50'), '06:30'],
    ['a clock that shows PM for AM', DELHI, buildGpsTime('18:30:10'), '18:30'],
    ['a time without a date', PARIS, { GPSTimeStamp: '15:59:58.5' }, '16:00'],
    ['a quarter-hour zone without a location', null, buildGpsTime('06:15:00'), '06:15'],
    ['a fix from the day before', PARIS, buildGpsTime('11:00:00', '2026:06:30'), '10:00'],
    ['the Unix epoch', PARIS, buildGpsTime('00:00:00', '1970:01:01'), '10:00'],
    ['a zeroed time without a date', PARIS, buildGpsTime('00:00:00', ''), '10:00'],
  ])('resolves noon with %s', (_, location, gpsTags, expectedTime) => {
    const takenAt = resolveTime({ location, exif: { ...NOON, ...gpsTags } });

    expect(takenAt).toBe(Date.parse(`2026-07-01T${expectedTime}Z`));
  });
});

describe('capture time in Paris', () => {
  test.each([
    ['hour 24 as the first hour of that date', '2019:01:01 24:04:20', '2018-12-31T23:04:20Z'],
    ['dots and extra spaces', '2026.07.01  12:00:00', '2026-07-01T10:00Z'],
    ['spaces in place of zeros', '2026: 7: 1  9: 5: 0', '2026-07-01T07:05Z'],
    ['a colon before the time', '2026:07:01:12:00:00', '2026-07-01T10:00Z'],
    ['a 12-hour clock', '2026:07:01 3:00:00 PM', '2026-07-01T13:00Z'],
    ['an appended offset in whole hours', '2026-07-01T12:00:00GMT+9', '2026-07-01T03:00Z'],
    ['an appended offset', '2026-07-01T12:00:00-03:00', '2026-07-01T15:00Z'],
    ['a skipped hour with the winter offset', '2026:03:29 02:30:00', '2026-03-29T01:30Z'],
    ['the hour after the clocks advance', '2026:03:29 03:30:00', '2026-03-29T01:30Z'],
    ['a repeated hour as its first occurrence', '2026:10:25 02:30:00', '2026-10-25T00:30Z'],
    ['the hour after the clocks go back', '2026:10:25 03:30:00', '2026-10-25T02:30Z'],
    ['a New Year photo', '2026:01:01 00:00:30', '2025-12-31T23:00:30Z'],
  ])('reads %s', (_, DateTimeOriginal, expectedTime) => {
    expect(resolveTime({ location: PARIS, exif: { DateTimeOriginal } })).toBe(
      Date.parse(expectedTime),
    );
  });

  test.each([
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '2026:02:30 12:00:00',
    '2026:07:01 12:61:00',
    '1970:01:03 08:00:00',
    '1980:01:06 00:10:00',
    '2000:01:04 09:00:00',
    '2002:12:08 12:00:00',
    '2015:01:01 00:00:00',
    '2038:01:19 03:14:07',
  ])('ignores %j', (DateTimeOriginal) => {
    expect(resolveTime({ location: PARIS, exif: { DateTimeOriginal } })).toBeNull();
  });

  test.each(['   :  ', '+25:00', '+02:99', 'CEST', 2])(
    'keeps the date beside the offset %j',
    (offset) => {
      const takenAt = resolveTime({
        location: PARIS,
        exif: { ...NOON, OffsetTimeOriginal: offset },
      });

      expect(takenAt).toBe(Date.parse('2026-07-01T10:00Z'));
    },
  );
});

test.each([
  ['Android', { ...NOON, SubSecTimeOriginal: '25', ...buildGpsTime('10:00:00') }],
  ['the iOS picker', { ...NOON, SubsecTimeOriginal: '250', OffsetTimeOriginal: '+02:00' }],
  [
    'the iOS library',
    {
      '{Exif}': { ...NOON, SubsecTimeOriginal: '250' },
      '{GPS}': { DateStamp: '2026:07:01', TimeStamp: '10:00:00' },
    },
  ],
])('reads the tags of %s', (_, exif) => {
  expect(resolveTime({ exif })).toBe(Date.parse('2026-07-01T10:00:00.250Z'));
});

test.each([0, -1, NaN, NOW * 2])('ignores the library time %d', (creationTime) => {
  expect(resolveTime({ creationTime })).toBeNull();
});

describe('a photo without a location', () => {
  test('takes the zone of the known photo that is nearest in time', () => {
    const knownPhotos = [
      buildKnownPhoto(48.86, 2.35, '2026-06-29T10:00Z'),
      buildKnownPhoto(35.68, 139.76, '2026-07-01T05:00Z'),
    ];

    expect(resolveTimes([{ exif: NOON }], knownPhotos)).toEqual([Date.parse('2026-07-01T03:00Z')]);
  });

  test("takes the offset of a phone's photo in the same import", () => {
    const takenAts = resolveTimes([
      { exif: { DateTimeOriginal: '2026:07:01 02:13:00' } },
      { exif: { DateTimeOriginal: '2026:07:01 02:52:00', OffsetTimeOriginal: '+02:00' } },
    ]);

    expect(takenAts).toEqual([Date.parse('2026-07-01T00:13Z'), Date.parse('2026-07-01T00:52Z')]);
  });

  test('has no time when it is dated 1 January, far from the trip', () => {
    const knownPhotos = [buildKnownPhoto(48.86, 2.35, '2026-06-29T10:00Z')];

    expect(
      resolveTimes([{ exif: { DateTimeOriginal: '2012:01:01 00:09:52' } }], knownPhotos),
    ).toEqual([null]);
  });

  test('keeps a time on 1 January during the trip', () => {
    const creationTime = Date.parse('2026-01-01T00:09Z');
    const knownPhotos = [buildKnownPhoto(48.86, 2.35, '2025-12-30T10:00Z')];

    expect(resolveTimes([{ creationTime }], knownPhotos)).toEqual([creationTime]);
  });
});

test('gives a finite time or none for any tag values', () => {
  const value = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(NOON.DateTimeOriginal, '10:00:00', '+02:00'),
  );
  const tagNames = [
    'DateTimeOriginal',
    'OffsetTimeOriginal',
    'GPSDateStamp',
    'GPSTimeStamp',
    '{GPS}',
  ];
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...tagNames), value), (exif) => {
      const takenAt = resolveTime({ location: PARIS, exif });
      return takenAt === null || Number.isFinite(takenAt);
    }),
    { seed: 1, numRuns: 300 },
  );
});
