import type { Canvas } from '../createCanvas';
import { drawTower, drawTownHouse, FACADE_COLORS } from '../parts/buildings';
import { drawHills, drawMountains, drawSea, drawSky } from '../parts/landscape';
import { drawBlossom, drawPalm } from '../parts/plants';
import { drawSailboat, drawTram } from '../parts/vehicles';
import {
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

/** A row of houses from the left edge to `endX`, whose base descends by `slope`. */
function drawStreet(
  canvas: Canvas,
  baseY: number,
  endX: number,
  scale: number,
  slope: number,
): Markup {
  const spacing = 165 * scale;
  const startX = canvas.getRandom(-spacing / 2, 0);
  return repeatMarkup(endX / spacing + 1, (index) => {
    const x = startX + index * spacing;
    const house = drawTownHouse(
      canvas,
      canvas.pickRandom([2, 3, 3]),
      canvas.pickRandom(FACADE_COLORS),
    );
    return translateMarkup(x, baseY + x * slope, scale, house);
  });
}

function drawTramScene(canvas: Canvas): Markup {
  const { width, height, palette, getLitColor, pickRandom } = canvas;
  const horizonY = height * 0.5;
  const centreX = width / 2;
  const streetY = height * 0.66;
  const drawFacades = (side: number, colors: string[]) =>
    colors.map((color, depth) =>
      translateMarkup(
        centreX + side * (200 + depth * 130 + depth ** 2 * 22) - 16,
        streetY + 20 + depth * 120,
        1 + depth * 0.6,
        drawTownHouse(canvas, 5, color),
      ),
    );
  return [
    drawSky(canvas, horizonY, centreX + 90, height * 0.07, 50),
    drawSea(canvas, horizonY),
    fillGradient(`M0 ${streetY}H${width}V${height}H0z`, [
      getLitColor('#E8D9C5'),
      getLitColor('#A99BA6'),
    ]),
    [-1, 1].map((side) =>
      strokePath(
        `M${centreX + side * 50} ${streetY}L${centreX + side * 190} ${height}`,
        palette.shadow,
        10,
        0.6,
      ),
    ),
    drawFacades(-1, ['#FFF4E0', '#7CC4D6', '#F4A08C']),
    drawFacades(1, ['#F9C74F', '#FFFDF7', '#E9806E']),
    strokePath(`M0 150Q${centreX} 330 ${width} 110`, palette.shadow, 3),
    repeatMarkup(15, (index) => {
      const share = (index + 0.5) / 15;
      const y = 150 * (1 - share) ** 2 + 660 * share * (1 - share) + 110 * share ** 2;
      return fillPath(
        `M${share * width - 22} ${y}h44l-22 52z`,
        pickRandom(['#E2483D', '#FFC425', '#FFFFFF', '#2FA67A']),
      );
    }),
    translateMarkup(centreX, height * 0.89, 1.12, drawTram(canvas)),
  ];
}

function drawRooftopsScene(canvas: Canvas): Markup {
  const { width, height, palette } = canvas;
  const horizonY = height * 0.5;
  return [
    drawSky(canvas, horizonY, width * 0.8, horizonY - 130),
    drawHills(canvas, horizonY + 10, 60, palette.haze),
    drawSea(canvas, horizonY, width * 0.8),
    translateMarkup(width * 0.9, horizonY + 110, 0.3, drawSailboat(canvas, '#F2593F')),
    [0.2, 0.34].map((share) =>
      translateMarkup(
        width * share,
        height * 0.6,
        0.95,
        drawTower(canvas, 110, 380, '#FFFDF7', true),
      ),
    ),
    translateMarkup(
      width * 0.27,
      height * 0.6,
      0.95,
      drawTower(canvas, 120, 270, '#FFF4E0', false),
    ),
    repeatMarkup(4, (row) =>
      drawStreet(
        canvas,
        height * (0.56 + row * 0.16),
        width * (0.5 + row * 0.17),
        0.68 + row * 0.13,
        0.12,
      ),
    ),
    translateMarkup(width * 0.95, height * 0.1, 1, drawBlossom(canvas)),
  ];
}

function drawHarbourScene(canvas: Canvas): Markup {
  const { width, height, palette, getLitColor, getShadedColor } = canvas;
  const quayY = height * 0.68;
  const waterfront = drawStreet(canvas, quayY, width, 0.8, 0);
  return [
    drawSky(canvas, height * 0.45, width * 0.84, height * 0.12, 56),
    drawMountains(canvas, height * 0.52, 0.75, mixColors(palette.haze, '#3F9A6B', 0.5)),
    drawHills(canvas, height * 0.5, 160, getLitColor('#4FA35F')),
    drawStreet(canvas, height * 0.47, width * 0.55, 0.4, 0.06),
    drawStreet(canvas, height * 0.56, width, 0.55, 0),
    drawSea(canvas, quayY),
    reflectMarkup(quayY + 10, 0.25, waterfront),
    waterfront,
    fillRect(0, quayY - 4, width, 26, getLitColor('#E8D9C5')),
    [0.08, 0.6, 0.93].map((share) =>
      translateMarkup(width * share, quayY, 0.4, drawPalm(canvas, getShadedColor('#1F7A4F'), 30)),
    ),
    translateMarkup(width * 0.76, height * 0.86, 0.62, drawSailboat(canvas, '#F7C548')),
    translateMarkup(width * 0.3, height * 0.93, 0.9, drawSailboat(canvas, '#F2593F')),
  ];
}

function drawBridgeScene(canvas: Canvas): Markup {
  const { width, height, palette } = canvas;
  const horizonY = height * 0.7;
  const deckY = horizonY - 80;
  const topY = deckY - 360;
  const span = width * 0.54;
  const red = '#A3223B';
  const pylon = [
    strokePath(`M-26 ${topY - 20}V${horizonY + 50}M26 ${topY - 20}V${horizonY + 50}`, red, 16),
    repeatMarkup(6, (index) => strokePath(`M-26 ${topY + index * 80}h52l-52 70h52z`, red, 6)),
  ];
  const cables = repeatMarkup(24, (index) => {
    const getCableY = (step: number) => deckY - 30 - 330 * (step / 12 - 1) ** 2;
    const x = (index * span) / 24;
    return [
      strokePath(`M${x} ${getCableY(index)}V${deckY}`, red, 3),
      strokePath(`M${x} ${getCableY(index)}L${x + span / 24} ${getCableY(index + 1)}`, red, 8),
    ];
  });
  return [
    drawSky(canvas, horizonY, width * 0.5, deckY - 170, 120),
    drawHills(canvas, horizonY, 110, palette.haze),
    drawSea(canvas, horizonY, width * 0.5),
    [-1, 0, 1].map((index) => translateMarkup(width * 0.23 + index * span, 0, 1, [cables, pylon])),
    fillRect(0, deckY, width, 26, red),
    translateMarkup(width * 0.68, height * 0.92, 0.5, drawSailboat(canvas, '#FFE0B5')),
  ];
}

export const TOWN_SCENES = {
  bridge: drawBridgeScene,
  harbour: drawHarbourScene,
  rooftops: drawRooftopsScene,
  tram: drawTramScene,
};
