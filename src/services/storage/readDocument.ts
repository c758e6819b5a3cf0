import type { ProjectDocument } from '@/types';

import { type LegRow, type PhotoRow, type StopRow, toLeg, toPhoto, toStop } from './journeyRows';
import { type ProjectRow, toProject } from './projectRow';
import type { SqlDatabase } from './SqlDatabase';

export async function readDocument(
  database: SqlDatabase,
  projectId: string,
): Promise<ProjectDocument | null> {
  const selectRows = <Row>(source: string) => database.getAllAsync<Row>(source, [projectId]);

  const [projectRow] = await selectRows<ProjectRow>('SELECT * FROM projects WHERE id = ?');
  if (!projectRow) return null;

  const photoRows = await selectRows<PhotoRow>(
    'SELECT * FROM photos WHERE projectId = ? ORDER BY photoIndex',
  );
  const stopRows = await selectRows<StopRow>(
    'SELECT * FROM stops WHERE projectId = ? ORDER BY stopIndex',
  );
  const legRows = await selectRows<LegRow>('SELECT * FROM legs WHERE projectId = ?');
  // Sorted here, because SQLite's sorter would copy every geometry to a temporary file.
  const stopIndexById = new Map(stopRows.map((row) => [row.id, row.stopIndex]));
  legRows.sort((a, b) => stopIndexById.get(a.fromStopId)! - stopIndexById.get(b.fromStopId)!);

  return {
    project: toProject(projectRow),
    journey: {
      groupingLevel: projectRow.groupingLevel,
      photos: photoRows.map(toPhoto),
      stops: stopRows.map(toStop),
      legs: legRows.map(toLeg),
    },
  };
}
