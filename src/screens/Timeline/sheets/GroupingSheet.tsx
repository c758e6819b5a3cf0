import { GroupingControl } from '@/components/journey/GroupingControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import type { ProjectSheetProps } from './ProjectSheetProps';

export function GroupingSheet({ projectId, onClose }: ProjectSheetProps) {
  return (
    <Sheet onClose={onClose}>
      <Text role="heading" variant="heading">
        Group stops
      </Text>
      <Text color="textSecondary">
        Your own stops, names, captions and vehicles are kept, and you can undo a change.
      </Text>
      <GroupingControl projectId={projectId} />
    </Sheet>
  );
}
