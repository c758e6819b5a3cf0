import { getPreviewLayout } from './previewLayout';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

describe.each([
  ['a notched phone upright', 390, 844, { ...NO_INSETS, top: 47, bottom: 34 }, 9 / 16],
  ['a small phone upright', 320, 568, { ...NO_INSETS, top: 20 }, 9 / 16],
  ['a notched phone sideways', 844, 390, { top: 0, right: 47, bottom: 21, left: 47 }, 16 / 9],
  ['a small phone sideways', 568, 320, NO_INSETS, 16 / 9],
  ['a tablet sideways', 1180, 820, { ...NO_INSETS, top: 24, bottom: 20 }, 16 / 9],
])('getPreviewLayout on %s', (_name, width, height, insets, expectedAspectRatio) => {
  const { stage, toolbar, controls } = getPreviewLayout({ width, height }, insets);

  test('gives the stage the aspect ratio of the export', () => {
    expect(stage.width / stage.height).toBeCloseTo(expectedAspectRatio, 6);
  });

  test('keeps every part inside the safe area', () => {
    for (const part of [stage, toolbar, controls]) {
      expect(Math.round(part.x)).toBeGreaterThanOrEqual(insets.left);
      expect(Math.round(part.y)).toBeGreaterThanOrEqual(insets.top);
      expect(Math.round(part.x + part.width)).toBeLessThanOrEqual(width - insets.right);
      expect(Math.round(part.y + part.height)).toBeLessThanOrEqual(height - insets.bottom);
    }
  });
});
