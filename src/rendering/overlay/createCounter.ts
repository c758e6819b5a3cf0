import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '@/flyover/types';

import type { ResourceScope } from '../createResourceScope';
import type { TextStyle } from '../text/buildParagraph';
import { drawText, layOutLine, type TextBlock } from '../text/layOutText';
import type { OverlayContext } from './types';

/** Draws a line from pieces that are laid out once, so that a changing number costs no layout. */
export interface Counter {
  measureWidth(pieces: string[]): number;
  drawPieces(canvas: SkCanvas, pieces: string[], position: Point): void;
}

export function createCounter(
  context: OverlayContext,
  scope: ResourceScope,
  style: TextStyle,
): Counter {
  const blocks = new Map<string, TextBlock>();
  const tabularStyle = { ...style, hasTabularDigits: true };

  function getBlock(piece: string) {
    const block = blocks.get(piece) ?? layOutLine(context, scope, piece, tabularStyle);
    blocks.set(piece, block);
    return block;
  }

  for (let digit = 0; digit <= 9; digit++) getBlock(context.formatter.formatNumber(digit));

  return {
    measureWidth: (pieces) => pieces.reduce((sum, piece) => sum + getBlock(piece).width, 0),
    drawPieces(canvas, pieces, { x, y }) {
      let left = x;
      for (const block of pieces.map(getBlock)) {
        drawText(canvas, block, { x: left, y });
        left += block.width;
      }
    },
  };
}
