import { useEffect, useState } from 'react';

import { loadMarkerJpeg } from '@/components/map/loadMarkerJpeg';
import { hasPendingLookups } from '@/journey/edits/lookups';
import { drawPoster } from '@/services/export/drawPoster';
import { useApp } from '@/stores/AppContext';
import type { Orientation, ProjectDocument } from '@/types';

import { useFramePicture } from './useFramePicture';

interface PosterFrameProps {
  document: ProjectDocument;
  orientation: Orientation;
  scale: number;
}

/** Lookups change the journey every second, which is too often to rebuild a poster. */
function useSettledDocument(document: ProjectDocument): ProjectDocument {
  const [settledDocument, setSettledDocument] = useState(document);
  const isOutdated =
    document.project.title !== settledDocument.project.title ||
    (document.journey !== settledDocument.journey && !hasPendingLookups(document.journey));
  if (isOutdated) setSettledDocument(document);
  return settledDocument;
}

/** The video's last frame, with the title, the whole route and the totals. */
export function PosterFrame({ document: latestDocument, orientation, scale }: PosterFrameProps) {
  const { services } = useApp();
  const document = useSettledDocument(latestDocument);
  const { view, showFrame } = useFramePicture(orientation, scale);

  useEffect(() => {
    const controller = new AbortController();
    drawPoster({
      services,
      document,
      orientation,
      loadMarkerJpeg: (assetUri) => loadMarkerJpeg(services.photoLibrary, assetUri),
      signal: controller.signal,
      onFrame: showFrame,
      // The card stays blank. The export meets the same failure, and explains it.
    }).catch(() => {});
    return () => controller.abort();
  }, [services, document, orientation, showFrame]);

  return view;
}
