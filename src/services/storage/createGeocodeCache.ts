import type { Coordinates } from '@/types';

import type { EnqueueTask, SqlDatabase } from './SqlDatabase';
import { upsertRows } from './statements';
import type { GeocodeCache, GeocodeEntry } from './Storage';

/** Rounding to 3 decimals moves a coordinate by at most 0.0005°; the rest absorbs float error. */
const ROUNDING_TOLERANCE_DEGREES = 0.000501;

function toGeocodeRow({ language, lat, lon, place, fetchedAt }: GeocodeEntry) {
  return {
    language,
    lat,
    lon,
    fetchedAt,
    placeName: place?.placeName ?? null,
    city: place?.city ?? null,
    area: place?.area ?? null,
  };
}

type GeocodeRow = ReturnType<typeof toGeocodeRow>;

function toGeocodeEntry({ placeName, city, area, ...row }: GeocodeRow): GeocodeEntry {
  return { ...row, place: placeName === null ? null : { placeName, city, area } };
}

function getEntryKey({ lat, lon }: Coordinates, language: string): string {
  return `${language} ${lat} ${lon}`;
}

export function createGeocodeCache(database: SqlDatabase, enqueueTask: EnqueueTask) {
  let purgeCount = 0;
  /** A lookup starts with a miss. One that spans a purge may belong to the deleted project. */
  const purgeCountAtMiss = new Map<string, number>();

  const geocodeCache: GeocodeCache = {
    getEntry: (coordinates, language) =>
      enqueueTask(async () => {
        const [row] = await database.getAllAsync<GeocodeRow>(
          'SELECT * FROM geocodeCache WHERE language = ? AND lat = ? AND lon = ?',
          [language, coordinates.lat, coordinates.lon],
        );
        if (row) return toGeocodeEntry(row);
        purgeCountAtMiss.set(getEntryKey(coordinates, language), purgeCount);
        return null;
      }),

    async listEntries(language) {
      const rows = await enqueueTask(() =>
        database.getAllAsync<GeocodeRow>('SELECT * FROM geocodeCache WHERE language = ?', [
          language,
        ]),
      );
      return rows.map(toGeocodeEntry);
    },

    saveEntry: (entry) =>
      enqueueTask(async () => {
        const purgeCountAtStart = purgeCountAtMiss.get(getEntryKey(entry, entry.language));
        if (purgeCountAtStart !== undefined && purgeCountAtStart < purgeCount) return;
        await upsertRows(database, 'geocodeCache', [toGeocodeRow(entry)]);
      }),
  };

  /** Deletes the entries at which no stop lies. Call it from a task that is already enqueued. */
  async function purgeUnusedEntries() {
    purgeCount += 1;
    await database.runAsync(
      `DELETE FROM geocodeCache WHERE NOT EXISTS (
         SELECT 1 FROM stops
         WHERE stops.lat BETWEEN geocodeCache.lat - ?1 AND geocodeCache.lat + ?1
           AND stops.lon BETWEEN geocodeCache.lon - ?1 AND geocodeCache.lon + ?1
       )`,
      [ROUNDING_TOLERANCE_DEGREES],
    );
  }

  return { geocodeCache, purgeUnusedEntries };
}
