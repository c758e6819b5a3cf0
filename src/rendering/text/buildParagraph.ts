import type { SkParagraph } from '@shopify/react-native-skia';

import type { ResourceScope } from '../createResourceScope';
import { ICON_FAMILY, TEXT_FAMILY } from '../createVideoFonts';
import { ALIGN_CENTER, ALIGN_START, DIRECTION_LTR, DIRECTION_RTL } from '../skiaEnums';
import type { DrawingTools } from '../types';

export interface TextStyle {
  fontSize: number;
  weight: 500 | 700 | 800 | 900;
  color: string;
  /** Letter spacing, as a multiple of `fontSize`. */
  tracking?: number;
  /** A multiple of `fontSize`. */
  lineHeight?: number;
  isCentred?: boolean;
  isIcon?: boolean;
  /** Gives every digit one width, so that a counter does not jitter. */
  hasTabularDigits?: boolean;
}

const DEFAULT_LINE_HEIGHT = 1.25;

/** Anything but Latin, Greek, Cyrillic and punctuation. Tracking would break joined scripts. */
const NON_EUROPEAN_TEXT = /[^\u0000-\u052f\u1e00-\u2212]/;

/** A Hebrew, Arabic, Syriac or Thaana letter before any left-to-right letter. */
const RIGHT_TO_LEFT_TEXT =
  /^[^A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Emoji that are a symbol plus a variation selector, such as ❤️. Inter has some in monochrome. */
const SYMBOL_EMOJI_RUN = /((?:(?<!\u200d)[\u00a9-\u3299]\ufe0f(?!\u200d))+)/;

/** Android finds its emoji font through the system fallback. */
const IOS_EMOJI_FAMILY = 'Apple Color Emoji';

/** Tight leading suits European letters only; other scripts and emoji are taller. */
function getLineHeight(text: string, { lineHeight = DEFAULT_LINE_HEIGHT }: TextStyle) {
  return NON_EUROPEAN_TEXT.test(text) ? Math.max(lineHeight, DEFAULT_LINE_HEIGHT) : lineHeight;
}

/** The paragraph is not laid out yet. With `maxLines`, overflowing text ends in an ellipsis. */
export function buildParagraph(
  { skia, fonts }: DrawingTools,
  scope: ResourceScope,
  text: string,
  style: TextStyle,
  maxLines?: number,
): SkParagraph {
  const { fontSize, tracking = 0 } = style;
  const letterSpacing = NON_EUROPEAN_TEXT.test(text) ? 0 : tracking * fontSize;
  const builder = skia.ParagraphBuilder.Make(
    {
      textAlign: style.isCentred ? ALIGN_CENTER : ALIGN_START,
      textDirection: RIGHT_TO_LEFT_TEXT.test(text) ? DIRECTION_RTL : DIRECTION_LTR,
      // Native Skia throws for a key whose value is undefined.
      ...(maxLines === undefined ? {} : { maxLines, ellipsis: '…' }),
    },
    fonts.provider,
  );
  scope.add(builder);
  const skiaStyle = {
    color: skia.Color(style.color),
    fontFamilies: style.isIcon ? [ICON_FAMILY] : [TEXT_FAMILY, ...fonts.fallbackFamilies],
    fontSize,
    fontStyle: { weight: style.weight },
    fontFeatures: style.hasTabularDigits ? [{ name: 'tnum', value: 1 }] : [],
    letterSpacing,
    // Tight tracking would otherwise run the words together.
    wordSpacing: Math.max(0, -2 * letterSpacing),
    heightMultiplier: getLineHeight(text, style),
    halfLeading: true,
  };
  builder.pushStyle(skiaStyle);
  text.split(SYMBOL_EMOJI_RUN).forEach((run, runIndex) => {
    if (runIndex % 2 === 0) {
      builder.addText(run);
    } else {
      const fontFamilies = [...fonts.fallbackFamilies, IOS_EMOJI_FAMILY];
      builder
        .pushStyle({ ...skiaStyle, fontFamilies })
        .addText(run)
        .pop();
    }
  });
  return scope.add(builder.build());
}
