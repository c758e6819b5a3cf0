import { JourneyLimitError } from '@/journey/JourneyLimitError';
import { MAX_PHOTO_COUNT, MAX_STOP_COUNT } from '@/types';

export const LIMIT_MESSAGES = {
  photos: `A reel holds up to ${MAX_PHOTO_COUNT} photos. Remove some to add more.`,
  stops: `A reel holds up to ${MAX_STOP_COUNT} stops. Merge or delete one to add another.`,
};

/** The user's message for a store action that rejected. */
export function describeSaveError(error: unknown): string {
  return error instanceof JourneyLimitError
    ? LIMIT_MESSAGES[error.limit]
    : 'We couldn’t save that change. Check that your phone has free space, then try again.';
}
