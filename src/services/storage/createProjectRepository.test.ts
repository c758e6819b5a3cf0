import type { Journey, ProjectDocument } from '@/types';

import { buildDocument, buildPhoto, LISBON, MADRID, PORTO } from '../../../test/builders';
import { createMemoryDatabase } from '../../../test/storage/createMemoryDatabase';
import { VERSION_1_DOCUMENT } from '../../../test/storage/version1Contents';
import { createStorage } from './createStorage';

async function openWithDocument(document = buildDocument([LISBON, PORTO, MADRID])) {
  const database = await createMemoryDatabase();
  const { projects } = await createStorage(database);
  await projects.saveDocument(document, null);
  return { database, projects, document };
}

function changeJourney(document: ProjectDocument, changes: Partial<Journey>): ProjectDocument {
  return { ...document, journey: { ...document.journey, ...changes } };
}

function setFirstCaption(document: ProjectDocument, caption: string): ProjectDocument {
  const [firstStop, ...otherStops] = document.journey.stops;
  return changeJourney(document, { stops: [{ ...firstStop!, caption }, ...otherStops] });
}

describe('saving and loading', () => {
  test.each([
    ['every field', VERSION_1_DOCUMENT],
    ['an empty journey', buildDocument([])],
    ['the limits of stops and photos', buildDocument(Array(100).fill({ photoCount: 2 }))],
    [
      'text that looks like SQL or a number',
      buildDocument([{ caption: "'); DROP TABLE stops; --", placeName: '007' }]),
    ],
    ['fractional times', buildDocument([{ arrivedAt: 1_781_168_400_000.5 }])],
  ])('loads back %s exactly', async (_name, document) => {
    const { projects } = await openWithDocument(document);

    expect(await projects.loadDocument('project-1')).toStrictEqual(document);
  });

  test('returns null for an unknown project', async () => {
    const { projects } = await openWithDocument();

    expect(await projects.loadDocument('project-2')).toBeNull();
  });

  test('removes the rows of a deleted stop', async () => {
    const { projects, document } = await openWithDocument();
    const { stops, photos, legs } = document.journey;
    const edited = changeJourney(document, {
      stops: stops.slice(0, 2),
      photos: photos.slice(0, 2),
      legs: legs.slice(0, 1),
    });

    await projects.saveDocument(edited, document);

    expect(await projects.loadDocument('project-1')).toEqual(edited);
  });

  test('keeps the order of photos that moved but did not change', async () => {
    const { projects, document } = await openWithDocument();
    const edited = changeJourney(document, { photos: [...document.journey.photos].reverse() });

    await projects.saveDocument(edited, document);

    expect(await projects.loadDocument('project-1')).toEqual(edited);
  });

  test('writes only the project row and the changed stop', async () => {
    const { database, projects, document } = await openWithDocument();
    const countChanges = async () =>
      (await database.getAllAsync<{ count: number }>('SELECT total_changes() AS count', []))[0]!
        .count;
    const initialCount = await countChanges();

    await projects.saveDocument(setFirstCaption(document, 'Trams'), document);

    expect((await countChanges()) - initialCount).toBe(2);
  });

  test('changes nothing when a save fails midway', async () => {
    const { projects, document } = await openWithDocument();
    const invalid = changeJourney(setFirstCaption(document, 'Trams'), {
      photos: [buildPhoto({ stopId: 'unknown-stop' })],
    });

    await expect(projects.saveDocument(invalid, document)).rejects.toThrow('FOREIGN KEY');
    expect(await projects.loadDocument('project-1')).toEqual(document);
  });

  test('changes nothing when storage is full', async () => {
    const { database, projects, document } = await openWithDocument();
    await database.execAsync('PRAGMA max_page_count = 1');

    const save = projects.saveDocument(setFirstCaption(document, 'x'.repeat(100_000)), document);

    await expect(save).rejects.toThrow();
    expect(await projects.loadDocument('project-1')).toEqual(document);
  });

  test('applies overlapping calls in order', async () => {
    const { projects, document } = await openWithDocument();
    const first = setFirstCaption(document, 'First');
    const second = setFirstCaption(first, 'Second');

    const [, , loaded] = await Promise.all([
      projects.saveDocument(first, document),
      projects.saveDocument(second, first),
      projects.loadDocument('project-1'),
    ]);

    expect(loaded).toEqual(second);
  });

  test('does not bring back a deleted project', async () => {
    const { projects, document } = await openWithDocument();
    await projects.deleteProject('project-1');

    await expect(
      projects.saveDocument(setFirstCaption(document, 'Late'), document),
    ).rejects.toThrow('does not exist');
    expect(await projects.listSummaries()).toEqual([]);
  });
});

describe('listSummaries', () => {
  async function getCoverAssetUri(document: ProjectDocument) {
    const { projects } = await openWithDocument(document);
    return (await projects.listSummaries())[0]!.coverAssetUri;
  }

  test('lists the most recently updated project first', async () => {
    const { projects } = await openWithDocument(buildDocument([], { id: 'newer', updatedAt: 2 }));
    await projects.saveDocument(buildDocument([], { id: 'older', updatedAt: 1 }), null);

    expect((await projects.listSummaries()).map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  test('agrees with the summary that a save returns', async () => {
    const { projects, document } = await openWithDocument();

    const summary = await projects.saveDocument(VERSION_1_DOCUMENT, document);

    expect(await projects.listSummaries()).toEqual([summary]);
  });

  test('reads no journey', async () => {
    const { database, projects } = await openWithDocument();
    await database.execAsync('DROP TABLE legs; DROP TABLE photos; DROP TABLE stops');

    expect(await projects.listSummaries()).toMatchObject([{ stopCount: 3 }]);
  });

  test('takes the cover from the stop with the most photos', async () => {
    const document = buildDocument([{ photoCount: 1 }, { photoCount: 3 }, { photoCount: 2 }]);

    expect(await getCoverAssetUri(document)).toBe('asset://photo-1-0');
  });

  test('uses an Unplaced photo as the cover when the others are missing', async () => {
    const photos = [
      buildPhoto({ stopId: 'stop-0', isMissing: true }),
      buildPhoto({ id: 'unplaced' }),
    ];

    expect(await getCoverAssetUri(changeJourney(buildDocument(), { photos }))).toBe(
      'asset://unplaced',
    );
  });

  test('has no cover without a photo', async () => {
    expect(await getCoverAssetUri(buildDocument([{ photoCount: 0 }]))).toBeNull();
  });
});
