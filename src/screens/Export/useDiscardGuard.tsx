import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';

const PROMPTS = {
  runningJob: {
    title: 'Stop the export?',
    message: 'Your video isn’t finished. You would have to start it again.',
    confirmLabel: 'Stop export',
    cancelLabel: 'Keep going',
  },
  unsavedVideo: {
    title: 'Discard this video?',
    message: 'You haven’t saved or shared it yet. You can export it again at any time.',
    confirmLabel: 'Discard video',
    cancelLabel: 'Keep it',
  },
};

export type WorkAtRisk = keyof typeof PROMPTS | null;

/** Asks before leaving the screen, or before an action passed to `guardAction`, loses work. */
export function useDiscardGuard(workAtRisk: WorkAtRisk) {
  const navigation = useNavigation();
  const [question, setQuestion] = useState<{ work: WorkAtRisk; action: () => void } | null>(null);
  // A job that ends while the question is open makes it obsolete.
  if (question && question.work !== workAtRisk) setQuestion(null);

  function guardAction(action: () => void) {
    if (workAtRisk) setQuestion({ work: workAtRisk, action });
    else action();
  }

  usePreventRemove(workAtRisk !== null, ({ data }) =>
    guardAction(() => navigation.dispatch(data.action)),
  );

  const dialog = question && workAtRisk && (
    <ConfirmDialog
      {...PROMPTS[workAtRisk]}
      onCancel={() => setQuestion(null)}
      onConfirm={() => {
        setQuestion(null);
        question.action();
      }}
    />
  );
  return { guardAction, dialog };
}
