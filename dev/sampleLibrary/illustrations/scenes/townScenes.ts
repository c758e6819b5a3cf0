import type { Canvas } from '../createCanvas';
import { drawTower, drawTownHouse, FACADE_COLORS } from '../parts/buildings';
import { drawHills, drawMountains, drawSea, drawSky } from '../parts/landscape';
import { drawBlossom, drawBush, drawLeaf, drawPalm } from '../parts/plants';
import { drawSailboat, drawTram } from '../parts/vehicles';
import {
  fillCircle,
  fillGradient,
  fillPath,
  fillRect,
  type Markup,
  mixColors,
  reflectMarkup,
  repeatMarkup,
  rotateMarkup,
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

function drawPalaceScene(canvas: Canvas): Markup {
  const { width, height, palette, getRandom } = canvas;
  const baseY = height * 0.7;
  return [
    drawSky(canvas, baseY, width * 0.8, height * 0.2),
    drawHills(canvas, baseY, 200, palette.haze),
    translateMarkup(width / 2, baseY, 1.15, [
      translateMarkup(-170, 0, 1, drawTower(canvas, 120, 520, '#D9433B', false)),
      translateMarkup(-170, -520, 1, drawTower(canvas, 60, 100, '#D9433B', true)),
      translateMarkup(-210, 0, 1, drawTower(canvas, 240, 290, '#E2574A', false)),
      translateMarkup(10, 0, 1, drawTower(canvas, 180, 350, '#9FA8DA', false)),
      translateMarkup(180, 0, 1, drawTower(canvas, 170, 420, '#FFC93C', true)),
      translateMarkup(310, 0, 1, drawTower(canvas, 60, 270, '#FFC93C', true)),
      translateMarkup(20, 40, 1, drawTower(canvas, 570, 170, '#F7B733', false)),
    ]),
    ['#79B473', '#4E9A66', '#2F7A5E', '#1F5A52'].map((color, row) =>
      repeatMarkup(7, (index) =>
        translateMarkup(
          index * 170 + getRandom(-40, 20),
          baseY + 50 + row * 110 + Math.abs(index - 3) * 16,
          1.2 + row * 0.2,
          drawBush(canvas, color),
        ),
      ),
    ),
  ];
}

function drawTilesScene({ width, height }: Canvas): Markup {
  const size = width / 3;
  const tile = [
    fillRect(-165, -165, 330, 330, '#FDFBF3', 6),
    repeatMarkup(4, (quarter) =>
      rotateMarkup(quarter * 90, [
        fillPath('M165 165H75a90 90 0 0 1 90-90z', '#17479E'),
        fillPath('M165 165H123a42 42 0 0 1 42-42z', '#F7B733'),
        strokePath('M56 163A108 108 0 0 1 163 56', '#5B9BD5', 7),
        fillPath('M0 0Q70-62 150 0Q70 62 0 0z', '#17479E'),
        fillPath('M40 0Q76-24 116 0Q76 24 40 0z', '#BBDDF5'),
        rotateMarkup(45, fillPath('M40 0Q76-24 108 0Q76 24 40 0z', '#5B9BD5')),
      ]),
    ),
    fillCircle(0, 0, 36, '#FDFBF3'),
    fillCircle(0, 0, 26, '#F7B733'),
  ];
  return [
    fillRect(0, 0, width, height, '#C9CDD6'),
    repeatMarkup(height / size, (row) =>
      repeatMarkup(3, (column) =>
        translateMarkup((column + 0.5) * size, (row + 0.5) * size, 1, tile),
      ),
    ),
  ];
}

function drawOrangesScene(canvas: Canvas): Markup {
  const { width, height, getRandom, pickRandom } = canvas;
  const drawSprig = () => [
    repeatMarkup(6, (index) =>
      rotateMarkup(
        150 + index * 48 + getRandom(-14, 14),
        drawLeaf(pickRandom(['#1F6F4A', '#2F9160', '#58B368'])),
      ),
    ),
    fillCircle(0, 40, 72, '#EE7418'),
    fillCircle(-8, 32, 61, '#FF9A26'),
    strokePath('M-48 22Q-42-4-18-12', '#FFD9A0', 8),
  ];
  return [
    drawSky(canvas, height, width * 0.2, height * 0.56, 60),
    [0.42, 0.86].map((share) =>
      translateMarkup(width * share, height, 1.1, drawTower(canvas, 110, 420, '#FFFDF7', true)),
    ),
    translateMarkup(width * 0.64, height, 1.1, drawTower(canvas, 290, 330, '#FFF4E0', true)),
    repeatMarkup(6, (index) =>
      translateMarkup(index * 200, height, 1.5, drawBush(canvas, '#4E9A66')),
    ),
    strokePath(
      `M${width} 60Q600 120 140 330M720 130Q700 300 560 470M${width} 250L880 440`,
      '#6B4226',
      14,
    ),
    [
      [90, 60],
      [420, 90],
      [900, 110],
      [160, 330],
      [660, 210],
      [560, 470],
      [880, 440],
    ].map(([x, y]) => translateMarkup(x!, y!, getRandom(0.9, 1.1), drawSprig())),
  ];
}

export const TOWN_SCENES = {
  bridge: drawBridgeScene,
  harbour: drawHarbourScene,
  oranges: drawOrangesScene,
  palace: drawPalaceScene,
  rooftops: drawRooftopsScene,
  tiles: drawTilesScene,
  tram: drawTramScene,
};
