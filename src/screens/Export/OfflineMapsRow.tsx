import { useState } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useApp } from '@/stores/AppContext';
import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import { deleteOfflineMaps, saveOfflineMaps } from '@/stores/offlineMaps';
import type { ProjectDocument } from '@/types';

function describeOfflineMaps(isSaved: boolean, progress: number | null): string {
  if (progress !== null) return `Saving the maps… ${Math.floor(progress * 100)}%`;
  return isSaved
    ? 'This reel’s maps are saved on your phone.'
    : 'Preview and export without a connection.';
}

export function OfflineMapsRow({ document }: { document: ProjectDocument }) {
  const { services, snackbarStore } = useApp();
  const { id: projectId, keepsOfflineMaps } = document.project;
  const { updateProject } = useJourneyEditor(projectId);
  const { showMessage } = snackbarStore.getState();
  /** Null unless a download is running. */
  const [progress, setProgress] = useState<number | null>(null);

  async function saveMaps() {
    setProgress(0);
    const isSaved = await saveOfflineMaps(services, document, setProgress);
    if (isSaved) await updateProject({ keepsOfflineMaps: true });
    else showMessage('We couldn’t save the maps. Check your connection and try again.');
    setProgress(null);
  }

  async function deleteMaps() {
    if (await updateProject({ keepsOfflineMaps: false }))
      await deleteOfflineMaps(services, projectId);
  }

  function handleChange(isOn: boolean) {
    if (progress === null) void (isOn ? saveMaps() : deleteMaps());
  }

  return (
    <SwitchRow
      label="Keep maps for offline use"
      description={describeOfflineMaps(keepsOfflineMaps, progress)}
      isOn={keepsOfflineMaps || progress !== null}
      onChange={handleChange}
    />
  );
}
