export interface Palette {
  /** From the zenith to the horizon. */
  sky: [string, string, string];
  /** From the horizon to the foreground. */
  sea: [string, string];
  sun: string;
  cloud: string;
  /** Distant land. */
  haze: string;
  shadow: string;
  window: string;
  /** The light's colour, and how much of it every object takes on. */
  ambient: string;
  ambientShare: number;
  starCount: number;
}

export const PALETTES = {
  morning: {
    sky: ['#7DB9DE', '#F6CFC8', '#FFE9C4'],
    sea: ['#A5D8D5', '#2F86A6'],
    sun: '#FFFBEA',
    cloud: '#FFF4EC',
    haze: '#B7A9CF',
    shadow: '#33406E',
    window: '#38507A',
    ambient: '#FFC9B0',
    ambientShare: 0.1,
    starCount: 0,
  },
  day: {
    sky: ['#1E88D6', '#6EC3EE', '#D9F3F7'],
    sea: ['#0F6DB5', '#2CCBC8'],
    sun: '#FFF6C9',
    cloud: '#FFFFFF',
    haze: '#7FB2D9',
    shadow: '#173F6B',
    window: '#1D4F86',
    ambient: '#FFF8E6',
    ambientShare: 0.03,
    starCount: 0,
  },
  golden: {
    sky: ['#3E9FA8', '#F7D488', '#FBA55C'],
    sea: ['#4FA9A6', '#14566B'],
    sun: '#FFF7D9',
    cloud: '#FFEBC0',
    haze: '#DD8F6E',
    shadow: '#3A2F4F',
    window: '#4A3550',
    ambient: '#FF9F43',
    ambientShare: 0.16,
    starCount: 0,
  },
  sunset: {
    sky: ['#5B3A8E', '#EE5F77', '#FFC168'],
    sea: ['#E9737A', '#3B2C72'],
    sun: '#FFEFB8',
    cloud: '#FFA98C',
    haze: '#B9527F',
    shadow: '#2B1A4A',
    window: '#FFDD8A',
    ambient: '#C9466F',
    ambientShare: 0.26,
    starCount: 0,
  },
  dusk: {
    sky: ['#1B2466', '#7257A8', '#F9A58F'],
    sea: ['#7C68B0', '#161E55'],
    sun: '#FFE8CF',
    cloud: '#C98BB5',
    haze: '#63559E',
    shadow: '#131540',
    window: '#FFD470',
    ambient: '#4C409A',
    ambientShare: 0.36,
    starCount: 50,
  },
  night: {
    sky: ['#070F2E', '#12305E', '#22648A'],
    sea: ['#175A73', '#06122E'],
    sun: '#F4F1DC',
    cloud: '#2B5585',
    haze: '#1C4470',
    shadow: '#050C24',
    window: '#FFD470',
    ambient: '#14306A',
    ambientShare: 0.45,
    starCount: 160,
  },
} satisfies Record<string, Palette>;
