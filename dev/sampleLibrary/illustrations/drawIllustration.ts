import { crc32 } from 'node:zlib';

import { createCanvas } from './createCanvas';
import { PALETTES } from './palettes';
import { COAST_SCENES } from './scenes/coastScenes';
import { INLAND_SCENES } from './scenes/inlandScenes';
import { ISLAND_SCENES } from './scenes/islandScenes';
import { MOUNTAIN_SCENES } from './scenes/mountainScenes';
import { TOWN_SCENES } from './scenes/townScenes';
import { joinMarkup } from './svg';

const SCENES = {
  ...COAST_SCENES,
  ...INLAND_SCENES,
  ...ISLAND_SCENES,
  ...MOUNTAIN_SCENES,
  ...TOWN_SCENES,
};

const SHAPES = {
  portrait: { width: 1000, height: 1333 },
  landscape: { width: 1400, height: 1000 },
  panorama: { width: 2800, height: 1000 },
};

const PIXELS_PER_UNIT = 1.08;

export interface Illustration {
  scene: keyof typeof SCENES;
  light: keyof typeof PALETTES;
  shape: keyof typeof SHAPES;
}

/** An SVG document. */
export function drawIllustration({ scene, light, shape }: Illustration): string {
  const { width, height } = SHAPES[shape];
  const canvas = createCanvas(width, height, PALETTES[light], crc32(scene + light + shape));
  const size = `width="${Math.round(width * PIXELS_PER_UNIT)}" height="${Math.round(height * PIXELS_PER_UNIT)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice">${joinMarkup(SCENES[scene](canvas))}</svg>`;
}
