// Writes the icon and splash images in assets/. Run it with `npx tsx scripts/drawAppIcons.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import initCanvasKit, { type CanvasKit } from 'canvaskit-wasm';

import { colors } from '@/styles/colors';
import { LOGO_MARK_PATH, LOGO_VIEW_BOX_SIZE } from '@/styles/logo';

const OUTPUT_DIRECTORY = join(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;

interface IconImage {
  fileName: string;
  /** The side of the logo's view box, as a fraction of the image's side. */
  logoScale: number;
  /** The corner radius of the blue square in view box units, or null to draw the mark alone. */
  cornerRadius: number | null;
}

const ICON_IMAGES: IconImage[] = [
  // iOS rounds the corners itself.
  { fileName: 'icon.png', logoScale: 1, cornerRadius: 0 },
  // Android's masks keep a central circle of 66/108 of the side. The monochrome layer uses it too.
  { fileName: 'adaptive-icon.png', logoScale: 0.64, cornerRadius: null },
  { fileName: 'splash-icon.png', logoScale: 1, cornerRadius: 28 },
];

function drawIconImage(canvasKit: CanvasKit, { logoScale, cornerRadius }: IconImage): Uint8Array {
  const surface = canvasKit.MakeSurface(IMAGE_SIZE_PX, IMAGE_SIZE_PX)!;
  const canvas = surface.getCanvas();
  const marginPx = (IMAGE_SIZE_PX * (1 - logoScale)) / 2;
  const pixelsPerUnit = (IMAGE_SIZE_PX * logoScale) / LOGO_VIEW_BOX_SIZE;
  canvas.translate(marginPx, marginPx);
  canvas.scale(pixelsPerUnit, pixelsPerUnit);

  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  if (cornerRadius !== null) {
    const square = canvasKit.XYWHRect(0, 0, LOGO_VIEW_BOX_SIZE, LOGO_VIEW_BOX_SIZE);
    paint.setColor(canvasKit.parseColorString(colors.accent));
    canvas.drawRRect(canvasKit.RRectXY(square, cornerRadius, cornerRadius), paint);
  }
  paint.setColor(canvasKit.parseColorString(colors.textInverse));
  canvas.drawPath(canvasKit.Path.MakeFromSVGString(LOGO_MARK_PATH)!, paint);

  return surface.makeImageSnapshot().encodeToBytes()!;
}

async function writeIconImages() {
  const canvasKit = await initCanvasKit();
  for (const iconImage of ICON_IMAGES) {
    writeFileSync(join(OUTPUT_DIRECTORY, iconImage.fileName), drawIconImage(canvasKit, iconImage));
  }
}

void writeIconImages();
