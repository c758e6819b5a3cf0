import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors } from '@/styles/colors';
import { type TextVariant, typography } from '@/styles/tokens';

const HEADING_VARIANTS: TextVariant[] = ['title', 'headline', 'heading'];

/** Headings are large already, so they grow less with the system's text size. */
const MAX_HEADING_SCALE = 1.3;
const MAX_BODY_SCALE = 1.8;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant) ? MAX_HEADING_SCALE : MAX_BODY_SCALE
      }
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
