import { MergedTextLimitError } from '@/journey/edits/MergedTextLimitError';
import { JourneyLimitError } from '@/journey/JourneyLimitError';
import { MAX_PHOTO_COUNT, MAX_STOP_COUNT } from '@/types';

export const LIMIT_MESSAGES = {
  photos: `A reel holds up to ${MAX_PHOTO_COUNT} photos. Remove some to add more.`,
  stops: `A reel holds up to ${MAX_STOP_COUNT} stops. Merge or delete one to add another.`,
};

/** The user's message for a store action that rejected. */
export function describeSaveError(error: unknown): string {
  if (error instanceof JourneyLimitError) return LIMIT_MESSAGES[error.limit];
  if (error instanceof MergedTextLimitError) {
    return `These two ${error.field}s are too long to fit on one stop. Shorten one, then merge again.`;
  }
  return 'We couldn’t save that change. Check that your phone has free space, then try again.';
}
