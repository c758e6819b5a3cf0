import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import type { JourneyEdit } from '@/types';

/** Leaves the editor after a successful save, and holds any other exit while there are changes. */
export function useStopSaver(projectId: string, hasChanges: boolean) {
  const navigation = useNavigation();
  const { applyEdit } = useJourneyEditor(projectId);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isSavingRef = useRef(false);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  /** After a failure the editor stays open with its draft. A double tap saves once. */
  async function saveAndLeave(edit: JourneyEdit, doneMessage?: string) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const isApplied = await applyEdit(edit, doneMessage);
    isSavingRef.current = isApplied;
    setIsSaved(isApplied);
  }

  return {
    saveAndLeave,
    isConfirmingExit: heldAction !== null,
    confirmExit: () => heldAction && navigation.dispatch(heldAction),
    cancelExit: () => setHeldAction(null),
  };
}
