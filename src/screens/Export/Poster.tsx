import type { Orientation, ProjectDocument } from '@/types';

import { FrameBox } from './FrameBox';
import { PosterFrame } from './PosterFrame';

interface PosterProps {
  document: ProjectDocument;
  orientation: Orientation;
}

export function Poster({ document, orientation }: PosterProps) {
  return (
    <FrameBox orientation={orientation} theme={document.project.mapTheme}>
      {(scale) => <PosterFrame document={document} orientation={orientation} scale={scale} />}
    </FrameBox>
  );
}
