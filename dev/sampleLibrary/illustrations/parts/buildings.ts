import type { Canvas } from '../createCanvas';
import {
  fillArch,
  fillCircle,
  fillPath,
  fillRect,
  type Markup,
  mixColors,
  repeatMarkup,
  rotateMarkup,
  strokePath,
  translateMarkup,
} from '../svg';

// Each building has its origin at the centre of its base.

export const FACADE_COLORS = [
  '#FFF4E0',
  '#F9C74F',
  '#F4A08C',
  '#FFFDF7',
  '#7CC4D6',
  '#FFE0B5',
  '#E9806E',
];

export function drawTownHouse(canvas: Canvas, floorCount: number, color: string): Markup {
  const { getLitColor, getShadedColor, palette } = canvas;
  const top = -floorCount * 64 - 16;
  return [
    fillRect(-70, top, 140, -top, getLitColor(color)),
    fillRect(70, top, 34, -top, getShadedColor(color)),
    fillRect(-70, top, 140, 9, getShadedColor(color, 0.2)),
    fillRect(30, top - 56, 14, 30, getLitColor('#FFFDF7')),
    fillPath(`M-80 ${top}l30-42H70l44 42z`, getLitColor('#DD5F3B')),
    fillPath(`M70 ${top}v-42l44 42z`, getShadedColor('#DD5F3B')),
    repeatMarkup(floorCount, (floor) =>
      [-42, 0, 42].map((x) => [
        fillArch(x, top + 62 + floor * 64, 27, 41, getLitColor('#FFFFFF')),
        fillArch(x, top + 60 + floor * 64, 19, 35, palette.window),
      ]),
    ),
  ];
}

export function drawCubeHouse({
  getLitColor,
  getShadedColor,
  getRandom,
  pickRandom,
  palette,
}: Canvas): Markup {
  const color = pickRandom(['#FFFFFF', '#FFFFFF', '#FFD9A0', '#F9B9A8']);
  const top = getRandom(-170, -120);
  const isVaulted = getRandom(0, 1) < 0.35;
  return [
    fillRect(-96, top + 6, 236, 170, getShadedColor(color, 0.2), 12),
    isVaulted
      ? fillArch(0, top + 176, 190, 226, getLitColor(color))
      : fillRect(-95, top, 190, 176, getLitColor(color), 12),
    fillRect(-110, top + 104, 260, 76, getShadedColor('#FFFFFF', 0.09), 14),
    fillArch(-30, top + 104, 36, 70, getLitColor('#1668C7')),
    fillRect(18, top + 40, 28, 32, palette.window, 3),
  ];
}

export function drawDomedChurch({ getLitColor, getShadedColor, palette }: Canvas): Markup {
  const white = getLitColor('#FFFFFF');
  const shade = getShadedColor('#FFFFFF', 0.18);
  return [
    strokePath('M0-380v-74M-22-430h44', white, 10),
    fillArch(0, -250, 270, 140, getLitColor('#1565D0')),
    fillPath('M0-390a135 135 0 0 1 135 135H66Q70-350 0-390z', palette.shadow, 0.3),
    strokePath('M-98-290Q-88-336-50-356', '#FFFFFF', 9, 0.45),
    fillRect(-140, -256, 280, 130, white),
    fillRect(70, -256, 70, 130, shade),
    fillRect(-152, -262, 304, 18, white, 9),
    [-92, -14, 100].map((x) => fillArch(x, -160, 30, 64, palette.window)),
    fillRect(-200, -132, 400, 400, white, 12),
    fillRect(110, -132, 90, 400, shade, 12),
    fillArch(-46, 50, 84, 140, getLitColor('#1565D0')),
  ];
}

export function drawWindmill({ getLitColor, getShadedColor, getRandom, palette }: Canvas): Markup {
  const startAngle = getRandom(0, 36);
  const sail = [
    fillPath('M56 0H200L176 62z', getLitColor('#FFF1D6')),
    strokePath('M0 0H212', getShadedColor('#7A4B2E'), 5),
  ];
  return [
    fillPath('M-112 30L-92-290H92L112 30z', getLitColor('#FFFFFF')),
    fillPath('M52 30L42-290H92L112 30z', getShadedColor('#FFFFFF', 0.2)),
    fillPath('M-106-286Q-70-370 0-410Q70-370 106-286z', getLitColor('#B9824A')),
    fillPath('M44-286L0-410Q70-370 106-286z', getShadedColor('#B9824A')),
    fillArch(-16, 30, 52, 110, getLitColor('#1668C7')),
    fillRect(-28, -180, 26, 32, palette.window, 3),
    translateMarkup(-20, -300, 1, [
      repeatMarkup(10, (index) => rotateMarkup(startAngle + index * 36, sail)),
      fillCircle(0, 0, 13, palette.shadow),
    ]),
  ];
}

