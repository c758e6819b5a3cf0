import type { Canvas } from '../createCanvas';
import { drawTower, drawTownHouse } from '../parts/buildings';
import { drawHills, drawSky } from '../parts/landscape';
import { drawBush, drawCypress, drawLeaf } from '../parts/plants';
import { drawBalloon } from '../parts/vehicles';
import {
  fillCircle,
  fillPath,
  fillRect,
  type Markup,
  repeatMarkup,
  rotateMarkup,
  strokePath,
  translateMarkup,
} from '../svg';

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

function drawBalloonsScene(canvas: Canvas): Markup {
  const { width, height, palette, getLitColor } = canvas;
  const horizonY = height * 0.68;
  return [
    drawSky(canvas, horizonY, width * 0.56, horizonY - 90, 100),
    drawHills(canvas, horizonY + 10, 90, palette.haze),
    drawHills(canvas, horizonY + 90, 100, getLitColor('#9DB36B')),
    translateMarkup(width * 0.76, horizonY + 130, 0.6, drawTownHouse(canvas, 2, '#FFFDF7')),
    [0.68, 0.71, 0.85].map((share) =>
      translateMarkup(width * share, horizonY + 140, 0.6, drawCypress(canvas)),
    ),
    drawHills(canvas, horizonY + 190, 90, getLitColor('#F2C45A')),
    drawHills(canvas, height - 10, 110, getLitColor('#5E9C55')),
    translateMarkup(width * 0.08, height * 0.58, 0.3, drawBalloon(canvas, '#F7B733')),
    translateMarkup(width * 0.8, height * 0.42, 0.55, drawBalloon(canvas, '#1C9FB4')),
    translateMarkup(width * 0.34, height * 0.68, 1.15, drawBalloon(canvas, '#E2483D')),
  ];
}

export const INLAND_SCENES = {
  balloons: drawBalloonsScene,
  oranges: drawOrangesScene,
  palace: drawPalaceScene,
  tiles: drawTilesScene,
};
