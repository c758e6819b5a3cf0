export const MARKER_STYLES = ['curated', 'icons', 'emoji', 'images'] as const;
export type MarkerStyle = (typeof MARKER_STYLES)[number];

export const DEFAULT_MARKER_EMOJI = '📍';

export interface MarkerChoice {
  markerStyle: MarkerStyle;
  /** Used by the `emoji` style; null means `DEFAULT_MARKER_EMOJI`. */
  emoji: string | null;
}
