import type { Coordinates, ExportJob, Place, ProjectDocument, ProjectSummary } from '@/types';

export interface ProjectRepository {
  /** Most recently updated first. */
  listSummaries(): Promise<ProjectSummary[]>;
  loadDocument(projectId: string): Promise<ProjectDocument | null>;
  /**
   * Saves in one transaction, writing only the rows whose objects differ from those of `previous`,
   * the document as it was last loaded or saved. Rejects if that project has since been deleted.
   */
  saveDocument(
    document: ProjectDocument,
    previous: ProjectDocument | null,
  ): Promise<ProjectSummary>;
  deleteProject(projectId: string): Promise<void>;
}

export interface ExportJobRepository {
  listJobs(): Promise<ExportJob[]>;
  saveJob(job: ExportJob): Promise<void>;
  deleteJob(jobId: string): Promise<void>;
}

/** `lat` and `lon` are rounded to 3 decimals; with `language` they form the key. */
export interface GeocodeEntry extends Coordinates {
  language: string;
  place: Place | null;
  /** Unix milliseconds. */
  fetchedAt: number;
}

export interface GeocodeCache {
  getEntry(coordinates: Coordinates, language: string): Promise<GeocodeEntry | null>;
  listEntries(language: string): Promise<GeocodeEntry[]>;
  saveEntry(entry: GeocodeEntry): Promise<void>;
}

export interface Storage {
  projects: ProjectRepository;
  exportJobs: ExportJobRepository;
  geocodeCache: GeocodeCache;
}

/** A later release wrote the database. It is left unchanged. */
export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`databaseVersion ${databaseVersion} exceeds supportedVersion ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}
