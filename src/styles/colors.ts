import type { MapTheme } from '@/types';

export const colors = {
  text: '#020617',
  textSecondary: '#475569',
  textTertiary: '#64748B',
  textInverse: '#FFFFFF',
  accent: '#2563EB',
  accentContainer: '#EFF6FF',
  accentOnDark: '#60A5FA',
  background: '#FFFFFF',
  backgroundDark: '#020617',
  card: '#F8FAFC',
  control: '#F1F5F9',
  controlOnDark: '#334155',
  outline: '#CBD5E1',
  track: '#E2E8F0',
  scrim: 'rgba(2, 6, 23, 0.4)',
  scrimStrong: 'rgba(2, 6, 23, 0.82)',
  scrimClear: 'rgba(2, 6, 23, 0)',
  backgroundClear: 'rgba(255, 255, 255, 0)',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
} as const;

export type ColorName = keyof typeof colors;

export interface MapColors {
  land: string;
  water: string;
  route: string;
  routeCasing: string;
}

export const mapColors: Record<MapTheme, MapColors> = {
  light: { land: '#F4F2EC', water: '#C5DDF4', route: colors.accent, routeCasing: '#FFFFFF' },
  dark: { land: '#1E293B', water: '#0B1220', route: colors.accentOnDark, routeCasing: '#0B1220' },
};
