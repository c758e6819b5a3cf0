import type { ProjectDocument, ProjectSummary } from '@/types';

import { toLegRow, toPhotoRow, toStopRow } from './journeyRows';
import { toProjectRow, toProjectSummary } from './projectRow';
import type { SqlDatabase } from './SqlDatabase';
import { formatPlaceholders, upsertRows } from './statements';

const JOURNEY_TABLES = ['stops', 'photos', 'legs'] as const;

/** An edit shares its unchanged objects with the previous journey, so identity finds the changes. */
function listChangedItems<Item>(items: Item[], previousItems: Item[] = []): Item[] {
  const savedItems = new Set(previousItems);
  return items.filter((item) => !savedItems.has(item));
}

async function writeJourney(
  database: SqlDatabase,
  { project, journey }: ProjectDocument,
  previous: ProjectDocument | null,
) {
  const projectId = project.id;
  const changedRows = {
    stops: listChangedItems(journey.stops, previous?.journey.stops).map((stop) =>
      toStopRow(projectId, stop),
    ),
    photos: journey.photos.flatMap((photo, photoIndex) =>
      photo === previous?.journey.photos[photoIndex]
        ? []
        : toPhotoRow(projectId, photo, photoIndex),
    ),
    legs: listChangedItems(journey.legs, previous?.journey.legs).map((leg) =>
      toLegRow(projectId, leg),
    ),
  };

  for (const table of JOURNEY_TABLES) {
    if (journey[table] === previous?.journey[table]) continue;
    const ids = journey[table].map((item) => item.id);
    await database.runAsync(
      `DELETE FROM ${table} WHERE projectId = ? AND id NOT IN ${formatPlaceholders(ids.length)}`,
      [projectId, ...ids],
    );
    await upsertRows(database, table, changedRows[table]);
  }
}

export async function writeDocument(
  database: SqlDatabase,
  document: ProjectDocument,
  previous: ProjectDocument | null,
): Promise<ProjectSummary> {
  const projectRow = toProjectRow(document);
  if (previous) {
    // A late save must not bring back part of a deleted project.
    const rows = await database.getAllAsync('SELECT id FROM projects WHERE id = ?', [
      projectRow.id,
    ]);
    if (rows.length === 0) throw new Error(`projectId ${projectRow.id} does not exist`);
  }
  await database.withTransactionAsync(async () => {
    await upsertRows(database, 'projects', [projectRow]);
    await writeJourney(database, document, previous);
  });
  return toProjectSummary(projectRow);
}
