import type { TextStyle, ViewStyle } from 'react-native';

/** A 4-point grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { hero: 36, card: 24, button: 20, thumbnail: 14, full: 999 } as const;

export const sizes = { mainButton: 58, touchTarget: 44, maxContentWidth: 560 } as const;

export const durations = { shortMs: 150, sheetMs: 240 } as const;

/** Each weight is its own family, because Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.black, fontSize: 36, lineHeight: 40, letterSpacing: -1.4 },
  headline: { fontFamily: fontFamilies.black, fontSize: 28, lineHeight: 33, letterSpacing: -1 },
  heading: { fontFamily: fontFamilies.black, fontSize: 24, lineHeight: 29, letterSpacing: -0.8 },
  row: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodySmall: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  floating: { boxShadow: '0 4px 16px rgba(2, 6, 23, 0.12)' },
  card: { boxShadow: '0 16px 36px rgba(2, 6, 23, 0.14)' },
  accent: { boxShadow: '0 8px 20px rgba(37, 99, 235, 0.28)' },
} satisfies Record<string, ViewStyle>;
