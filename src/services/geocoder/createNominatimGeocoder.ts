import { roundCoordinates } from '@/journey/naming/coordinateText';

import { createRequestQueue, type ServiceOptions } from '../http/createRequestQueue';
import type { Geocoder } from './Geocoder';
import { parseReverseResponse, parseSearchResponse } from './parseNominatimResponse';

/** In UTF-16 code units. Longer text is no place name, so it finds nothing and is not sent. */
export const MAX_SEARCH_LENGTH = 200;

const SEARCH_RESULT_COUNT = 8;
/** The only zoom at which the response includes points of interest. */
const BUILDING_ZOOM = 18;

/** "zh-Hant-TW", "zh-Hant", "zh", "en": names are rarely tagged with a region. */
function listFallbackLanguages(language: string): string[] {
  const subtags = language.split('-');
  const shorterTags = subtags.map((_, index) => subtags.slice(0, subtags.length - index).join('-'));
  return [...new Set([...shorterTags, 'en'])];
}

/** `language` is a BCP 47 tag. A name without a translation is in English, else in the local language. */
export function createNominatimGeocoder({
  language,
  ...serviceOptions
}: ServiceOptions & { language: string }): Geocoder {
  const queue = createRequestQueue(serviceOptions);
  const commonParams = {
    format: 'jsonv2',
    addressdetails: 1,
    'accept-language': listFallbackLanguages(language).join(','),
  };

  return {
    async reverse(lat, lon) {
      const response = await queue.getJson({
        path: '/reverse',
        params: {
          ...commonParams,
          ...roundCoordinates({ lat, lon }),
          zoom: BUILDING_ZOOM,
          layer: 'address,poi',
        },
      });
      return response.ok ? parseReverseResponse(response.value) : response;
    },

    async search(text) {
      const query = text.trim();
      if (query === '' || query.length > MAX_SEARCH_LENGTH) return { ok: true, value: [] };
      const response = await queue.getJson({
        path: '/search',
        params: { ...commonParams, limit: SEARCH_RESULT_COUNT, q: query },
        isInteractive: true,
      });
      return response.ok ? parseSearchResponse(response.value) : response;
    },
  };
}
