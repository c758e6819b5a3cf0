import type { ComponentProps } from 'react';

import { EmptyState } from '../EmptyState';
import { PickerHeader } from '../photoPicker/PickerHeader';
import { Screen } from '../Screen';
import { ScreenFooter } from '../ScreenFooter';

type ImportMessageProps = ComponentProps<typeof EmptyState> & { onClose: () => void };

/** A page of the import that explains something. `children` are its buttons. */
export function ImportMessage({ onClose, children, ...message }: ImportMessageProps) {
  return (
    <Screen
      header={<PickerHeader onClose={onClose} />}
      footer={<ScreenFooter>{children}</ScreenFooter>}
    >
      <EmptyState {...message} />
    </Screen>
  );
}