export function drawLighthouse({ getLitColor, getShadedColor, palette }: Canvas): Markup {
  const red = getLitColor('#E23D3D');
  const white = getLitColor('#FFFFFF');
  return [
    palette.starCount > 0 && [
      fillPath('M0-372L-900-520V-250z', palette.window, 0.26),
      fillPath('M0-372L700-470V-290z', palette.window, 0.16),
      fillCircle(0, -372, 70, palette.window, 0.3),
    ],
    fillRect(30, -86, 170, 96, getShadedColor('#FFFFFF', 0.08)),
    fillPath('M30-84v-48H176l38 48z', red),
    [100, 156].map((x) => fillArch(x, -24, 24, 40, palette.window)),
    fillPath('M-62 10L-40-330H40L62 10z', white),
    fillPath('M-56-80l4-64H52l4 64zM-48-206l4-64h88l4 64z', red),
    fillPath('M24 10L16-330H40L62 10z', palette.shadow, 0.2),
    fillArch(-8, 10, 30, 56, palette.shadow),
    fillRect(-30, -402, 60, 66, '#FFE9A0'),
    strokePath('M-30-402v62M0-402v62M30-402v62M-54-356H54M-54-356v22M54-356v22', red, 5),
    fillRect(-58, -338, 116, 14, red, 4),
    fillPath('M-42-400Q-30-440-4-446L0-470 4-446Q30-440 42-400z', red),
  ];
}

export function drawTemple({ palette }: Canvas): Markup {
  // Floodlit at night, so the marble keeps its colour.
  const marble = '#FFEBC6';
  const shade = mixColors('#D99A62', palette.shadow, 0.15);
  return [
    fillRect(-270, -290, 540, 250, mixColors(shade, palette.shadow, 0.6)),
    repeatMarkup(8, (index) =>
      translateMarkup(-280 + index * 80, -44, 1, [
        fillPath('M-23 0L-18-228h-9v-16h54v16h-9L23 0z', marble),
        fillPath('M8 0L6-228H18L23 0z', shade),
      ]),
    ),
    fillRect(-312, -340, 624, 54, marble),
    repeatMarkup(15, (index) => fillRect(-290 + index * 40, -332, 18, 22, shade)),
    fillPath('M-334-340L0-440 334-340z', marble),
    fillPath('M-240-352L0-422 240-352z', shade),
    repeatMarkup(3, (step) => [
      fillRect(-320 - step * 22, -46 + step * 18, 640 + step * 44, 18, marble),
      fillRect(-320 - step * 22, -32 + step * 18, 640 + step * 44, 4, shade),
    ]),
  ];
}

export function drawTower(
  canvas: Canvas,
  width: number,
  height: number,
  color: string,
  hasDome: boolean,
): Markup {
  const { getLitColor, getShadedColor, palette } = canvas;
  const left = -width / 2;
  return [
    hasDome && [
      strokePath(`M0 ${-height}v${left - 60}`, palette.shadow, 4),
      fillArch(0, -height, width * 0.84, width * 0.62, getLitColor('#F2B233')),
    ],
    fillRect(left, -height, width, height, getLitColor(color)),
    fillRect(width * 0.22, -height, width * 0.28, height, getShadedColor(color, 0.2)),
    repeatMarkup(hasDome ? 0 : width / 30, (index) =>
      fillRect(left + index * 30 + 2, -height - 22, 18, 24, getLitColor(color)),
    ),
    fillRect(left - 7, -height, width + 14, 13, getLitColor('#FFF8E7'), 4),
    repeatMarkup(height / 130, (floor) =>
      repeatMarkup(width / 60, (index) =>
        fillArch(left + 30 + index * 56, 84 - height + floor * 100, 22, 48, palette.window),
      ),
    ),
  ];
}

/** A fisherman's cabin on stilts. */
export function drawCabin({ getLitColor, getShadedColor, palette }: Canvas, color: string): Markup {
  const white = getLitColor('#FFFFFF');
  return [
    strokePath(
      'M-84 0v-60M-28 0v-60M28 0v-60M84 0v-60M150 0v-60M-84-6L-28-56M28-6L84-56',
      palette.shadow,
      7,
    ),
    fillRect(40, -160, 130, 104, getShadedColor(color, 0.3)),
    fillPath(
      'M-90-56V-160L-20-232 50-160V-56z',
      mixColors(color, palette.ambient, palette.ambientShare / 2),
    ),
    fillPath('M-20-236H110l74 80H54z', white),
    strokePath('M-100-152L-20-234 58-154M-104-56H180', white, 10),
    [-62, -8, 92].map((x) => [
      fillRect(x, -138, 40, 46, white),
      fillRect(x + 5, -133, 30, 36, palette.window),
    ]),
  ];
}
