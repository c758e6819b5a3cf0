import { ActionSheet } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { RenameProjectDialog } from '@/components/RenameProjectDialog';
import { useApp } from '@/stores/AppContext';
import { deleteOfflineMaps } from '@/stores/offlineMaps';
import type { ProjectSummary } from '@/types';

export interface ProjectAction {
  kind: 'menu' | 'rename' | 'delete';
  summary: ProjectSummary;
}

interface ProjectActionsProps {
  action: ProjectAction;
  onChange: (action: ProjectAction | null) => void;
  onOpen: () => void;
}

/** A project's menu, and the dialogs that it leads to. */
export function ProjectActions({ action, onChange, onOpen }: ProjectActionsProps) {
  const { services, projectStore, snackbarStore } = useApp();
  const { kind, summary } = action;
  const closeAction = () => onChange(null);

  async function deleteProject() {
    closeAction();
    const { showMessage, dismissMessage } = snackbarStore.getState();
    dismissMessage();
    try {
      // The maps and the last export show the route too. Without the project nothing refers to them.
      services.exportFiles.deleteVideos();
      await deleteOfflineMaps(services, summary.id);
      await projectStore.getState().deleteProject(summary.id);
    } catch {
      showMessage('We couldn’t delete that reel. Please try again.');
    }
  }

  switch (kind) {
    case 'menu':
      return (
        <ActionSheet
          title={summary.title}
          onClose={closeAction}
          actions={[
            { icon: 'map-marker-path', label: 'Open', onPress: onOpen },
            {
              icon: 'pencil-outline',
              label: 'Rename',
              onPress: () => onChange({ kind: 'rename', summary }),
            },
            {
              icon: 'trash-can-outline',
              label: 'Delete',
              isDestructive: true,
              onPress: () => onChange({ kind: 'delete', summary }),
            },
          ]}
        />
      );
    case 'rename':
      return (
        <RenameProjectDialog
          projectId={summary.id}
          currentTitle={summary.title}
          onClose={closeAction}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title="Delete this reel?"
          message={`“${summary.title}” and its stops will be gone for good. Your photos and saved videos stay in your library.`}
          confirmLabel="Delete reel"
          onConfirm={deleteProject}
          onCancel={closeAction}
        />
      );
  }
}
