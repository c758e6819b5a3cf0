import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { buildJourney } from '@/journey/buildJourney';
import type { ProjectRepository } from '@/services/storage/Storage';
import type {
  Journey,
  JourneyEdit,
  PhotoMetadata,
  Project,
  ProjectDocument,
  ProjectSummary,
  Vehicle,
} from '@/types';

import {
  applyDefaultTitle,
  copyMissingFlags,
  createEmptyProject,
  markUpdated,
} from './projectUpdates';

const MAX_UNDO_COUNT = 50;

export type ProjectChanges = Partial<
  Pick<
    Project,
    | 'markerStyle'
    | 'emoji'
    | 'mapTheme'
    | 'lastExportOrientation'
    | 'keepsOfflineMaps'
    | 'dismissedSuggestionIds'
  >
>;

/**
 * Actions run one at a time, each on the result of the last. An action saves first and then updates
 * the state, so one that rejects has changed nothing.
 */
export interface ProjectState {
  summaries: ProjectSummary[];
  /** The projects that have been loaded, by id. */
  documents: Record<string, ProjectDocument>;
  /** The project that the user opened last. */
  activeProjectId: string | null;
  /** The journeys before each of the user's edits, oldest first, by project id. */
  undoStacks: Record<string, Journey[]>;

  loadProject(projectId: string): Promise<void>;
  openProject(projectId: string): Promise<void>;
  /** Creates and opens a project. Resolves to its id. */
  createProject(photos: PhotoMetadata[], defaultVehicle: Vehicle): Promise<string>;
  /** An edit by the user, which can be undone. Resolves to whether it changed the journey. */
  editJourney(projectId: string, edit: JourneyEdit): Promise<boolean>;
  /** A change from outside, such as a lookup's result. Does nothing for a deleted project. */
  syncJourney(projectId: string, update: (journey: Journey) => Journey): Promise<void>;
  undoEdit(projectId: string): Promise<void>;
  updateProject(projectId: string, changes: ProjectChanges): Promise<void>;
  /** An empty title restores the default, which follows the stops. */
  renameProject(projectId: string, title: string): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
}

interface ProjectStoreOptions {
  repository: ProjectRepository;
  createId: () => string;
}

export async function loadProjectStore({ repository, createId }: ProjectStoreOptions) {
  const initialSummaries = await repository.listSummaries();
  const queue = new PQueue({ concurrency: 1 });

  return createStore<ProjectState>((set, get) => {
    async function loadDocument(projectId: string): Promise<ProjectDocument> {
      const loadedDocument = get().documents[projectId];
      if (loadedDocument) return loadedDocument;
      const document = await repository.loadDocument(projectId);
      if (!document) throw new Error(`No project has projectId ${projectId}`);
      set({ documents: { ...get().documents, [projectId]: document } });
      return document;
    }

    async function saveDocument(draft: ProjectDocument, undoStack?: Journey[]) {
      const document = applyDefaultTitle(draft);
      const { id } = document.project;
      const { documents, undoStacks, summaries } = get();
      const summary = await repository.saveDocument(document, documents[id] ?? null);
      set({
        documents: { ...documents, [id]: document },
        undoStacks: undoStack ? { ...undoStacks, [id]: undoStack } : undoStacks,
        summaries: [summary, ...summaries.filter((other) => other.id !== id)].sort(
          (first, second) => second.updatedAt - first.updatedAt,
        ),
      });
    }

    function changeProject(projectId: string, changes: Partial<Project>) {
      return queue.add(async () => {
        const { project, journey } = await loadDocument(projectId);
        await saveDocument({ project: markUpdated({ ...project, ...changes }), journey });
      });
    }

    return {
      summaries: initialSummaries,
      documents: {},
      activeProjectId: null,
      undoStacks: {},

      loadProject: (projectId) =>
        queue.add(async () => {
          await loadDocument(projectId);
        }),

      async openProject(projectId) {
        await get().loadProject(projectId);
        set({ activeProjectId: projectId });
      },

      createProject: (photos, defaultVehicle) =>
        queue.add(async () => {
          const project = createEmptyProject(createId(), defaultVehicle);
          const journey = buildJourney(photos, 'area', { createId, defaultVehicle });
          await saveDocument({ project, journey });
          set({ activeProjectId: project.id });
          return project.id;
        }),

      editJourney: (projectId, edit) =>
        queue.add(async () => {
          const { project, journey: previous } = await loadDocument(projectId);
          const journey = edit(previous, { createId, defaultVehicle: project.defaultVehicle });
          if (journey === previous) return false;
          const undoStack = [...(get().undoStacks[projectId] ?? []), previous];
          await saveDocument(
            { project: markUpdated(project), journey },
            undoStack.slice(-MAX_UNDO_COUNT),
          );
          return true;
        }),

      syncJourney: (projectId, update) =>
        queue.add(async () => {
          const document = get().documents[projectId];
          if (!document) return;
          const journey = update(document.journey);
          if (journey !== document.journey) await saveDocument({ ...document, journey });
        }),

      undoEdit: (projectId) =>
        queue.add(async () => {
          const undoStack = get().undoStacks[projectId] ?? [];
          const previous = undoStack.at(-1);
          if (!previous) return;
          const { project, journey } = await loadDocument(projectId);
          await saveDocument(
            { project: markUpdated(project), journey: copyMissingFlags(journey, previous) },
            undoStack.slice(0, -1),
          );
        }),

      updateProject: changeProject,

      renameProject: (projectId, title) =>
        changeProject(projectId, { title: title.trim(), isTitleSetByUser: title.trim() !== '' }),

      deleteProject: (projectId) =>
        queue.add(async () => {
          await repository.deleteProject(projectId);
          const { [projectId]: deletedDocument, ...documents } = get().documents;
          const { [projectId]: deletedUndoStack, ...undoStacks } = get().undoStacks;
          const summaries = get().summaries.filter((summary) => summary.id !== projectId);
          const activeProjectId =
            get().activeProjectId === projectId ? null : get().activeProjectId;
          set({ documents, undoStacks, summaries, activeProjectId });
        }),
    };
  });
}

export type ProjectStore = Awaited<ReturnType<typeof loadProjectStore>>;
