import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';

import type { Point, Size } from '@/flyover/types';

import type { ResourceScope } from '../createResourceScope';
import type { DrawingTools } from '../types';
import { buildParagraph, type TextStyle } from './buildParagraph';

/** A laid-out paragraph and the size of its text. */
export interface TextBlock extends Size {
  paragraph: SkParagraph;
}

const UNBOUNDED_WIDTH = 100_000;
const MIN_FONT_SIZE = 12;

/** Wrapped lines fill about this share of the width. */
const LINE_FILL = 0.88;

/** Lays out `text` on one line. */
export function layOutLine(
  tools: DrawingTools,
  scope: ResourceScope,
  text: string,
  style: TextStyle,
): TextBlock {
  const paragraph = buildParagraph(tools, scope, text, style);
  paragraph.layout(UNBOUNDED_WIDTH);
  const width = paragraph.getMaxIntrinsicWidth();
  // Centred and right-to-left text is positioned from the layout width.
  paragraph.layout(Math.ceil(width) + 1);
  return { paragraph, width, height: paragraph.getHeight() };
}

export function layOutIcon(
  tools: DrawingTools,
  scope: ResourceScope,
  iconName: string,
  { fontSize, color }: Pick<TextStyle, 'fontSize' | 'color'>,
): TextBlock {
  const glyph = String.fromCodePoint(Number(tools.fonts.iconCodePoints[iconName]));
  return layOutLine(tools, scope, glyph, { fontSize, color, weight: 500, isIcon: true });
}

/** The largest font size at which the text is expected to fit `box` without breaking a word. */
function estimateFontSize(line: TextBlock, fontSize: number, box: Size): number {
  const wordWidth = line.paragraph.getMinIntrinsicWidth();
  for (let size = fontSize; size > MIN_FONT_SIZE; size--) {
    const scale = size / fontSize;
    const width = line.width * scale;
    const lineCount = width < box.width - 1 ? 1 : Math.ceil(width / (box.width * LINE_FILL));
    // A word that would need less than half the size is broken instead.
    const keepsWords = wordWidth * scale < box.width - 1 || wordWidth / 2 > box.width;
    if (keepsWords && lineCount * Math.ceil(line.height * scale) <= box.height) return size;
  }
  return MIN_FONT_SIZE;
}

/** Wraps `text` into lines of even length, and shrinks it until it fits `box`. */
export function fitText(
  tools: DrawingTools,
  scope: ResourceScope,
  rawText: string,
  style: TextStyle,
  box: Size,
): TextBlock {
  const text = rawText.replace(/[\t\n\r ]+/g, ' ').trim();
  const line = layOutLine(tools, scope, text, style);
  if (line.width < box.width - 1 && line.height <= box.height) return line;

  for (let fontSize = estimateFontSize(line, style.fontSize, box); ; fontSize *= 0.88) {
    const scale = fontSize / style.fontSize;
    const lineHeight = line.height * scale;
    const isSmallest = fontSize <= MIN_FONT_SIZE;
    const maxLines = isSmallest ? Math.max(1, Math.floor(box.height / lineHeight)) : undefined;
    const paragraph = buildParagraph(tools, scope, text, { ...style, fontSize }, maxLines);
    paragraph.layout(box.width);
    const height = paragraph.getHeight();
    // A line that mixes fonts is taller than `lineHeight`, so the estimate can fall short.
    if (height > box.height && !isSmallest) continue;

    const lineCount = Math.round(height / lineHeight);
    const evenWidth = (line.width * scale) / lineCount / LINE_FILL;
    const wordWidth = line.paragraph.getMinIntrinsicWidth() * scale + 1;
    paragraph.layout(Math.min(box.width, Math.max(evenWidth, wordWidth)));
    if (isSmallest || paragraph.getHeight() > height) paragraph.layout(box.width);
    const width = Math.min(box.width, Math.ceil(paragraph.getLongestLine()) + 1);
    paragraph.layout(width);
    return { paragraph, width, height };
  }
}

export function drawText(canvas: SkCanvas, { paragraph }: TextBlock, { x, y }: Point): void {
  paragraph.paint(canvas, x, y);
}

export function drawCentredText(canvas: SkCanvas, block: TextBlock, centre: Point): void {
  drawText(canvas, block, { x: centre.x - block.width / 2, y: centre.y - block.height / 2 });
}
