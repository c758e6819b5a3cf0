import type { Canvas } from '../createCanvas';
import {
  fillCircle,
  fillPath,
  type Markup,
  repeatMarkup,
  rotateMarkup,
  translateMarkup,
} from '../svg';

// Each plant has its origin at its root.

export function drawPalm({ getRandom }: Canvas, color: string, lean: number): Markup {
  const frond = 'M0 0Q110-90 250 30L205 8 200 30 168-4 156 22 128-12 112 14 88-14 70 8Q30-8 0 0z';
  const fronds = [-62, -24, 12, 50].map((angle) =>
    rotateMarkup(angle + getRandom(-8, 8), fillPath(frond, color)),
  );
  return [
    fillPath(`M-20 0Q${-14} -340 ${lean - 8} -620h16Q${16} -340 20 0z`, color),
    translateMarkup(lean, -620, 1, [
      fronds,
      '<g transform="scale(-1 1) rotate(-8)">',
      fronds,
      '</g>',
      fillCircle(0, 12, 22, color),
    ]),
  ];
}

export function drawCypress({ getShadedColor }: Canvas): Markup {
  return [
    fillPath('M0-260C30-190 46-60 16 0H-16C-46-60-30-190 0-260z', getShadedColor('#2F7A55', 0.2)),
    fillPath('M0-260C30-190 46-60 16 0H2Q14-120 0-260z', getShadedColor('#2F7A55', 0.5)),
  ];
}

export function drawBush({ getShadedColor, getRandom }: Canvas, color: string): Markup {
  return [0.45, 0.25, 0.05].map((shade, layer) =>
    repeatMarkup(5 - layer, (index) =>
      fillCircle(
        (index - 2 + layer * 0.3) * 42,
        getRandom(-30, 0) - layer * 18,
        getRandom(36, 54) - layer * 7,
        getShadedColor(color, shade),
      ),
    ),
  );
}

export function drawLeaf(color: string): Markup {
  return [
    fillPath('M0 0Q70-56 170 0Q70 56 0 0z', color),
    fillPath('M0 0Q70 56 170 0z', '#000000', 0.12),
  ];
}

export function drawAgave({ getShadedColor }: Canvas): Markup {
  return [-168, -12, -142, -38, -116, -64, -90].map((angle, index) =>
    rotateMarkup(
      angle,
      fillPath('M0 0Q90-34 240 0Q90 26 0 0z', getShadedColor('#2E8B74', 0.62 - index * 0.07)),
    ),
  );
}

/** A cloud of bougainvillea centred on the origin. */
export function drawBlossom({ getRandom, getLitColor, pickRandom }: Canvas): Markup {
  const scatterMarkup = (count: number, spread: number, draw: () => Markup) =>
    repeatMarkup(count, () => {
      const angle = getRandom(0, 2 * Math.PI);
      const distance = spread * Math.sqrt(getRandom(0, 1));
      return translateMarkup(
        Math.cos(angle) * distance * 1.4,
        Math.sin(angle) * distance,
        getRandom(0.6, 1.2),
        draw(),
      );
    });
  return [
    scatterMarkup(34, 115, () =>
      rotateMarkup(
        getRandom(0, 360),
        translateMarkup(0, 0, 0.36, drawLeaf(getLitColor('#2F7A55'))),
      ),
    ),
    scatterMarkup(130, 115, () =>
      fillCircle(0, 0, 15, getLitColor(pickRandom(['#D6246E', '#EF4C92', '#B5175E', '#FF86B6']))),
    ),
  ];
}
