import { useMemo } from 'react';

import type { JourneyEdit } from '@/types';

import { useApp } from '../AppContext';
import { describeSaveError } from '../describeSaveError';
import type { ProjectChanges } from '../projectStore';

/** A function that resolves to whether it succeeded reports its failure in the snackbar. */
export interface JourneyEditor {
  /** With `doneMessage`, the snackbar confirms the edit and offers Undo. */
  applyEdit(edit: JourneyEdit, doneMessage?: string): Promise<boolean>;
  /** `applyEdit` for a caller that handles the rejection itself. */
  saveEdit(edit: JourneyEdit, doneMessage?: string): Promise<void>;
  undoEdit(): Promise<boolean>;
  updateProject(changes: ProjectChanges): Promise<boolean>;
}

/** The result keeps its identity across renders. */
export function useJourneyEditor(projectId: string): JourneyEditor {
  const { projectStore, snackbarStore } = useApp();

  return useMemo(() => {
    const projects = projectStore.getState();
    const { showMessage, dismissMessage } = snackbarStore.getState();

    async function reportFailure(action: Promise<unknown>) {
      try {
        await action;
        return true;
      } catch (error) {
        showMessage(describeSaveError(error));
        return false;
      }
    }

    function undoEdit() {
      dismissMessage();
      return reportFailure(projects.undoEdit(projectId));
    }

    async function saveEdit(edit: JourneyEdit, doneMessage?: string) {
      if (!(await projects.editJourney(projectId, edit))) return;
      // An earlier message's Undo would now revert this edit instead of its own.
      if (doneMessage) showMessage(doneMessage, { label: 'Undo', onPress: undoEdit });
      else dismissMessage();
    }

    return {
      applyEdit: (edit, doneMessage) => reportFailure(saveEdit(edit, doneMessage)),
      saveEdit,
      undoEdit,
      updateProject: (changes) => reportFailure(projects.updateProject(projectId, changes)),
    };
  }, [projectStore, snackbarStore, projectId]);
}
