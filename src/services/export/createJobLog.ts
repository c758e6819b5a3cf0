import PQueue from 'p-queue';

import type { ExportJob } from '@/types';

import type { ExportFiles } from '../exportFiles/ExportFiles';
import type { ExportJobRepository } from '../storage/Storage';

/**
 * Keeps the row and the video of the latest job, and no others. No method rejects: on a full disk a
 * job must still end, and the next job or launch deletes whatever a failed write left behind.
 */
export function createJobLog(repository: ExportJobRepository, exportFiles: ExportFiles) {
  const queue = new PQueue({ concurrency: 1 });
  const enqueueWrite = (write: () => unknown) => queue.add(async () => write()).catch(() => {});
  const saveJob = (job: ExportJob) => enqueueWrite(() => repository.saveJob(job));
  const deleteVideos = () => enqueueWrite(() => exportFiles.deleteVideos());

  async function replaceJobs(job: ExportJob | null) {
    await deleteVideos();
    await enqueueWrite(async () => {
      for (const { id } of await repository.listJobs()) await repository.deleteJob(id);
    });
    if (job) await saveJob(job);
  }

  return {
    saveJob,
    beginJob: replaceJobs,

    async endJob(job: ExportJob) {
      if (job.status !== 'done') await deleteVideos();
      await saveJob(job);
    },

    /** Resolves to the job that was running when the app was killed, now failed, or to null. */
    async recoverJob(): Promise<ExportJob | null> {
      const jobs = await repository.listJobs().catch(() => []);
      const runningJob = jobs.find(({ status }) => status === 'queued' || status === 'rendering');
      const failedJob: ExportJob | null = runningJob
        ? { ...runningJob, status: 'failed', outputUri: null, error: 'interrupted' }
        : null;
      await replaceJobs(failedJob);
      return failedJob;
    },
  };
}
