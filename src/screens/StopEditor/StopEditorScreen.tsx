import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { MapPanel } from '@/components/MapPanel';
import { ScreenFooter } from '@/components/ScreenFooter';
import { insertStop, updateStop } from '@/journey/edits/stopDraft';
import { deleteStop } from '@/journey/edits/stopEdits';
import type { ScreenProps } from '@/navigation/routes';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/tokens';
import type { Coordinates, JourneyEdit, PhotoMetadata } from '@/types';

import { PhotoAdder } from './PhotoAdder';
import { SearchBar } from './SearchBar';
import { SelectionActions } from './SelectionActions';
import { StopForm } from './StopForm';
import { StopMap } from './StopMap';
import { useStopDraft } from './useStopDraft';
import { useStopSaver } from './useStopSaver';

export function StopEditorScreen({ navigation, route: { params } }: ScreenProps<'StopEditor'>) {
  const document = useProjectDocument(params.projectId);
  const { journey, project } = document;
  const stopId = 'stopId' in params ? params.stopId : null;
  const [stopIndex] = useState(() =>
    'stopId' in params ? journey.stops.findIndex(({ id }) => id === stopId) : params.insertIndex,
  );
  const editor = useStopDraft(journey, stopId);
  const { draft } = editor;
  const saver = useStopSaver(params.projectId, editor.isChanged);
  // A new stop opens on the stops before and after it.
  const [focus, setFocus] = useState<Coordinates[]>(() =>
    draft.coordinates
      ? [draft.coordinates]
      : journey.stops.slice(Math.max(0, stopIndex - 1), stopIndex + 1),
  );
  const [selectedUris, setSelectedUris] = useState<string[] | null>(null);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const [isFieldFocused, setIsFieldFocused] = useState(false);

  const applyDraft: JourneyEdit = (current, context) => {
    if (!draft.coordinates) return current;
    const stopDraft = { ...draft, coordinates: draft.coordinates };
    return stopId === null
      ? insertStop(current, stopIndex, stopDraft, context)
      : updateStop(current, stopId, stopDraft, context);
  };

  function saveStop() {
    if (!editor.isChanged) return navigation.goBack();
    void saver.saveAndLeave(applyDraft, stopId === null ? 'Stop added' : 'Stop saved');
  }

  function saveWithEdit(edit: JourneyEdit, doneMessage: string) {
    void saver.saveAndLeave(
      (current, context) => edit(applyDraft(current, context), context),
      doneMessage,
    );
  }

  function removeStop(id: string) {
    const hasPhotos = journey.photos.some((photo) => photo.stopId === id);
    void saver.saveAndLeave(
      (current, context) => deleteStop(current, id, context),
      hasPhotos ? 'Stop deleted. Its photos are in Unplaced.' : 'Stop deleted',
    );
  }

  function changePhotos(photos: PhotoMetadata[]) {
    editor.changeDraft({ photos });
    setSelectedUris(null);
  }

  function addPhotos(photos: PhotoMetadata[]) {
    const newLocation = editor.addPhotos(photos);
    if (newLocation) setFocus([newLocation]);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View aria-hidden={isAddingPhotos} style={styles.editor}>
        <StopMap
          pin={draft.coordinates}
          focus={focus}
          theme={project.mapTheme}
          isCollapsed={isFieldFocused}
          onPress={editor.movePin}
        />
        <MapPanel>
          <StopForm
            document={document}
            stopId={stopId}
            stopIndex={stopIndex}
            editor={editor}
            selectedUris={selectedUris}
            onSelectionChange={setSelectedUris}
            onAddPhotos={() => setIsAddingPhotos(true)}
            onFieldFocusChange={setIsFieldFocused}
          />
          <ScreenFooter>
            {selectedUris ? (
              <SelectionActions
                journey={journey}
                stopId={stopId}
                photos={draft.photos}
                selectedUris={selectedUris}
                onChangePhotos={changePhotos}
                onSaveWithEdit={saveWithEdit}
              />
            ) : (
              <View style={styles.buttons}>
                {stopId !== null && (
                  <IconButton
                    icon="trash-can-outline"
                    label="Delete stop"
                    variant="danger"
                    onPress={() => removeStop(stopId)}
                    style={styles.deleteButton}
                  />
                )}
                <Button
                  label="Save stop"
                  disabled={!draft.coordinates}
                  onPress={saveStop}
                  style={styles.saveButton}
                />
              </View>
            )}
          </ScreenFooter>
        </MapPanel>
        <SearchBar
          onBack={navigation.goBack}
          onChoosePlace={(place) => {
            editor.choosePlace(place);
            setFocus([place]);
          }}
          onChooseCoordinates={(coordinates) => {
            editor.movePin(coordinates);
            setFocus([coordinates]);
          }}
        />
      </View>
      {isAddingPhotos && (
        <PhotoAdder
          journey={journey}
          stopPhotos={draft.photos}
          onAdd={addPhotos}
          onRemove={(uri) => changePhotos(draft.photos.filter((photo) => photo.assetUri !== uri))}
          onClose={() => setIsAddingPhotos(false)}
        />
      )}
      {saver.isConfirmingExit && (
        <ConfirmDialog
          title="Discard your changes?"
          message="This stop has changes that aren’t saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={saver.confirmExit}
          onCancel={saver.cancelExit}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  editor: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  deleteButton: { width: sizes.mainButton, height: sizes.mainButton, borderRadius: radii.button },
  saveButton: { flex: 1 },
});
