import { toStopPlaceFields } from '@/journey/edits/stopPlace';
import { createStop } from '@/journey/grouping/stopGroups';
import { assignStopNames } from '@/journey/naming/assignStopNames';
import type { Stop } from '@/types';

import type { EditorDraft } from './useStopDraft';

/** The name that the stop will have at `index` among `otherStops`: a lookup's depends on them. */
export function getDraftPlaceName(draft: EditorDraft, otherStops: Stop[], index: number): string {
  const { name, coordinates } = draft;
  if (name.source === 'user') return name.placeName;
  if (!coordinates) return '';
  const stop: Stop = {
    ...createStop('draft', coordinates, 'manual'),
    ...toStopPlaceFields(name.source === 'lookup' ? name.place : null),
    nameSource: name.source,
  };
  const stops = [...otherStops.slice(0, index), stop, ...otherStops.slice(index)];
  return assignStopNames(stops)[index]!.placeName;
}
