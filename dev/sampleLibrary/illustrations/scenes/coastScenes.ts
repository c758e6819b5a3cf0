import type { Canvas } from '../createCanvas';
import { drawLighthouse } from '../parts/buildings';
import { drawCliff, drawHills, drawSea, drawSky } from '../parts/landscape';
import { drawAgave, drawPalm } from '../parts/plants';
import { drawCamperVan, drawSailboat } from '../parts/vehicles';
import {
  fillPath,
  fillRect,
  type Markup,
  mixColors,
  repeatMarkup,
  rotateMarkup,
  strokePath,
  translateMarkup,
} from '../svg';

function drawLighthouseScene(canvas: Canvas): Markup {
  const { width, height } = canvas;
  const horizonY = height * 0.64;
  return [
    drawSky(canvas, horizonY, width * 0.22, horizonY - 70),
    drawSea(canvas, horizonY, width * 0.22),
    translateMarkup(width * 0.52, height * 0.56, 1, drawCliff(canvas, '#C98456')),
    translateMarkup(width * 0.52 + 190, height * 0.56 - 10, height / 1080, drawLighthouse(canvas)),
    translateMarkup(width - 110, height + 10, 1.2, drawAgave(canvas)),
  ];
}

function drawSeaArchScene(canvas: Canvas): Markup {
  const { width, height, getLitColor, getShadedColor } = canvas;
  const horizonY = height * 0.6;
  const rock = '#EDA04F';
  const stack = [
    strokePath('M-130 4H130M-70 24H90', '#FFFFFF', 10, 0.7),
    fillPath('M-96 0L-66-130-76-200-40-330 26-346 62-230 56-150 100 0z', getLitColor(rock)),
    fillPath('M20 0L4-140 22-220 6-341 26-346 62-230 56-150 100 0z', getShadedColor(rock, 0.3)),
  ];
  const arch = [
    strokePath('M-400 4H-150M120 4H700M-340 28h130M180 30h260', '#FFFFFF', 11, 0.75),
    fillPath(
      'M-350 0L-316-170-330-260-270-430-120-490 700-540V0H170C170-400-170-400-180 0z',
      getLitColor(rock),
    ),
    fillPath(
      'M170 0C170-400-170-400-180 0h50C-130-330 130-330 170 0zM330 0L290-160 340-290 300-515 700-540V0z',
      getShadedColor(rock, 0.3),
    ),
    strokePath(
      'M-270-360l150-34M-296-200l80-10M60-400l200-8M190-260l90-4M210-110h60',
      getShadedColor(rock, 0.2),
      9,
    ),
    fillPath(
      'M-286-420Q-250-490-120-508L700-564v84Q300-450 120-470T-286-420z',
      getLitColor('#5E9C55'),
    ),
  ];
  return [
    drawSky(canvas, horizonY, width * 0.56, horizonY - 40, 70),
    drawSea(canvas, horizonY, width * 0.56),
    translateMarkup(width * 0.1, horizonY + 70, 0.7, stack),
    translateMarkup(width * 0.58, horizonY + 190, 1.05, arch),
    translateMarkup(width * 0.24, height * 0.92, 0.55, drawSailboat(canvas, '#F2593F')),
  ];
}

function drawParasol({ getLitColor, palette }: Canvas, color: string): Markup {
  return [
    fillPath('M-170 10a170 30 0 1 0 340 0a170 30 0 1 0-340 0z', palette.shadow, 0.16),
    fillPath('M30 20h150l60 56H70z', getLitColor(color)),
    strokePath('M58 40H190M70 56H208', '#FFFFFF', 5),
    rotateMarkup(-10, [
      strokePath('M0 0V-330', getLitColor('#7A4B2E'), 9),
      [190, 118, 40].map((radius, index) =>
        fillPath(
          `M${-radius} -210a${radius} 112 0 0 1 ${radius * 2} 0z`,
          getLitColor(index === 1 ? '#FFFDF5' : color),
        ),
      ),
    ]),
  ];
}

