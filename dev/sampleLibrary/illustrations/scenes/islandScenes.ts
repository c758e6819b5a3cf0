import type { Canvas } from '../createCanvas';
import { drawCubeHouse, drawDomedChurch, drawTemple, drawWindmill } from '../parts/buildings';
import { drawCliff, drawHills, drawSea, drawSky } from '../parts/landscape';
import { drawAgave, drawBlossom, drawBush, drawCypress } from '../parts/plants';
import { drawFerry, drawSailboat } from '../parts/vehicles';
import {
  fillArch,
  fillCircle,
  fillGradient,
  fillPath,
  fillRect,
  type Markup,
  mixColors,
  reflectMarkup,
  repeatMarkup,
  strokePath,
  translateMarkup,
} from '../svg';

function drawDomesScene(canvas: Canvas): Markup {
  const { width, height, palette, getRandom } = canvas;
  const horizonY = height * 0.46;
  return [
    drawSky(canvas, horizonY, width * 0.2, horizonY * 0.62, 64),
    drawHills(canvas, horizonY + 40, 130, palette.haze),
    drawSea(canvas, horizonY, width * 0.2),
    translateMarkup(width * 0.14, horizonY + 130, 0.3, drawSailboat(canvas, '#FFFFFF')),
    translateMarkup(width * 0.74, horizonY + 30, 1, drawCliff(canvas, '#B5714F')),
    translateMarkup(width * 0.92, horizonY - 30, 0.42, drawWindmill(canvas)),
    repeatMarkup(5, (row) =>
      repeatMarkup(row + 2, (column) => {
        const x = width - column * width * 0.16 - getRandom(0, 70);
        const y = horizonY + 110 + row * height * 0.12 + column * 24 + getRandom(-16, 16);
        return translateMarkup(x, y, 0.72 + row * 0.1, drawCubeHouse(canvas));
      }),
    ),
    translateMarkup(width * 0.5, height * 0.88, height / 980, drawDomedChurch(canvas)),
    translateMarkup(width * 0.1, height - 50, 1.3, drawBlossom(canvas)),
  ];
}

function drawWindmillsScene(canvas: Canvas): Markup {
  const { width, height, palette, getLitColor, getShadedColor } = canvas;
  const horizonY = height * 0.62;
  const getSlope = (drop: number) =>
    `M0 ${height * 0.86 + drop}Q${width * 0.5} ${height * 0.7 + drop} ${width} ${height * 0.72 + drop}V${height}H0z`;
  return [
    drawSky(canvas, horizonY, width * 0.84, horizonY * 0.36),
    drawHills(canvas, horizonY + 30, 100, palette.haze),
    drawSea(canvas, horizonY),
    fillPath(getSlope(0), getLitColor('#E3B566')),
    translateMarkup(width * 0.88, height * 0.73, 0.52, drawWindmill(canvas)),
    translateMarkup(width * 0.66, height * 0.76, 0.8, drawWindmill(canvas)),
    translateMarkup(width * 0.3, height * 0.83, 1.3, drawWindmill(canvas)),
    fillPath(getSlope(height * 0.11), getShadedColor('#C9964A', 0.15)),
    translateMarkup(width * 0.88, height, 1.5, drawBush(canvas, '#6F9A4E')),
    translateMarkup(width * 0.66, height + 10, 0.7, drawAgave(canvas)),
  ];
}

function drawFerryScene(canvas: Canvas): Markup {
  const { width, height, palette } = canvas;
  const horizonY = height * 0.58;
  return [
    drawSky(canvas, horizonY, width * 0.8, horizonY - 170, 90),
    drawHills(canvas, horizonY, 170, mixColors(palette.haze, palette.sky[2], 0.45)),
    drawHills(canvas, horizonY + 30, 120, palette.haze),
    drawSea(canvas, horizonY, width * 0.8),
    translateMarkup(width * 0.46, height * 0.79, 1.25, drawFerry(canvas)),
  ];
}

