import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { inputProps, inputStyle } from '@/components/TextField';
import { MAX_SEARCH_LENGTH } from '@/services/geocoder/createNominatimGeocoder';
import { colors } from '@/styles/colors';
import { radii, shadows, sizes, spacing } from '@/styles/tokens';
import type { Coordinates, PlaceSearchResult } from '@/types';

import { SearchResults } from './SearchResults';
import { usePlaceSearch } from './usePlaceSearch';

export const SEARCH_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.md;

interface SearchBarProps {
  onBack: () => void;
  onChoosePlace: (place: PlaceSearchResult) => void;
  onChooseCoordinates: (coordinates: Coordinates) => void;
}

/** The back button and the search field over the map, with the results below them. */
export function SearchBar({ onBack, onChoosePlace, onChooseCoordinates }: SearchBarProps) {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const placeSearch = usePlaceSearch(text);

  function closeSearch() {
    setText('');
    Keyboard.dismiss();
  }

  function chooseCoordinates(coordinates: Coordinates) {
    closeSearch();
    onChooseCoordinates(coordinates);
  }

  function choosePlace(place: PlaceSearchResult) {
    closeSearch();
    onChoosePlace(place);
  }

  function handleSubmit() {
    const { parsedQuery, submitSearch } = placeSearch;
    if (parsedQuery.kind === 'coordinates') chooseCoordinates(parsedQuery.coordinates);
    else void submitSearch();
  }

  return (
    <View style={[styles.layer, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.bar}>
        <IconButton icon="arrow-left" label="Back" variant="floating" onPress={onBack} />
        <View style={styles.field}>
          <Icon name="magnify" color="textSecondary" />
          <TextInput
            {...inputProps}
            aria-label="Search for a place or coordinates"
            placeholder="Search for a place"
            value={text}
            onChangeText={setText}
            onSubmitEditing={handleSubmit}
            maxLength={MAX_SEARCH_LENGTH}
            returnKeyType="search"
            autoCorrect={false}
            style={[inputStyle, styles.input]}
          />
          {text !== '' && (
            <IconButton icon="close" label="Clear search" variant="plain" onPress={closeSearch} />
          )}
        </View>
      </View>
      {placeSearch.query !== '' && (
        <View style={styles.results}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.resultList}>
            <SearchResults
              placeSearch={placeSearch}
              onChoosePlace={choosePlace}
              onChooseCoordinates={chooseCoordinates}
            />
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'box-none',
    padding: spacing.screen,
    gap: spacing.sm,
  },
  bar: { flexDirection: 'row', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.background,
    ...shadows.floating,
  },
  input: { minHeight: sizes.touchTarget },
  results: {
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    ...shadows.card,
  },
  resultList: { padding: spacing.md, gap: spacing.xs },
});
