import { colors } from '@/styles/colors';
import type { MapTheme } from '@/types';

export interface VideoColors {
  /** Behind the title, where it fades into the map. */
  backdrop: string;
  panel: string;
  panelOutline: string | null;
  text: string;
  textSecondary: string;
  accent: string;
  accentContainer: string;
}

export const VIDEO_COLORS: Record<MapTheme, VideoColors> = {
  light: {
    backdrop: colors.background,
    panel: colors.background,
    panelOutline: null,
    text: colors.text,
    textSecondary: colors.textSecondary,
    accent: colors.accent,
    accentContainer: colors.accentContainer,
  },
  dark: {
    backdrop: colors.backgroundDark,
    panel: colors.backgroundDark,
    // A shadow does not show on a dark map.
    panelOutline: colors.controlOnDark,
    text: colors.textInverse,
    textSecondary: colors.outline,
    accent: colors.accentOnDark,
    accentContainer: colors.controlOnDark,
  },
};

export const SHADOW_COLOR = colors.backgroundDark;
