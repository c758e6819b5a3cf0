import type { Skia, SkImage, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { FeatureCollection, LineString, Point } from 'geojson';

import type { TileId } from '@/flyover/types';
import type { MapTheme } from '@/types';

/** Passed as a parameter, so that one drawing function serves the phone, a browser and Node. */
export type SkiaApi = typeof Skia;

export interface VideoFonts {
  /** Holds Inter and the icon font. */
  provider: SkTypefaceFontProvider;
  /** Families for the scripts and emoji that Inter lacks. Empty on a phone, which uses system fonts. */
  fallbackFamilies: string[];
  /** The icon font's code point for each MaterialCommunityIcons name. */
  iconCodePoints: Record<string, number | string>;
}

export interface DrawingTools {
  skia: SkiaApi;
  fonts: VideoFonts;
}

export interface MarkerProperties {
  stopIndex: number;
  /** A key of `MapContent.sprites` that describes the picture, such as `number:3` or `emoji:🌵`. */
  spriteId: string;
  /** Below this zoom the marker would cover another, so it is drawn as a dot. */
  minZoom: number;
}

/** What a map shows for a journey, built once. Longitudes are unwrapped, like the camera's. */
export interface MapContent {
  theme: MapTheme;
  routes: FeatureCollection<LineString, { legIndex: number }>;
  markers: FeatureCollection<Point, MarkerProperties>;
  /** Raster images of the markers and vehicles, each centred on its location. */
  sprites: ReadonlyMap<string, SkImage>;
}

/** Returns a decoded image, or null to draw the frame without it. */
export type TileImageLookup = (tile: TileId) => SkImage | null;
export type PhotoImageLookup = (assetUri: string) => SkImage | null;
