import { PhotoImportFlow } from '@/components/photoImport/PhotoImportFlow';
import { formatCount } from '@/formatting/text';
import { addPhotos } from '@/journey/edits/photoEdits';
import type { ScreenProps } from '@/navigation/routes';
import type { ImportResult } from '@/services/photoImport/importPhotos';
import { useApp } from '@/stores/AppContext';
import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';

type Navigation = ScreenProps<'PhotoImport'>['navigation'];

function describeAddedPhotos({ photos, unreadableCount }: ImportResult): string {
  const unlocatedCount = photos.filter((photo) => photo.lat === null).length - unreadableCount;
  return [
    `Added ${formatCount(photos.length, 'photo')}`,
    unlocatedCount > 0 && `${unlocatedCount} without a location`,
    unreadableCount > 0 && `${unreadableCount} unreadable`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The project is created only once its photos are read, so an abandoned import leaves nothing. */
function NewProjectImport({ navigation }: { navigation: Navigation }) {
  const { projectStore, settingsStore } = useApp();

  async function createProject({ photos, unreadableCount }: ImportResult) {
    const { defaultVehicle } = settingsStore.getState().settings;
    const projectId = await projectStore.getState().createProject(photos, defaultVehicle);
    navigation.replace('ImportSummary', { projectId, unreadableCount });
  }

  return (
    <PhotoImportFlow
      knownPhotos={[]}
      confirmVerb="Build route from"
      onImport={createProject}
      onClose={navigation.goBack}
    />
  );
}

function AdditionalImport({
  projectId,
  navigation,
}: {
  projectId: string;
  navigation: Navigation;
}) {
  const { photos: knownPhotos } = useProjectDocument(projectId).journey;
  const { saveEdit } = useJourneyEditor(projectId);

  async function addToProject(result: ImportResult) {
    await saveEdit(
      (journey, context) => addPhotos(journey, result.photos, context),
      describeAddedPhotos(result),
    );
    navigation.goBack();
  }

  return (
    <PhotoImportFlow
      knownPhotos={knownPhotos}
      confirmVerb="Add"
      onImport={addToProject}
      onClose={navigation.goBack}
    />
  );
}

export function PhotoImportScreen({ navigation, route }: ScreenProps<'PhotoImport'>) {
  return route.params ? (
    <AdditionalImport projectId={route.params.projectId} navigation={navigation} />
  ) : (
    <NewProjectImport navigation={navigation} />
  );
}
