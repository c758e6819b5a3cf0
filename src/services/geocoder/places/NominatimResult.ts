import { z } from 'zod';

/** The key set is open, and every key is optional. */
export type Address = Partial<Record<string, string>>;

/** One object of a `/reverse` or `/search` response. */
export interface NominatimResult {
  /** The main OpenStreetMap tag, such as `tourism` and `museum`. Empty in old responses. */
  category: string;
  type: string;
  name: string | null;
  address: Address;
  /** Every enclosing place, smallest first. `address` omits the larger of two with one key. */
  displayParts: string[];
}

function keepTextValues(values: Record<string, unknown>): Address {
  const address: Address = {};
  for (const [key, value] of Object.entries(values)) {
    if (typeof value === 'string' && value.trim() !== '') address[key] = value.trim();
  }
  return address;
}

export const nominatimResultSchema = z
  .object({
    category: z.string().optional(),
    // `format=json` and old servers use this name for `category`.
    class: z.string().optional(),
    type: z.string().optional(),
    name: z.string().nullish(),
    display_name: z.string().nullish(),
    address: z.record(z.string(), z.unknown()),
  })
  .transform((result): NominatimResult => ({
    category: result.category ?? result.class ?? '',
    type: result.type ?? '',
    name: result.name?.trim() || null,
    address: keepTextValues(result.address),
    displayParts: result.display_name?.split(', ') ?? [],
  }));

/** The values that `address` has for `keys`, in the order of `keys`. */
export function listValues(address: Address, keys: string[]): string[] {
  return keys.flatMap((key) => address[key] ?? []);
}
