import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/stores/AppContext';
import type { Journey } from '@/types';

import { useTimeline } from './TimelineContext';

/** Renders again only when the selected value changes, by shallow comparison. */
export function useJourneySelector<Value>(selectValue: (journey: Journey) => Value): Value {
  const { projectId } = useTimeline();
  return useStore(
    useApp().projectStore,
    useShallow((state) => selectValue(state.documents[projectId]!.journey)),
  );
}