function drawBeachScene(canvas: Canvas): Markup {
  const { width, height, palette, getLitColor } = canvas;
  const horizonY = height * 0.4;
  const getShore = (y: number) =>
    `M0 ${y}C${width * 0.3} ${y - 70} ${width * 0.55} ${y + 130} ${width} ${y + 40}V${height}H0z`;
  return [
    drawSky(canvas, horizonY, width * 0.76, horizonY * 0.45, 66),
    drawHills(canvas, horizonY + 30, 110, palette.haze),
    drawSea(canvas, horizonY),
    translateMarkup(width * 0.66, horizonY + 80, 0.4, drawSailboat(canvas, '#F7C548')),
    fillPath(getShore(height * 0.57), '#7FE3D6', 0.55),
    fillPath(getShore(height * 0.62), '#FFFFFF'),
    fillPath(getShore(height * 0.64), getLitColor('#EBC78F')),
    fillPath(getShore(height * 0.67), getLitColor('#FBE3B3')),
    translateMarkup(width * 0.77, height * 0.83, 0.72, drawParasol(canvas, '#1C7FC4')),
    translateMarkup(width * 0.32, height * 0.89, 1.25, drawParasol(canvas, '#F2593F')),
  ];
}

function drawPalmsScene(canvas: Canvas): Markup {
  const { width, height, palette, getShadedColor } = canvas;
  const horizonY = height * 0.7;
  const silhouette = getShadedColor('#1F6F5C', 0.6);
  return [
    drawSky(canvas, horizonY, width * 0.52, horizonY - 90, 130),
    drawHills(canvas, horizonY + 30, 90, palette.haze),
    drawSea(canvas, horizonY, width * 0.52),
    translateMarkup(width * 0.66, horizonY + 70, 0.3, drawSailboat(canvas, '#FFFFFF')),
    translateMarkup(
      width * 0.24,
      height,
      height / 1350,
      drawPalm(canvas, getShadedColor('#2E8B74', 0.4), 130),
    ),
    translateMarkup(width * 0.1, height, height / 860, drawPalm(canvas, silhouette, 70)),
    translateMarkup(width * 0.93, height, height / 1020, drawPalm(canvas, silhouette, -90)),
    drawHills(canvas, height, 110, silhouette),
  ];
}

function drawSailboatsScene(canvas: Canvas): Markup {
  const { width, height, palette } = canvas;
  const horizonY = height * 0.58;
  return [
    drawSky(canvas, horizonY, width * 0.72, horizonY * 0.42),
    drawHills(canvas, horizonY, 170, mixColors(palette.haze, palette.sky[2], 0.35)),
    drawHills(canvas, horizonY + 20, 110, palette.haze),
    drawSea(canvas, horizonY, width * 0.72),
    translateMarkup(width * 0.12, horizonY + 50, 0.45, drawSailboat(canvas, '#2CCBC8')),
    translateMarkup(width * 0.8, horizonY + 140, 0.8, drawSailboat(canvas, '#F7C548')),
    translateMarkup(width * 0.42, height * 0.86, 1.75, drawSailboat(canvas, '#F2593F')),
  ];
}

function drawCamperVanScene(canvas: Canvas): Markup {
  const { width, height, palette, getShadedColor } = canvas;
  const horizonY = height * 0.52;
  const roadY = height * 0.8;
  return [
    drawSky(canvas, horizonY, width * 0.74, horizonY - 50, 110),
    drawSea(canvas, horizonY, width * 0.74),
    fillPath(`M0 ${horizonY - 170}q190-10 300 100t260 110H0z`, palette.haze),
    drawHills(canvas, roadY - 10, 80, getShadedColor('#5E9C55', 0.45)),
    fillRect(0, roadY, width, 120, getShadedColor('#6B6478', 0.4)),
    repeatMarkup(8, (index) => strokePath(`M${index * 190} ${roadY + 80}h90`, palette.sun, 8)),
    translateMarkup(width * 0.42, roadY + 46, 1.25, drawCamperVan(canvas)),
    drawHills(canvas, height - 40, 50, palette.shadow),
    [0.05, 0.9].map((share) => translateMarkup(width * share, height, 1.1, drawAgave(canvas))),
  ];
}

export const COAST_SCENES = {
  beach: drawBeachScene,
  camperVan: drawCamperVanScene,
  lighthouse: drawLighthouseScene,
  palms: drawPalmsScene,
  sailboats: drawSailboatsScene,
  seaArch: drawSeaArchScene,
};
