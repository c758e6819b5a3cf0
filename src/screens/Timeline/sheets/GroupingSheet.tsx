import { GroupingControl } from '@/components/journey/GroupingControl';
import { Sheet } from '@/components/Sheet';

import type { ProjectSheetProps } from './ProjectSheetProps';

export function GroupingSheet({ projectId, onClose }: ProjectSheetProps) {
  return (
    <Sheet
      title="Group stops"
      description="Your own stops, names, captions and vehicles are kept, and you can undo a change."
      onClose={onClose}
    >
      <GroupingControl projectId={projectId} />
    </Sheet>
  );
}
