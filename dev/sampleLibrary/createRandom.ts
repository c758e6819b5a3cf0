const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a number from `min` to `max`. */
export type Random = (min: number, max: number) => number;

/** The Park–Miller generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
