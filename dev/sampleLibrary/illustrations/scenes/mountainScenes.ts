import type { Canvas } from '../createCanvas';
import { PALETTES } from '../palettes';
import { drawCabin } from '../parts/buildings';
import {
  drawHills,
  drawMountains,
  drawRipples,
  drawSea,
  drawSky,
  drawStars,
} from '../parts/landscape';
import { drawBush, drawLeaf } from '../parts/plants';
import {
  fillCircle,
  fillGradient,
  fillRect,
  type Markup,
  mixColors,
  reflectMarkup,
  repeatMarkup,
  rotateMarkup,
  strokePath,
  translateMarkup,
} from '../svg';

function drawPeaksScene(canvas: Canvas): Markup {
  const { width, height, palette, getRandom, getShadedColor } = canvas;
  const hasSnow = palette === PALETTES.day;
  const drawCloudBank = (y: number) => [
    repeatMarkup(width / 70 + 1, (index) =>
      fillCircle(index * 70, y + getRandom(0, 40), getRandom(50, 85), palette.cloud),
    ),
    fillRect(0, y + 20, width, height, palette.cloud),
  ];
  return [
    drawSky(canvas, height * 0.62, width * 0.56, height * 0.33, 110),
    drawMountains(
      canvas,
      height * 0.68,
      0.6,
      mixColors(palette.haze, palette.sky[2], 0.2),
      hasSnow,
    ),
    drawCloudBank(height * 0.7),
    drawMountains(canvas, height, 1.2, mixColors(palette.haze, palette.shadow, 0.45), hasSnow),
    drawCloudBank(height * 0.92),
    drawHills(canvas, height + 30, 170, getShadedColor('#2F7A55', 0.6)),
  ];
}

/** Snowy mountains and their reflection in a fjord. */
function drawFjord(canvas: Canvas, horizonY: number): Markup {
  const { palette } = canvas;
  const mountains = [
    drawMountains(canvas, horizonY, 0.95, mixColors(palette.haze, palette.shadow, 0.15), true),
    drawMountains(canvas, horizonY, 0.45, mixColors(palette.haze, palette.shadow, 0.5), true),
  ];
  return [mountains, drawSea(canvas, horizonY), reflectMarkup(horizonY, 0.25, mountains)];
}

function drawCabinsScene(canvas: Canvas): Markup {
  const { width, height, getLitColor, getShadedColor } = canvas;
  const horizonY = height * 0.66;
  const shoreY = height * 0.84;
  const cabins = [
    translateMarkup(width * 0.82, shoreY - 10, 0.85, drawCabin(canvas, '#F2B233')),
    translateMarkup(width * 0.52, shoreY, 1.05, drawCabin(canvas, '#D6332F')),
    translateMarkup(width * 0.17, shoreY + 10, 1.3, drawCabin(canvas, '#D6332F')),
  ];
  return [
    drawSky(canvas, horizonY, width * 0.72, horizonY - 470, 64),
    drawFjord(canvas, horizonY),
    drawHills(canvas, shoreY - 30, 70, getLitColor('#FFFFFF'), shoreY - 24),
    fillRect(0, shoreY - 26, width, 16, getShadedColor('#6B6478', 0.4)),
    reflectMarkup(shoreY + 6, 0.3, cabins),
    cabins,
  ];
}

function drawAuroraScene(canvas: Canvas): Markup {
  const { width, height, palette, getRandom, getShadedColor } = canvas;
  const horizonY = height * 0.76;
  const drawCurtain = (baseY: number, phase: number, color: string) =>
    repeatMarkup(width / 5, (index) => {
      const y = baseY - index * 1.3 + 70 * Math.sin(index / 24 + phase);
      const rayLength = 300 + 70 * Math.sin(index / 7) + getRandom(0, 50);
      return fillGradient(`M${index * 5} ${y}h10v${-rayLength}h-10z`, [
        '#8A5CF600',
        `${color}28`,
        `${color}A0`,
        `${color}00`,
      ]);
    });
  return [
    fillGradient(`M0 0H${width}V${horizonY}H0z`, palette.sky),
    drawStars(canvas, horizonY),
    drawCurtain(height * 0.34, 2, '#45D9D0'),
    drawCurtain(height * 0.56, 0, '#5CF5A8'),
    drawFjord(canvas, horizonY),
    drawHills(canvas, height * 0.95, 50, getShadedColor('#FFFFFF', 0.05)),
    fillCircle(width * 0.62, height * 0.86, 130, palette.window, 0.12),
    translateMarkup(width * 0.62, height * 0.96, 1.05, drawCabin(canvas, '#D6332F')),
  ];
}

function drawWaterfallScene(canvas: Canvas): Markup {
  const { width, height, getRandom, getShadedColor } = canvas;
  const topY = height * 0.3;
  const poolY = height * 0.8;
  const centreX = width / 2;
  const drawFern = () =>
    repeatMarkup(7, (index) =>
      rotateMarkup(
        -170 + index * 27,
        translateMarkup(
          0,
          0,
          getRandom(1.3, 1.9),
          drawLeaf(getShadedColor('#3DAA63', getRandom(0, 0.5))),
        ),
      ),
    );
  return [
    drawSky(canvas, topY + 100, width * 0.72, topY * 0.4, 56),
    drawHills(canvas, topY, 150, '#6DB89A'),
    fillGradient(`M0 ${topY}H${width}V${poolY}H0z`, ['#2C7A66', '#123F4A']),
    fillGradient(`M0 ${poolY}H${width}V${height}H0z`, ['#5FE0D0', '#12869B']),
    drawRipples(canvas, poolY),
    fillGradient(`M${centreX - 70} ${topY}h140L${centreX + 110} ${poolY}h-220z`, [
      '#A6E6F2',
      '#FFFFFF',
    ]),
    repeatMarkup(16, () =>
      strokePath(
        `M${centreX + getRandom(-60, 60)} ${getRandom(topY + 10, poolY - 200)}v${getRandom(70, 190)}`,
        '#6CC8E6',
        6,
        0.6,
      ),
    ),
    repeatMarkup(14, (index) =>
      fillCircle(
        centreX - 170 + index * 26,
        poolY - getRandom(-6, 24),
        getRandom(24, 50),
        '#FFFFFF',
        0.85,
      ),
    ),
    repeatMarkup(7, (row) =>
      [-1, 1].map((side) =>
        repeatMarkup(2, (column) =>
          translateMarkup(
            centreX + side * (220 + column * 210 + row * 16 + getRandom(0, 30)),
            topY + row * 110,
            1.25,
            drawBush(canvas, column ? '#2F9160' : '#58B368'),
          ),
        ),
      ),
    ),
    [0.06, 0.94].map((share) => translateMarkup(width * share, height + 10, 1.1, drawFern())),
  ];
}

export const MOUNTAIN_SCENES = {
  aurora: drawAuroraScene,
  cabins: drawCabinsScene,
  peaks: drawPeaksScene,
  waterfall: drawWaterfallScene,
};
