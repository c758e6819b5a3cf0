import type { Canvas } from '../createCanvas';
import { fillCircle, fillPath, fillRect, type Markup, repeatMarkup, strokePath } from '../svg';

// Each vehicle has its origin at the centre of its base.

export function drawSailboat(
  { getLitColor, getShadedColor, palette }: Canvas,
  sailColor: string,
): Markup {
  return [
    strokePath('M-110 10H120M-60 28H70', palette.shadow, 8, 0.2),
    fillPath('M-6-330Q-40-170-130-56H-6z', getLitColor('#FFFDF5')),
    fillPath('M8-300Q120-170 124-56Q60-70 8-56z', getLitColor(sailColor)),
    strokePath('M0-40V-346', palette.shadow, 6),
    fillPath('M0-346l40 10-40 12z', getLitColor('#E2483D')),
    fillPath('M-136-40H150Q120 0 90 4H-110z', getShadedColor('#27466F')),
    strokePath('M-132-38H146', getLitColor('#FFFFFF'), 7),
  ];
}

export function drawFerry({ getLitColor, getShadedColor, palette }: Canvas): Markup {
  const white = getLitColor('#FFFFFF');
  return [
    strokePath('M-620 6H330M-520 30H-60M40 32H240', '#FFFFFF', 10, 0.7),
    fillPath('M-130-200l-14-86h84l34 86z', getLitColor('#E2483D')),
    fillPath('M-140-262l-4-24h84l10 24z', palette.shadow),
    strokePath('M90-200l-10-80M58-250h50', white, 7),
    fillPath('M-220-150v-56H130l44 56z', getShadedColor('#FFFFFF', 0.08)),
    fillPath('M-300-80v-76H200l66 76z', white),
    repeatMarkup(8, (index) => fillRect(-196 + index * 40, -190, 26, 20, palette.window, 5)),
    repeatMarkup(12, (index) => fillRect(-278 + index * 40, -134, 26, 26, palette.window, 5)),
    fillPath('M-340-84H230L390-112Q350-30 300 0H-320z', getLitColor('#16437E')),
    strokePath('M-336-80H230L382-106', getLitColor('#F7C548'), 9),
    repeatMarkup(11, (index) => fillCircle(-270 + index * 52, -44, 8, white)),
  ];
}

/** Seen from the front. */
export function drawTram({ getLitColor, getShadedColor, palette }: Canvas): Markup {
  const yellow = getLitColor('#FFC425');
  const cream = getLitColor('#FFF8E7');
  return [
    fillRect(-190, -16, 380, 36, getShadedColor('#6B6478', 0.5), 18),
    strokePath('M0-500l60-90-50-80M-40-670H60', palette.shadow, 7),
    fillRect(-130, -60, 260, 62, palette.shadow, 12),
    fillPath('M-178-420Q-170-486 0-490Q170-486 178-420z', getShadedColor('#FFF8E7', 0.2)),
    fillRect(-64, -524, 128, 62, yellow, 12),
    fillRect(-48, -510, 96, 34, palette.shadow, 6),
    strokePath('M-30-493H30', cream, 8),
    fillRect(-166, -426, 332, 210, cream, 10),
    fillRect(-180, -434, 360, 22, yellow, 10),
    [
      [-150, 68],
      [-68, 136],
      [82, 68],
    ].map(([x, width]) => fillRect(x!, -394, width!, 146, palette.window, 16)),
    fillPath('M-50-248L20-394h30L-20-248z', '#FFFFFF', 0.2),
    fillRect(-172, -228, 344, 180, yellow, 22),
    fillPath('M84-228h66q22 0 22 22V-70q0 22-22 22H84z', '#C2570C', 0.25),
    strokePath('M-166-204H166', cream, 6),
    fillCircle(0, -136, 36, getShadedColor('#FFC425', 0.45)),
    fillCircle(0, -136, 27, '#FFFDF0'),
    [-118, 118].map((x) => fillCircle(x, -110, 13, getLitColor('#E2483D'))),
    fillRect(-182, -66, 364, 22, palette.shadow, 11),
  ];
}

export function drawCamperVan({ getLitColor, palette }: Canvas): Markup {
  const cream = getLitColor('#FFF8E7');
  return [
    strokePath('M-110-250v-24M100-250v-24', palette.shadow, 8),
    fillPath('M-210-280Q0-322 220-284Q0-260-210-280z', '#FFC94D'),
    fillPath('M-230-140v-60q0-52 56-52H150q50 0 66 50l18 62z', cream),
    fillPath('M-230-144H234v84q0 22-22 22H-208q-22 0-22-22z', '#1FB0A8'),
    repeatMarkup(3, (index) => fillRect(-196 + index * 96, -226, 80, 62, palette.shadow, 12)),
    fillPath('M96-226h56q26 0 36 26l10 36H96z', palette.shadow),
    strokePath('M-240-50h40M204-50h40M100-122h22', cream, 12),
    fillCircle(226, -108, 14, palette.sun),
    [-130, 134].map((x) => [fillCircle(x, -42, 44, palette.shadow), fillCircle(x, -42, 20, cream)]),
  ];
}

export function drawBalloon({ getLitColor, palette }: Canvas, color: string): Markup {
  const drawGores = (widthShare: number, fill: string) =>
    `<g transform="scale(${widthShare} 1)">${fillPath('M-40-100C-90-180-190-230-190-340a190 180 0 0 1 380 0C190-230 90-180 40-100z', fill)}</g>`;
  return [
    strokePath('M-24-40L-36-100M24-40L36-100', palette.shadow, 4),
    fillRect(-30, -44, 60, 44, getLitColor('#8A5A35'), 8),
    [1, 0.78, 0.5, 0.18].map((widthShare, index) =>
      drawGores(widthShare, getLitColor(index % 2 ? '#FFF8E7' : color)),
    ),
    fillRect(-44, -108, 88, 18, getLitColor(color), 6),
  ];
}
