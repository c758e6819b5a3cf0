import type { ProjectStore } from './projectStore';

/**
 * An undo restores a journey as it was, including state that background work has since updated.
 * Returns the unsubscribe function.
 */
export function subscribeToUndo(projectStore: ProjectStore, listener: (projectId: string) => void) {
  return projectStore.subscribe(({ undoStacks }, previous) => {
    for (const [projectId, undoStack] of Object.entries(undoStacks)) {
      if (undoStack.length < (previous.undoStacks[projectId]?.length ?? 0)) listener(projectId);
    }
  });
}
