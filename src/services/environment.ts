export interface Environment {
  mapboxAccessToken: string | null;
  nominatimUrl: string;
  osrmUrl: string;
}

/**
 * Expo writes each `process.env.EXPO_PUBLIC_*` value into the bundle at build time. A variable that
 * is left empty, as in .env.example, takes the default.
 */
export function getEnvironment(): Environment {
  return {
    mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN || null,
    nominatimUrl: process.env.EXPO_PUBLIC_NOMINATIM_URL || 'https://nominatim.openstreetmap.org',
    osrmUrl: process.env.EXPO_PUBLIC_OSRM_URL || 'https://routing.openstreetmap.de',
  };
}
