import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { TextField } from '@/components/TextField';
import { spacing } from '@/styles/tokens';
import { MAX_CAPTION_LENGTH, type ProjectDocument } from '@/types';

import { getDraftPlaceName } from './getDraftPlaceName';
import { MarkerOverrideField } from './MarkerOverrideField';
import { StopNameField } from './StopNameField';
import { StopPhotos } from './StopPhotos';
import type { StopDraftEditor } from './useStopDraft';

interface StopFormProps {
  document: ProjectDocument;
  /** Null for a new stop. */
  stopId: string | null;
  stopIndex: number;
  editor: StopDraftEditor;
  selectedUris: string[] | null;
  onSelectionChange: (selectedUris: string[] | null) => void;
  onAddPhotos: () => void;
  onFieldFocusChange: (isFocused: boolean) => void;
}

export function StopForm(props: StopFormProps) {
  const { document, stopId, stopIndex, editor, onFieldFocusChange } = props;
  const { draft, changeDraft } = editor;
  const { stops, photos } = document.journey;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isCaptionFocused, setIsCaptionFocused] = useState(false);
  const otherStops = stops.filter((stop) => stop.id !== stopId);
  const missingUris = new Set(
    photos.filter((photo) => photo.isMissing).map((photo) => photo.assetUri),
  );

  function handleCaptionFocus(isFocused: boolean) {
    setIsCaptionFocused(isFocused);
    onFieldFocusChange(isFocused);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      // The keyboard shrinks the form, and the caption is near its end.
      onLayout={() => isCaptionFocused && scrollRef.current?.scrollToEnd()}
      contentContainerStyle={styles.content}
    >
      <StopNameField
        placeName={getDraftPlaceName(draft, otherStops, stopIndex)}
        coordinates={draft.coordinates}
        arrivedAt={stops.find((stop) => stop.id === stopId)?.arrivedAt ?? null}
        lookupStatus={editor.lookupStatus}
        onChange={editor.typeName}
        onFocusChange={onFieldFocusChange}
      />
      <StopPhotos
        photos={draft.photos}
        missingUris={missingUris}
        selectedUris={props.selectedUris}
        scrollRef={scrollRef}
        onSelectionChange={props.onSelectionChange}
        onReorder={(reorderedPhotos) => changeDraft({ photos: reorderedPhotos })}
        onAdd={props.onAddPhotos}
      />
      <View style={styles.fields}>
        <TextField
          label="Caption"
          placeholder="Add a caption"
          value={draft.caption}
          onChangeText={(caption) => changeDraft({ caption })}
          onFocus={() => handleCaptionFocus(true)}
          onBlur={() => handleCaptionFocus(false)}
          maxCharacterCount={MAX_CAPTION_LENGTH}
          showsCounter
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <MarkerOverrideField
          value={draft.markerOverride}
          projectMarker={document.project}
          stopNumber={stopIndex + 1}
          assetUri={draft.photos.find(({ assetUri }) => !missingUris.has(assetUri))?.assetUri}
          onChange={(markerOverride) => changeDraft({ markerOverride })}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.lg, gap: spacing.md },
  fields: { gap: spacing.sm },
});
