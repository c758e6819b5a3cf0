import type { Canvas } from '../createCanvas';
import {
  fillCircle,
  fillGradient,
  fillPath,
  fillRect,
  type Markup,
  repeatMarkup,
  strokePath,
  translateMarkup,
} from '../svg';

function drawCloud({ palette }: Canvas): Markup {
  const outline =
    'M-150 0a30 30 0 0 1 42-36a52 52 0 0 1 92-28a44 44 0 0 1 76 22a38 38 0 0 1 56 14a26 26 0 0 1 44 28z';
  return [
    fillPath(outline, palette.cloud, 0.85),
    strokePath('M-60 18H200', palette.cloud, 10, 0.55),
  ];
}

export function drawStars({ width, palette, getRandom }: Canvas, horizonY: number): Markup {
  return repeatMarkup(palette.starCount, () =>
    fillCircle(
      getRandom(0, width),
      getRandom(0, horizonY * 0.65),
      getRandom(1, 3),
      '#FFFFFF',
      getRandom(0.3, 1),
    ),
  );
}

/** The gradient, the sun or moon with its halo, and clouds with birds or stars. */
export function drawSky(
  canvas: Canvas,
  horizonY: number,
  sunX: number,
  sunY: number,
  sunRadius = 80,
): Markup {
  const { width, height, palette, getRandom } = canvas;
  const cloudCount = Math.round(width / 380);
  const flockX = getRandom(0.15, 0.7) * width;
  return [
    fillRect(0, 0, width, height, palette.sky[2]),
    fillGradient(`M0 0H${width}V${horizonY}H0z`, palette.sky),
    drawStars(canvas, horizonY),
    [3.1, 2.2, 1.5].map((scale) => fillCircle(sunX, sunY, sunRadius * scale, palette.sun, 0.12)),
    fillCircle(sunX, sunY, sunRadius, palette.sun),
    repeatMarkup(cloudCount, (index) => {
      const x = ((index + getRandom(0.1, 0.9)) * width) / cloudCount;
      const y = horizonY * ((index % 2 ? 0.2 : 0.45) + getRandom(0, 0.14));
      const isOverSun = Math.abs(x - sunX) < 200 && Math.abs(y - sunY) < sunRadius + 60;
      return !isOverSun && translateMarkup(x, y, getRandom(0.55, 1.05), drawCloud(canvas));
    }),
    repeatMarkup(palette.starCount ? 0 : 4, (index) =>
      translateMarkup(
        flockX + index * 52,
        horizonY * getRandom(0.12, 0.3),
        getRandom(0.6, 1.1),
        strokePath('M-22-6Q-8-12 0 2Q8-14 22-10', palette.shadow, 4, 0.7),
      ),
    ),
  ];
}

export function drawRipples(
  { width, height, palette, getRandom }: Canvas,
  horizonY: number,
): Markup {
  return repeatMarkup(width / 22, () => {
    const depth = getRandom(0.1, 1) ** 2;
    const y = horizonY + depth * (height - horizonY);
    return strokePath(
      `M${getRandom(-60, width)} ${y}h${getRandom(30, 60 + 140 * depth)}`,
      palette.cloud,
      2 + 5 * depth,
      0.3,
    );
  });
}

/** With `sunX`, the sun's reflection runs from the horizon towards the viewer. */
export function drawSea(canvas: Canvas, horizonY: number, sunX?: number): Markup {
  const { width, height, palette, getRandom } = canvas;
  return [
    fillGradient(`M0 ${horizonY}H${width}V${height}H0z`, palette.sea),
    drawRipples(canvas, horizonY),
    sunX !== undefined &&
      repeatMarkup(13, (index) => {
        const length = getRandom(70, 190) + index * 6;
        const x = sunX - length / 2 + getRandom(-4, 4) * index;
        return strokePath(
          `M${x} ${horizonY + 8 + index ** 1.35 * 10}h${length}`,
          palette.sun,
          5 + index / 2,
          0.9 - index * 0.06,
        );
      }),
  ];
}

/** A rolling ridge that rises up to `rise` above `baseY`, filled down to `bottomY`. */
export function drawHills(
  canvas: Canvas,
  baseY: number,
  rise: number,
  color: string,
  bottomY = canvas.height,
): Markup {
  const { width, getRandom } = canvas;
  const phase = getRandom(0, 20);
  const wavelength = getRandom(130, 210);
  const points = Array.from({ length: width / 10 + 1 }, (_, index) => {
    const angle = (index * 10) / wavelength + phase;
    const elevation = 0.5 + 0.34 * Math.sin(angle) + 0.16 * Math.sin(angle * 2.3);
    return `${index * 10} ${baseY - rise * elevation}`;
  });
  return fillPath(`M0 ${bottomY}L${points.join(' ')}V${bottomY}z`, color);
}

/** One faceted peak, 500 units high, with its origin at the centre of its base. */
function drawPeak(
  { getRandom, palette, getLitColor }: Canvas,
  color: string,
  hasSnow: boolean,
): Markup {
  const shoulderX = getRandom(150, 220);
  const shoulderY = getRandom(-330, -230);
  const leftSlope = `L${-shoulderX - 50} ${shoulderY + 90} ${-shoulderX} ${shoulderY + 70} -90-350 0-500`;
  const rightSlope = `L110-350 ${shoulderX} ${shoulderY} ${shoulderX + 50} ${shoulderY + 20} 460 0`;
  return [
    fillPath(`M-460 0${leftSlope}${rightSlope}z`, color),
    hasSnow &&
      fillPath(
        'M0-500L110-350 128-270 76-305 52-225 8-295-40-235-58-305-122-262-90-350z',
        getLitColor('#FFFFFF'),
      ),
    fillPath(
      `M0-500${rightSlope}H90L${getRandom(-10, 30)}-130 60-230-14-350z`,
      palette.shadow,
      0.26,
    ),
  ];
}

export function drawMountains(
  canvas: Canvas,
  baseY: number,
  scale: number,
  color: string,
  hasSnow = false,
): Markup {
  const spacing = 430 * scale;
  const startX = canvas.getRandom(-spacing / 2, 0);
  return repeatMarkup(canvas.width / spacing + 2, (index) =>
    translateMarkup(
      startX + index * spacing,
      baseY,
      scale * canvas.getRandom(0.65, 1.15),
      drawPeak(canvas, color, hasSnow),
    ),
  );
}

/** A headland whose flat top ends at the origin and extends to the right. */
export function drawCliff({ getLitColor, getShadedColor }: Canvas, color: string): Markup {
  return [
    fillPath('M0 0L-36 90-22 170-90 280-84 370-170 520-210 900H1400V-30z', getLitColor(color)),
    fillPath(
      'M90 0L50 130 84 210 10 350 30 450-50 620-60 900H1400V-30z',
      getShadedColor(color, 0.22),
    ),
    fillPath(
      'M260 0L220 170 270 280 190 440 220 560 150 900H1400V-30z',
      getShadedColor(color, 0.42),
    ),
    fillPath(
      'M-14 22Q-10-22 70-26L1400-70V130Q520 150 330 76T120 44Q40 50-14 22z',
      getLitColor('#5E9C55'),
    ),
  ];
}
