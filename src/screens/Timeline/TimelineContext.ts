import { createContext, use } from 'react';

import type { TimelineDrag } from './drag/useTimelineDrag';
import type { TimelineActions } from './useTimelineActions';
import type { TimelineEdits } from './useTimelineEdits';

/** Holds no journey data, so that an edit does not render every row through the context. */
export interface Timeline {
  projectId: string;
  actions: TimelineActions;
  edits: TimelineEdits;
  drag: TimelineDrag;
}

export const TimelineContext = createContext<Timeline | null>(null);

export function useTimeline(): Timeline {
  const timeline = use(TimelineContext);
  if (!timeline) throw new Error('useTimeline was called outside TimelineContext');
  return timeline;
}
