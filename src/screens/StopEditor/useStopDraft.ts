import { useEffect, useState } from 'react';

import { createStopDraft, type StopDraft } from '@/journey/edits/stopDraft';
import { useApp } from '@/stores/AppContext';
import { useIsOnline } from '@/stores/hooks/useIsOnline';
import type { Coordinates, Journey, PhotoMetadata, PlaceSearchResult } from '@/types';

/** Several taps in a row cause one request, for the last of them. */
const LOOKUP_DELAY_MS = 300;

/** A new stop has no coordinates until the user drops the pin. */
export type EditorDraft = Omit<StopDraft, 'coordinates'> & { coordinates: Coordinates | null };

const EMPTY_DRAFT: EditorDraft = {
  coordinates: null,
  name: { source: 'pending' },
  caption: '',
  markerOverride: null,
  photos: [],
};

/** The unsaved stop, whose name is looked up whenever its pin moves. `stopId` is null for a new one. */
export function useStopDraft(journey: Journey, stopId: string | null) {
  const { geocoder } = useApp();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState(() =>
    stopId === null ? EMPTY_DRAFT : createStopDraft(journey, stopId),
  );
  const [isChanged, setIsChanged] = useState(false);
  const [failedCoordinates, setFailedCoordinates] = useState<Coordinates | null>(null);
  const pendingCoordinates = draft.name.source === 'pending' ? draft.coordinates : null;

  useEffect(() => {
    if (!pendingCoordinates) return;
    const timer = setTimeout(async () => {
      const result = await geocoder.reverse(pendingCoordinates.lat, pendingCoordinates.lon);
      if (!result.ok) return setFailedCoordinates(pendingCoordinates);
      // A late reply never overwrites a newer pin or a typed name.
      setDraft((current) =>
        current.name.source === 'pending' && current.coordinates === pendingCoordinates
          ? { ...current, name: { source: 'lookup', place: result.value } }
          : current,
      );
    }, LOOKUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [geocoder, pendingCoordinates, isOnline]);

  function changeDraft(changes: Partial<EditorDraft>) {
    setDraft((current) => ({ ...current, ...changes }));
    setIsChanged(true);
  }

  function movePin(coordinates: Coordinates) {
    changeDraft({ coordinates, name: { source: 'pending' } });
  }

  function choosePlace({ lat, lon, placeName, city, area }: PlaceSearchResult) {
    const place = { placeName, city, area };
    changeDraft({ coordinates: { lat, lon }, name: { source: 'user', placeName, place } });
  }

  function typeName(placeName: string) {
    const place = draft.name.source === 'pending' ? null : draft.name.place;
    changeDraft({ name: { source: 'user', placeName, place } });
  }

  /** A new stop without a pin takes the location of its first photo. Returns that location. */
  function addPhotos(photos: PhotoMetadata[]): Coordinates | null {
    const locations = photos.flatMap(({ lat, lon }) =>
      lat === null || lon === null ? [] : { lat, lon },
    );
    const location = draft.coordinates ? null : (locations[0] ?? null);
    changeDraft({
      photos: [...draft.photos, ...photos],
      coordinates: location ?? draft.coordinates,
    });
    return location;
  }

  const pendingStatus = pendingCoordinates === failedCoordinates ? 'failed' : 'running';
  const lookupStatus = pendingCoordinates ? pendingStatus : 'idle';
  return {
    draft,
    isChanged,
    lookupStatus,
    changeDraft,
    movePin,
    choosePlace,
    typeName,
    addPhotos,
  } as const;
}

export type StopDraftEditor = ReturnType<typeof useStopDraft>;
