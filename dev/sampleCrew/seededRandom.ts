const MODULUS = 2 ** 31 - 1;

/** Numbers from 0 to 1 that are the same on every run with the same seed. */
export function seededRandom(seed: number): () => number {
  let state = ((seed + 1) * 7_654_321) % MODULUS;
  return () => (state = (state * 48_271) % MODULUS) / MODULUS;
}
