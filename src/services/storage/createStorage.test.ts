import { buildDocument, LISBON, MADRID, PORTO } from '../../../test/builders';
import { createMemoryDatabase } from '../../../test/storage/createMemoryDatabase';
import { createMemoryStorage } from '../../../test/storage/createMemoryStorage';
import {
  VERSION_1_DOCUMENT,
  VERSION_1_GEOCODE_ENTRIES,
  VERSION_1_JOBS,
} from '../../../test/storage/version1Contents';
import { createStorage } from './createStorage';

const SEA_ENTRY = VERSION_1_GEOCODE_ENTRIES[0]!;
const LISBON_ENTRY = VERSION_1_GEOCODE_ENTRIES[1]!;
const JOB = VERSION_1_JOBS[0]!;

describe('geocode cache', () => {
  test.each([
    ['a place', LISBON_ENTRY],
    ['a location without a name', SEA_ENTRY],
  ])('returns the entry of %s', async (_name, entry) => {
    const { geocodeCache } = await createMemoryStorage();

    await geocodeCache.saveEntry(entry);

    expect(await geocodeCache.getEntry(entry, 'en')).toEqual(entry);
  });

  test('keeps languages apart', async () => {
    const { geocodeCache } = await createMemoryStorage();

    await geocodeCache.saveEntry(LISBON_ENTRY);

    expect(await geocodeCache.getEntry(LISBON_ENTRY, 'pt')).toBeNull();
  });

  test('replaces the entry with the same key', async () => {
    const { geocodeCache } = await createMemoryStorage();
    await geocodeCache.saveEntry({ ...LISBON_ENTRY, place: null });

    await geocodeCache.saveEntry(LISBON_ENTRY);

    expect(await geocodeCache.listEntries('en')).toEqual([LISBON_ENTRY]);
  });
});

describe('export jobs', () => {
  async function openWithJob() {
    const storage = await createMemoryStorage();
    await storage.projects.saveDocument(buildDocument(), null);
    await storage.exportJobs.saveJob({ ...JOB, status: 'rendering', error: null });
    return storage;
  }

  test('updates a saved job', async () => {
    const { exportJobs } = await openWithJob();

    await exportJobs.saveJob(JOB);

    expect(await exportJobs.listJobs()).toEqual([JOB]);
  });

  test('deletes a job', async () => {
    const { exportJobs } = await openWithJob();

    await exportJobs.deleteJob(JOB.id);

    expect(await exportJobs.listJobs()).toEqual([]);
  });

  test('keeps a job when its project is saved again', async () => {
    const { projects, exportJobs } = await openWithJob();

    await projects.saveDocument(buildDocument(), buildDocument());

    expect(await exportJobs.listJobs()).toHaveLength(1);
  });
});

describe('deleting a project', () => {
  test('leaves none of its names or coordinates in the database file', async () => {
    const database = await createMemoryDatabase();
    const { projects, exportJobs, geocodeCache } = await createStorage(database);
    await projects.saveDocument(VERSION_1_DOCUMENT, null);
    await exportJobs.saveJob(VERSION_1_JOBS[1]!);
    await geocodeCache.saveEntry(LISBON_ENTRY);
    const storedLat = Buffer.alloc(8);
    storedLat.writeDoubleBE(LISBON.lat);

    await projects.deleteProject('project-1');

    const file = Buffer.from(database.exportFile());
    const traces = ['Belém', 'Portugal', 'asset://', String(PORTO.lat), storedLat];
    expect(traces.filter((trace) => file.includes(trace))).toEqual([]);
  });

  test('keeps another project and the cached names of its stops', async () => {
    const { projects, geocodeCache } = await createMemoryStorage();
    const keptDocument = buildDocument([LISBON, MADRID], { id: 'project-2' });
    await projects.saveDocument(keptDocument, null);
    await projects.saveDocument(VERSION_1_DOCUMENT, null);
    await Promise.all(VERSION_1_GEOCODE_ENTRIES.map(geocodeCache.saveEntry));

    await projects.deleteProject('project-1');

    expect(await projects.loadDocument('project-2')).toEqual(keptDocument);
    expect(await geocodeCache.listEntries('en')).toEqual([LISBON_ENTRY]);
  });

  test('discards the result of a lookup that was under way', async () => {
    const { projects, geocodeCache } = await createMemoryStorage();
    await geocodeCache.getEntry(LISBON_ENTRY, 'en');
    await projects.deleteProject('project-1');

    await geocodeCache.saveEntry(LISBON_ENTRY);

    expect(await geocodeCache.listEntries('en')).toEqual([]);
  });

  test('caches a later lookup of the same location', async () => {
    const { projects, geocodeCache } = await createMemoryStorage();
    await geocodeCache.getEntry(LISBON_ENTRY, 'en');
    await projects.deleteProject('project-1');
    await geocodeCache.getEntry(LISBON_ENTRY, 'en');

    await geocodeCache.saveEntry(LISBON_ENTRY);

    expect(await geocodeCache.listEntries('en')).toEqual([LISBON_ENTRY]);
  });
});
