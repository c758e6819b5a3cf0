import type { MapTheme } from '@/types';

/** Classic styles, because the Static Tiles API cannot render Mapbox Standard. */
export const MAPBOX_STYLE_IDS: Record<MapTheme, string> = { light: 'light-v11', dark: 'dark-v11' };

export function getStyleUrl(theme: MapTheme): string {
  return `mapbox://styles/mapbox/${MAPBOX_STYLE_IDS[theme]}`;
}
