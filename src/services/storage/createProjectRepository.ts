import { type ProjectRow, toProjectSummary } from './projectRow';
import { readDocument } from './readDocument';
import type { EnqueueTask, SqlDatabase } from './SqlDatabase';
import type { ProjectRepository } from './Storage';
import { writeDocument } from './writeDocument';

/** `onProjectDeleted` runs inside the transaction that deletes the project. */
export function createProjectRepository(
  database: SqlDatabase,
  enqueueTask: EnqueueTask,
  onProjectDeleted: () => Promise<void>,
): ProjectRepository {
  return {
    async listSummaries() {
      const rows = await enqueueTask(() =>
        database.getAllAsync<ProjectRow>(
          'SELECT * FROM projects ORDER BY updatedAt DESC, rowid DESC',
          [],
        ),
      );
      return rows.map(toProjectSummary);
    },

    loadDocument: (projectId) => enqueueTask(() => readDocument(database, projectId)),

    saveDocument: (document, previous) =>
      enqueueTask(() => writeDocument(database, document, previous)),

    deleteProject: (projectId) =>
      enqueueTask(() =>
        database.withTransactionAsync(async () => {
          await database.runAsync('DELETE FROM projects WHERE id = ?', [projectId]);
          await onProjectDeleted();
        }),
      ),
  };
}
