import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import { parseCoordinates } from '@/journey/naming/parseCoordinates';
import { useApp } from '@/stores/AppContext';
import type { PlaceSearchResult, RequestResult } from '@/types';

const FILTER_DELAY_MS = 150;

interface Search {
  query: string;
  /** Null while the request runs. */
  result: RequestResult<PlaceSearchResult[]> | null;
}

/** Nominatim forbids auto-complete, so typing filters known places and only `submitSearch` sends. */
export function usePlaceSearch(text: string) {
  const { geocoder } = useApp();
  const query = text.trim();
  const parsedQuery = useMemo(() => parseCoordinates(query), [query]);
  const [knownPlaces, setKnownPlaces] = useState<PlaceSearchResult[]>([]);
  const [lastSearch, setLastSearch] = useState<Search | null>(null);

  useEffect(() => {
    if (query === '') return;
    const filterKnownPlaces = debounce(async () => {
      setKnownPlaces(await geocoder.listKnownPlaces(query));
    }, FILTER_DELAY_MS);
    void filterKnownPlaces();
    return filterKnownPlaces.cancel;
  }, [geocoder, query]);

  async function submitSearch() {
    if (query === '' || parsedQuery.kind !== 'text') return;
    setLastSearch({ query, result: null });
    const result = await geocoder.search(query);
    setLastSearch((current) => (current?.query === query ? { query, result } : current));
  }

  const search = lastSearch?.query === query ? lastSearch : null;
  return { query, parsedQuery, knownPlaces, search, submitSearch };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
