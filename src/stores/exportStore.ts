import { createStore } from 'zustand';

import { throwIfAborted } from '@/services/abort';
import { createJobLog } from '@/services/export/createJobLog';
import type { ExportStep, WarningAnswer } from '@/services/export/ExportStep';
import {
  type ExportResult,
  type ExportServices,
  type FrameDrawer,
  getExportFailure,
  runExport,
} from '@/services/export/runExport';
import type { Services } from '@/services/Services';
import type { Storage } from '@/services/storage/Storage';
import type { ExportJob } from '@/types';

import type { ProjectStore } from './projectStore';
import { waitForLookups } from './waitForLookups';

export type ExportRequest = Pick<ExportJob, 'projectId' | 'orientation' | 'fps'>;

export interface ExportState {
  /** The running job, else the last one until it is dismissed. */
  job: ExportJob | null;
  /** Set while `job` runs. */
  step: ExportStep | null;
  /** Set while `job` is done. */
  result: ExportResult | null;

  /** Fails the job that a killed app left running, and deletes the videos of earlier launches. */
  recoverJobs(): Promise<void>;
  /** Replaces the previous video. Resolves when the job has ended; does nothing while one runs. */
  startExport(request: ExportRequest): Promise<void>;
  cancelExport(): void;
  /** Ends the `lookups` step. */
  skipLookups(): void;
  /** Ends the `warning` step. */
  answerWarning(answer: WarningAnswer): void;
  /** Forgets the job, and cancels it if it runs. A video stays: a share target may still read it. */
  dismissJob(): void;
  /** Calls `listener` with some of the rendered frames. Returns the unsubscribe function. */
  subscribeToFrames(listener: (drawFrame: FrameDrawer) => void): () => void;
}

interface ExportStoreOptions {
  services: ExportServices & Pick<Services, 'createId'>;
  storage: Storage;
  projectStore: ProjectStore;
}

type JobOutcome = Pick<ExportJob, 'status'> & Partial<ExportJob>;

interface JobControls {
  controller: AbortController;
  lookupController: AbortController;
  /** Why `controller` was aborted. */
  abortOutcome?: JobOutcome;
  isDismissed?: boolean;
  answerWarning?: (answer: WarningAnswer) => void;
}

export function createExportStore({ services, storage, projectStore }: ExportStoreOptions) {
  const { device } = services;
  const jobLog = createJobLog(storage.exportJobs, services.exportFiles);
  const frameListeners = new Set<(drawFrame: FrameDrawer) => void>();
  let activeControls: JobControls | null = null;

  return createStore<ExportState>((set, get) => {
    function abortJob(outcome: JobOutcome) {
      if (!activeControls) return;
      activeControls.abortOutcome ??= outcome;
      activeControls.controller.abort();
      activeControls.lookupController.abort();
    }

    /** At the warning nothing is in progress, and the user may have left to turn on Wi-Fi. */
    function interruptInBackground() {
      if (device.isForeground.getValue() || get().step?.kind === 'warning') return;
      abortJob({ status: 'failed', error: 'interrupted' });
    }

    function reportStep(step: ExportStep) {
      const job = get().job!;
      if (step.kind !== 'frames') return set({ step });
      const renderingJob: ExportJob = { ...job, status: 'rendering', progress: step.progress };
      if (job.status === 'queued') void jobLog.saveJob(renderingJob);
      set({ step, job: renderingJob });
    }

    async function runJob({ projectId, orientation, fps }: ExportJob, controls: JobControls) {
      const { signal } = controls.controller;
      // A download that outlives its job must not report into the next one.
      const onStep = (step: ExportStep) => !signal.aborted && reportStep(step);
      await waitForLookups({
        projectStore,
        projectId,
        isOnline: device.isOnline,
        signal: controls.lookupController.signal,
        onStep,
      });
      throwIfAborted(signal);
      return runExport({
        services,
        document: projectStore.getState().documents[projectId]!,
        orientation,
        fps,
        signal,
        onStep,
        onFrame: (drawFrame) => frameListeners.forEach((listener) => listener(drawFrame)),
        confirmOmissions: (omissions) =>
          new Promise((resolve) => {
            controls.answerWarning = resolve;
            onStep({ kind: 'warning', omissions });
          }),
      });
    }

    async function endJob(outcome: JobOutcome, result: ExportResult | null) {
      const job = { ...get().job!, ...outcome };
      await jobLog.endJob(job);
      const isDismissed = activeControls?.isDismissed;
      activeControls = null;
      set(isDismissed ? { job: null, step: null } : { job, step: null, result });
    }

    return {
      job: null,
      step: null,
      result: null,

      recoverJobs: async () => set({ job: await jobLog.recoverJob() }),

      async startExport(request) {
        if (activeControls) return;
        const controls: JobControls = {
          controller: new AbortController(),
          lookupController: new AbortController(),
        };
        activeControls = controls;
        const job: ExportJob = {
          ...request,
          id: services.createId(),
          status: 'queued',
          progress: 0,
          outputUri: null,
          error: null,
        };
        set({ job, step: { kind: 'photos', progress: 0 }, result: null });
        device.setKeepAwake(true);
        const unsubscribe = device.isForeground.subscribe(interruptInBackground);
        // The preference is a convenience, so a failure to save it does not stop the export.
        const changes = { lastExportOrientation: job.orientation };
        projectStore
          .getState()
          .updateProject(job.projectId, changes)
          .catch(() => {});

        try {
          await jobLog.beginJob(job);
          const result = await runJob(job, controls);
          await endJob({ status: 'done', progress: 1, outputUri: result.outputUri }, result);
        } catch (error) {
          const outcome = controls.abortOutcome;
          controls.controller.abort();
          await endJob(outcome ?? { status: 'failed', error: getExportFailure(error) }, null);
        } finally {
          unsubscribe();
          device.setKeepAwake(activeControls !== null);
        }
      },

      cancelExport: () => abortJob({ status: 'cancelled' }),
      skipLookups: () => activeControls?.lookupController.abort(),
      answerWarning: (answer) => activeControls?.answerWarning?.(answer),

      dismissJob() {
        if (!activeControls) return set({ job: null, result: null });
        activeControls.isDismissed = true;
        abortJob({ status: 'cancelled' });
      },

      subscribeToFrames(listener) {
        frameListeners.add(listener);
        return () => frameListeners.delete(listener);
      },
    };
  });
}
