import { StyleSheet, View } from 'react-native';

import { BusyLabel } from '@/components/BusyLabel';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { formatCoordinates } from '@/journey/naming/coordinateText';
import { spacing } from '@/styles/tokens';
import type { Coordinates, PlaceSearchResult } from '@/types';

import type { PlaceSearch } from './usePlaceSearch';

interface SearchResultsProps {
  placeSearch: PlaceSearch;
  onChoosePlace: (place: PlaceSearchResult) => void;
  onChooseCoordinates: (coordinates: Coordinates) => void;
}

export function SearchResults(props: SearchResultsProps) {
  const { placeSearch, onChoosePlace, onChooseCoordinates } = props;
  const { query, parsedQuery, knownPlaces, search, submitSearch } = placeSearch;

  if (parsedQuery.kind === 'invalid')
    return <Notice tone="warning" message={parsedQuery.message} />;
  if (parsedQuery.kind === 'coordinates') {
    return (
      <ListRow
        icon="crosshairs-gps"
        label={formatCoordinates(parsedQuery.coordinates)}
        description="Move the pin here"
        onPress={() => onChooseCoordinates(parsedQuery.coordinates)}
      />
    );
  }

  const result = search?.result;
  const places = result?.ok ? result.value : knownPlaces;
  return (
    <>
      {!search && <ListRow icon="magnify" label={`Search for “${query}”`} onPress={submitSearch} />}
      {search && !result && (
        <View style={styles.progress}>
          <BusyLabel text="Searching…" />
        </View>
      )}
      {result?.ok && places.length === 0 && (
        <Notice
          icon="map-search-outline"
          message={`Nothing found for “${query}”. Try the nearest town, or tap the map.`}
        />
      )}
      {result && !result.ok && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={`${result.failure === 'offline' ? 'You’re offline.' : 'Search isn’t answering right now.'} You can still tap the map or type coordinates.`}
          action={{ label: 'Retry', onPress: submitSearch }}
        />
      )}
      {places.map((place, index) => (
        <ListRow
          key={index}
          icon={result?.ok ? 'map-marker-outline' : 'history'}
          label={place.placeName}
          description={place.region || undefined}
          onPress={() => onChoosePlace(place)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { padding: spacing.md },
});
