import { useStore } from 'zustand';

import type { ProjectDocument } from '@/types';

import { useApp } from '../AppContext';

/** The project must have been opened with `openProject` or `createProject`. */
export function useProjectDocument(projectId: string): ProjectDocument {
  const document = useStore(useApp().projectStore, (state) => state.documents[projectId]);
  if (!document) throw new Error(`The project with projectId ${projectId} is not loaded`);
  return document;
}
