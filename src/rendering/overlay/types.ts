import type { FlyoverPlan } from '@/flyover/types';
import type { Formatter } from '@/formatting/createFormatter';
import type { JourneyTotals } from '@/journey/totals';
import type { ProjectDocument } from '@/types';

import type { DrawingTools } from '../types';
import type { VideoColors } from '../videoColors';
import type { Painter } from './createPainter';
import type { OverlayLayout } from './overlayLayout';

export interface OverlayOptions extends DrawingTools {
  document: ProjectDocument;
  plan: FlyoverPlan;
  formatter: Formatter;
  /** The map's attribution. */
  credit: string;
}

/** What the parts of the overlay share. */
export interface OverlayContext extends OverlayOptions {
  layout: OverlayLayout;
  colors: VideoColors;
  totals: JourneyTotals;
  painter: Painter;
}
