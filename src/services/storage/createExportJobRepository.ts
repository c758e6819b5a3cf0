import type { ExportJob } from '@/types';

import type { EnqueueTask, SqlDatabase } from './SqlDatabase';
import { upsertRows } from './statements';
import type { ExportJobRepository } from './Storage';

function toExportJobRow(job: ExportJob) {
  const { id, projectId, orientation, fps, status, progress, outputUri, error } = job;
  return { id, projectId, orientation, fps, status, progress, outputUri, error };
}

export function createExportJobRepository(
  database: SqlDatabase,
  enqueueTask: EnqueueTask,
): ExportJobRepository {
  return {
    listJobs: () =>
      enqueueTask(() =>
        database.getAllAsync<ExportJob>('SELECT * FROM exportJobs ORDER BY rowid', []),
      ),

    saveJob: (job) => enqueueTask(() => upsertRows(database, 'exportJobs', [toExportJobRow(job)])),

    async deleteJob(jobId) {
      await enqueueTask(() => database.runAsync('DELETE FROM exportJobs WHERE id = ?', [jobId]));
    },
  };
}
