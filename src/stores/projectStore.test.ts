import * as fc from 'fast-check';

import { setLegVehicle } from '@/journey/edits/legEdits';
import { removePhotos, setMissingPhotos } from '@/journey/edits/photoEdits';
import { deleteStop, moveStop } from '@/journey/edits/stopEdits';

import { buildDocument, createIdSequence, LISBON, MADRID, PORTO } from '../../test/builders';
import {
  editCommandArbitrary,
  photoBatchArbitrary,
  toJourneyEdit,
} from '../../test/journeyArbitraries';
import { createMemoryStorage } from '../../test/storage/createMemoryStorage';
import { loadProjectStore } from './projectStore';

const PROJECT_ID = 'project-1';
const deleteFirstStop = (journey, context) => deleteStop(journey, 'stop-0', context);
const markFirstPhotoMissing = (journey) =>
  setMissingPhotos(journey, new Set(['asset://photo-0-0']));

async function openStore() {
  const { projects: repository } = await createMemoryStorage();
  const document = buildDocument(
    [
      { ...LISBON, placeName: 'Lisbon' },
      { ...PORTO, placeName: 'Porto' },
      { ...MADRID, placeName: 'Madrid' },
    ],
    { title: 'Lisbon to Madrid' },
  );
  await repository.saveDocument(document, null);
  const store = await loadProjectStore({ repository, createId: createIdSequence() });
  await store.getState().openProject(PROJECT_ID);
  const getDocument = (projectId = PROJECT_ID) => store.getState().documents[projectId];
  return { store, actions: store.getState(), repository, document, getDocument };
}

test('applies overlapping edits one after the other', async () => {
  const { actions, repository } = await openStore();

  await Promise.all([
    actions.editJourney(PROJECT_ID, (journey) => setLegVehicle(journey, 'leg-0', 'train')),
    actions.editJourney(PROJECT_ID, (journey) => setLegVehicle(journey, 'leg-1', 'plane')),
  ]);

  const { journey } = await repository.loadDocument(PROJECT_ID);
  expect(journey.legs.map((leg) => leg.vehicle)).toEqual(['train', 'plane']);
});

test('leaves the journey and the undo stack unchanged when a save fails', async () => {
  const { store, actions, repository, document, getDocument } = await openStore();
  jest.spyOn(repository, 'saveDocument').mockRejectedValue(new Error('disk is full'));

  await expect(actions.editJourney(PROJECT_ID, deleteFirstStop)).rejects.toThrow('disk is full');

  expect(getDocument()).toEqual(document);
  expect(store.getState().undoStacks).toEqual({});
});

test('saves the next edit whole after a failed save', async () => {
  const { actions, repository, getDocument } = await openStore();
  jest.spyOn(repository, 'saveDocument').mockRejectedValueOnce(new Error('disk is full'));
  await actions.editJourney(PROJECT_ID, deleteFirstStop).catch(() => undefined);

  await actions.editJourney(PROJECT_ID, (journey, context) =>
    moveStop(journey, 'stop-2', 0, context),
  );

  expect(await repository.loadDocument(PROJECT_ID)).toEqual(getDocument());
});

test('adds one undo step for a repeated edit', async () => {
  const { store, actions } = await openStore();

  await Promise.all([1, 2].map(() => actions.editJourney(PROJECT_ID, deleteFirstStop)));

  expect(store.getState().undoStacks[PROJECT_ID]).toHaveLength(1);
});

test('derives the title from the stops', async () => {
  const { actions, getDocument } = await openStore();

  await actions.editJourney(PROJECT_ID, deleteFirstStop);

  expect(getDocument().project.title).toBe('Porto to Madrid');
});

test('keeps a title that the user set when the stops change', async () => {
  const { actions, getDocument } = await openStore();
  await actions.renameProject(PROJECT_ID, 'Iberia');

  await actions.editJourney(PROJECT_ID, deleteFirstStop);

  expect(getDocument().project.title).toBe('Iberia');
});

test('restores the default title for a blank one', async () => {
  const { actions, getDocument } = await openStore();
  await actions.renameProject(PROJECT_ID, 'Iberia');

  await actions.renameProject(PROJECT_ID, '  ');

  expect(getDocument().project.title).toBe('Lisbon to Madrid');
});

