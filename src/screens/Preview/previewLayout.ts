import type { EdgeInsets } from 'react-native-safe-area-context';

import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import type { Rectangle, Size } from '@/flyover/types';
import { sizes, spacing } from '@/styles/tokens';
import type { Orientation } from '@/types';

const CONTROLS_HEIGHTS = { vertical: 68, horizontal: 56 };

/** The room on each side of a horizontal frame for Close and Export, which would cover its text. */
const SIDE_RAIL_WIDTH = 100;

/** Rectangles are in screen points. */
export interface PreviewLayout {
  orientation: Orientation;
  /** Screen points per point of the video frame. */
  scale: number;
  stage: Rectangle;
  /** Close sits at its left end and Export at its right end. */
  toolbar: Rectangle;
  controls: Rectangle;
}

/** The largest frame of the window's orientation that fits above the controls in the safe area. */
export function getPreviewLayout(window: Size, insets: EdgeInsets): PreviewLayout {
  const orientation = window.width > window.height ? 'horizontal' : 'vertical';
  const isHorizontal = orientation === 'horizontal';
  const frameSize = FRAME_LAYOUTS[orientation].size;
  const controlsHeight = CONTROLS_HEIGHTS[orientation];
  const safeTop = Math.max(insets.top, spacing.sm);
  const safeWidth = window.width - insets.left - insets.right;
  const maxWidth = safeWidth - (isHorizontal ? 2 * SIDE_RAIL_WIDTH : 0);
  const maxHeight = window.height - safeTop - insets.bottom - controlsHeight;

  const scale = Math.min(maxWidth / frameSize.width, maxHeight / frameSize.height);
  const width = frameSize.width * scale;
  const height = frameSize.height * scale;
  const stage = {
    x: insets.left + (safeWidth - width) / 2,
    y: safeTop + (maxHeight - height) / 2,
    width,
    height,
  };

  function createRow(y: number, rowWidth: number, rowHeight: number): Rectangle {
    return { x: stage.x + (width - rowWidth) / 2, y, width: rowWidth, height: rowHeight };
  }

  // A vertical frame keeps its top clear for story apps, so the toolbar can lie over it.
  const toolbar = isHorizontal
    ? createRow(stage.y + spacing.xs, safeWidth - 2 * spacing.sm, sizes.touchTarget)
    : createRow(stage.y + spacing.md * scale, width - 2 * spacing.md, sizes.touchTarget);
  const controlsWidth = isHorizontal
    ? width
    : Math.min(safeWidth - 2 * spacing.screen, Math.max(width, sizes.maxContentWidth));
  const controls = createRow(stage.y + height, controlsWidth, controlsHeight);
  return { orientation, scale, stage, toolbar, controls };
}

export function getAbsoluteStyle({ x, y, width, height }: Rectangle) {
  return { position: 'absolute', left: x, top: y, width, height } as const;
}