function drawVolcanoScene(canvas: Canvas): Markup {
  const { width, height, palette } = canvas;
  const horizonY = height * 0.68;
  const volcano = [
    fillPath(
      'M-620 0Q-240-110-80-370l50 14 40-12 60 6Q230-110 640 0z',
      mixColors(palette.haze, palette.shadow, 0.35),
    ),
    fillPath('M10-368l60 6Q230-110 640 0H150L60-130 84-210z', palette.shadow, 0.4),
    strokePath('M-30-350l-24 70 14 40-50 80M-54-280l-50 50', '#FF9A56', 7),
  ];
  return [
    drawSky(canvas, horizonY, width * 0.2, horizonY - 130, 110),
    repeatMarkup(7, (index) =>
      fillCircle(
        width * 0.6 + index ** 1.8 * 9,
        horizonY - 380 - index * 36,
        30 + index * 10,
        palette.cloud,
        0.6,
      ),
    ),
    translateMarkup(width * 0.6, horizonY, 1, volcano),
    drawSea(canvas, horizonY, width * 0.2),
    reflectMarkup(horizonY, 0.25, translateMarkup(width * 0.6, horizonY, 1, volcano)),
    translateMarkup(width * 0.36, height * 0.89, 0.62, drawSailboat(canvas, '#FFE0B5')),
  ];
}

function drawTempleScene(canvas: Canvas): Markup {
  const { width, height, palette, getShadedColor, getRandom } = canvas;
  const baseY = height * 0.66;
  return [
    drawSky(canvas, height * 0.75, width * 0.78, height * 0.24, 90),
    drawHills(canvas, baseY + 60, 170, palette.haze),
    translateMarkup(width * 0.47, baseY, 1, [
      fillPath(
        'M-420 0H430l50 90 70 30 130 340H-700l140-310 90-50z',
        getShadedColor('#D9955B', 0.1),
      ),
      fillPath(
        'M200 0H430l50 90 70 30 130 340H260l40-200-70-110zM-300 0l-60 150 30 90-80 220h130l10-250z',
        getShadedColor('#D9955B', 0.35),
      ),
      drawTemple(canvas),
    ]),
    [0.06, 0.13, 0.88, 0.95].map((share) =>
      translateMarkup(width * share, height * 0.93, getRandom(1.2, 1.8), drawCypress(canvas)),
    ),
    repeatMarkup(width / 200 + 1, (index) =>
      translateMarkup(index * 200, height - getRandom(0, 50), 1.5, drawBush(canvas, '#5F8F56')),
    ),
  ];
}

function drawDoorwayScene(canvas: Canvas): Markup {
  const { width, height, palette, getShadedColor } = canvas;
  const groundY = height * 0.82;
  const cat = [
    fillPath('M-46 0Q-56-80-24-112L-34-176-8-156H14L38-176 32-112Q56-70 46 0z', palette.shadow),
    strokePath('M40-8q60 0 50-64', palette.shadow, 14),
    [-12, 14].map((x) => fillCircle(x, -134, 4.5, '#F7C548')),
  ];
  const pot = [
    translateMarkup(0, -110, 0.75, drawAgave(canvas)),
    fillPath('M-60-120H60q30 60-20 120H-40q-50-60-20-120z', '#D9703F'),
  ];
  return [
    fillGradient(`M0 0H${width}V${height}H0z`, ['#DDE9F7', '#FFFFFF', '#FFFDF7']),
    fillRect(0, groundY, width, height, '#C9D6E6'),
    translateMarkup(width / 2, groundY, 1, [
      fillArch(0, 0, 440, 760, getShadedColor('#FFFFFF', 0.14)),
      fillArch(0, 0, 380, 728, '#1565D0'),
      [-90, 90].map((x) => [
        fillArch(x, -380, 116, 230, '#0F4FA8'),
        fillRect(x - 58, -290, 116, 230, '#0F4FA8', 8),
        fillCircle(x / 3.5, -334, 11, '#F7C548'),
      ]),
      strokePath('M0 0V-724', palette.shadow, 5),
      repeatMarkup(3, (step) =>
        fillRect(-250 - step * 50, step * 62, 500 + step * 100, 50, '#FFFFFF', 14),
      ),
      translateMarkup(130, 66, 1.1, cat),
      translateMarkup(-360, 70, 1.2, pot),
    ]),
    strokePath(`M${width - 90} ${groundY}q-50-300 10-520t-160-380`, '#7A4B2E', 16),
    [
      [0.95, 0.46],
      [0.86, 0.26],
      [0.62, 0.16],
      [0.3, 0.1],
      [0.92, 0.06],
    ].map(([x, y]) => translateMarkup(width * x!, height * y!, 1.1, drawBlossom(canvas))),
  ];
}

export const ISLAND_SCENES = {
  domes: drawDomesScene,
  doorway: drawDoorwayScene,
  ferry: drawFerryScene,
  temple: drawTempleScene,
  volcano: drawVolcanoScene,
  windmills: drawWindmillsScene,
};
