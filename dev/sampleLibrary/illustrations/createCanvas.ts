import { createRandom } from '../createRandom';
import type { Palette } from './palettes';
import { mixColors } from './svg';

export type Canvas = ReturnType<typeof createCanvas>;

/** What a scene draws with. The short side is 1,000 units. */
export function createCanvas(width: number, height: number, palette: Palette, seed: number) {
  const getRandom = createRandom(seed);
  const getLitColor = (color: string) => mixColors(color, palette.ambient, palette.ambientShare);

  return {
    width,
    height,
    palette,
    getRandom,
    pickRandom: <Item>(items: Item[]) => items[Math.floor(getRandom(0, items.length))]!,
    getLitColor,
    getShadedColor: (color: string, share = 0.25) =>
      mixColors(getLitColor(color), palette.shadow, share),
  };
}