test('does not recreate a deleted project when a lookup arrives', async () => {
  const { actions, repository } = await openStore();
  await actions.deleteProject(PROJECT_ID);

  await actions.syncJourney(PROJECT_ID, (journey) => ({ ...journey }));

  expect(await repository.listSummaries()).toEqual([]);
});

test('keeps no state of a deleted project', async () => {
  const { store, actions } = await openStore();
  await actions.editJourney(PROJECT_ID, deleteFirstStop);

  await actions.deleteProject(PROJECT_ID);

  const { summaries, documents, undoStacks, activeProjectId } = store.getState();
  expect([summaries, documents, undoStacks, activeProjectId]).toEqual([[], {}, {}, null]);
});

test('keeps a project whose deletion fails', async () => {
  const { actions, repository, document, getDocument } = await openStore();
  jest.spyOn(repository, 'deleteProject').mockRejectedValue(new Error('disk I/O error'));

  await expect(actions.deleteProject(PROJECT_ID)).rejects.toThrow('disk I/O error');

  expect(getDocument()).toEqual(document);
});

test('keeps a rename that overlaps an edit and a background update', async () => {
  const { actions, repository } = await openStore();

  await Promise.all([
    actions.editJourney(PROJECT_ID, deleteFirstStop),
    actions.renameProject(PROJECT_ID, 'Iberia'),
    actions.syncJourney(PROJECT_ID, markFirstPhotoMissing),
  ]);

  expect(await repository.loadDocument(PROJECT_ID)).toMatchObject({
    project: { title: 'Iberia' },
    journey: { stops: [{}, {}], photos: [{ isMissing: true }, {}, {}] },
  });
});

describe('undoEdit', () => {
  test('can be repeated after a failed save', async () => {
    const { actions, repository, document, getDocument } = await openStore();
    await actions.editJourney(PROJECT_ID, deleteFirstStop);
    jest.spyOn(repository, 'saveDocument').mockRejectedValueOnce(new Error('disk is full'));
    await actions.undoEdit(PROJECT_ID).catch(() => undefined);

    await actions.undoEdit(PROJECT_ID);

    expect(getDocument().journey).toEqual(document.journey);
  });

  test('keeps a missing flag that was set after the edit', async () => {
    const { actions, getDocument } = await openStore();
    await actions.editJourney(PROJECT_ID, deleteFirstStop);
    await actions.syncJourney(PROJECT_ID, markFirstPhotoMissing);

    await actions.undoEdit(PROJECT_ID);

    expect(getDocument().journey.photos[0]).toMatchObject({ stopId: 'stop-0', isMissing: true });
  });

  test('restores a removed missing photo as missing', async () => {
    const { actions, getDocument } = await openStore();
    await actions.syncJourney(PROJECT_ID, markFirstPhotoMissing);
    await actions.editJourney(PROJECT_ID, (journey, context) =>
      removePhotos(journey, ['photo-0-0'], context),
    );

    await actions.undoEdit(PROJECT_ID);

    expect(getDocument().journey.photos[0]).toMatchObject({ id: 'photo-0-0', isMissing: true });
  });

  test('restores each previous journey, in memory and in the database', async () => {
    const { actions, repository, getDocument } = await openStore();
    const userCommandArbitrary = editCommandArbitrary.filter(
      ({ name }) => name !== 'setMissingPhotos',
    );

    await fc.assert(
      fc.asyncProperty(
        photoBatchArbitrary,
        fc.array(userCommandArbitrary, { maxLength: 8 }),
        async (photos, commands) => {
          const projectId = await actions.createProject(photos, 'car');
          const previousJourneys = [];
          for (const command of commands) {
            const { journey } = getDocument(projectId);
            if (await actions.editJourney(projectId, toJourneyEdit(command)))
              previousJourneys.unshift(journey);
          }
          for (const expectedJourney of previousJourneys) {
            await actions.undoEdit(projectId);
            expect(getDocument(projectId).journey).toEqual(expectedJourney);
            expect((await repository.loadDocument(projectId)).journey).toEqual(expectedJourney);
          }
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});
