import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImportFlow } from '@/components/photoImport/PhotoImportFlow';
import { getUnplacedPhotos } from '@/journey/photoSelectors';
import { type Journey, MAX_PHOTO_COUNT, type Photo, type PhotoMetadata } from '@/types';

import { AddPhotosSheet } from './AddPhotosSheet';

interface PhotoAdderProps {
  journey: Journey;
  stopPhotos: PhotoMetadata[];
  onAdd: (photos: PhotoMetadata[]) => void;
  onRemove: (assetUri: string) => void;
  onClose: () => void;
}

/** Adds photos to the draft: from Unplaced if there are any, or from the library. */
export function PhotoAdder({ journey, stopPhotos, onAdd, onRemove, onClose }: PhotoAdderProps) {
  const unplacedPhotos = getUnplacedPhotos(journey).filter((photo) => !photo.isMissing);
  const addedUris = stopPhotos.map((photo) => photo.assetUri);
  const projectUris = new Set(journey.photos.map((photo) => photo.assetUri));
  const newPhotos = stopPhotos.filter((photo) => !projectUris.has(photo.assetUri));
  const knownPhotos = [...journey.photos, ...newPhotos];
  const isProjectFull = knownPhotos.length >= MAX_PHOTO_COUNT;
  const [isInLibrary, setIsInLibrary] = useState(unplacedPhotos.length === 0 && !isProjectFull);

  function togglePhoto(photo: Photo) {
    if (addedUris.includes(photo.assetUri)) onRemove(photo.assetUri);
    else onAdd([photo]);
  }

  if (!isInLibrary) {
    return (
      <AddPhotosSheet
        unplacedPhotos={unplacedPhotos}
        addedUris={addedUris}
        isProjectFull={isProjectFull}
        onToggle={togglePhoto}
        onOpenLibrary={() => setIsInLibrary(true)}
        onClose={onClose}
      />
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <PhotoImportFlow
        knownPhotos={knownPhotos}
        confirmVerb="Add"
        onImport={({ photos }) => {
          // The system picker does not know which photos the stop has already.
          onAdd(photos.filter((photo) => !addedUris.includes(photo.assetUri)));
          onClose();
        }}
        onClose={onClose}
      />
    </View>
  );
}
