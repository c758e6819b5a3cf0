import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ImportMessage } from '@/components/photoImport/ImportMessage';
import { useApp } from '@/stores/AppContext';

interface NoLocationsProps {
  photoCount: number;
  onOpenTimeline: () => void;
  onChooseOtherPhotos: () => void;
  onClose: () => void;
}

/** The summary of an import in which no photo has a location. */
export function NoLocations(props: NoLocationsProps) {
  const { photoCount, onOpenTimeline, onChooseOtherPhotos, onClose } = props;
  const hasLocationAccess = useStore(useApp().libraryStore, (state) => state.hasLocationAccess);
  const cause = hasLocationAccess
    ? 'Screenshots, photos from chat apps and many cameras don’t record a place.'
    : 'Your phone hid their locations from Milereel.';

  return (
    <ImportMessage
      icon="map-marker-question-outline"
      title={hasLocationAccess ? 'No locations in these photos' : 'Locations are hidden'}
      message={`0 with location, ${photoCount} without. ${cause} You can still add the stops yourself and put your photos on them.`}
      onClose={onClose}
    >
      <Button label="Add stops myself" onPress={onOpenTimeline} />
      <Button label="Choose photos again" variant="secondary" onPress={onChooseOtherPhotos} />
    </ImportMessage>
  );
}
