import type { GroupingLevel, Journey, JourneyContext, PhotoMetadata } from '@/types';

import { addPhotos } from './edits/photoEdits';

/** Names and road routes start as pending. */
export function buildJourney(
  photos: PhotoMetadata[],
  level: GroupingLevel,
  context: JourneyContext,
): Journey {
  return addPhotos({ groupingLevel: level, photos: [], stops: [], legs: [] }, photos, context);
}
