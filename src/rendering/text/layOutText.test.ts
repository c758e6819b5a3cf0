import { createNodeGraphics } from '../../../test/graphics/createNodeGraphics';
import { readPixels } from '../../../test/graphics/readPixels';
import { createResourceScope } from '../createResourceScope';
import type { DrawingTools } from '../types';
import { drawText, fitText } from './layOutText';

const BOX = { width: 320, height: 90 };
const STYLE = { fontSize: 40, weight: 900, color: 'black' } as const;

let tools: DrawingTools;

beforeAll(async () => {
  const { skia, loadFonts } = await createNodeGraphics();
  tools = { skia, fonts: await loadFonts() };
});

const fitIntoBox = (text: string) => fitText(tools, createResourceScope(), text, STYLE, BOX);

test.each([
  ['words', 'Ate far too much '.repeat(5)],
  ['one word', 'W'.repeat(80)],
  ['Japanese', '清水寺から見た夕焼け'.repeat(8)],
  ['Arabic', 'رحلة رائعة '.repeat(7)],
  ['emoji', '🌋'.repeat(80)],
  ['line breaks', 'a\n'.repeat(40)],
])('fits 80 characters of %s into the box without cutting any', (_name, text) => {
  const { width, height, paragraph } = fitIntoBox(text);

  expect(width).toBeLessThanOrEqual(BOX.width);
  expect(height).toBeLessThanOrEqual(BOX.height);
  expect(paragraph.getLineMetrics().at(-1)!.endIndex).toBeGreaterThanOrEqual(text.trim().length);
});

test('ends text that cannot fit at the smallest size inside the box', () => {
  expect(fitIntoBox('far too long '.repeat(100)).height).toBeLessThanOrEqual(BOX.height);
});

test('shrinks a long word instead of breaking it', () => {
  expect(fitIntoBox('Kirkjubæjarklaustur').paragraph.getLineMetrics()).toHaveLength(1);
});

test.each([
  ['right', 'Madrid 🟥'],
  ['left', 'مدريد 🟥'],
])('puts a trailing emoji on the %s of "%s"', (expectedSide, text) => {
  const block = fitIntoBox(text);

  const pixels = readPixels(tools.skia, BOX, (canvas) => drawText(canvas, block, { x: 0, y: 0 }));

  const emoji = pixels.findBounds(({ red, green }) => red > 200 && green < 100)!;
  expect(emoji.x < block.width / 2 ? 'left' : 'right').toBe(expectedSide);
});

test('draws an emoji in colour where Inter has the same symbol in monochrome', () => {
  const block = fitIntoBox('Loved it ❤️');

  const pixels = readPixels(tools.skia, BOX, (canvas) => drawText(canvas, block, { x: 0, y: 0 }));

  expect(pixels.findBounds(({ red, green }) => red > 200 && green < 100)).not.toBeNull();
});
