import type { Town } from './fakes/createFakeGeocoder';

/** The files that `npm run dev` writes before it starts the server, relative to the server's root. */
export const PUBLIC_FILES = {
  photos: 'photos.json',
  towns: 'towns.json',
  countries: 'countries.json',
  features: 'features.json',
  labelFont: 'label-font.ttf',
} as const;

export interface PopulatedTown extends Town {
  population: number;
}

export async function fetchPublicFile(path: string): Promise<Response> {
  const response = await fetch(new URL(path, location.origin));
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return response;
}

export async function fetchPublicJson<Contents>(path: string): Promise<Contents> {
  return (await fetchPublicFile(path)).json();
}
