import { MAX_SEED } from './createSeed';

const HASH_MULTIPLIER = 131;
const HASH_MODULUS = MAX_SEED - 34;

/** Returns a seed that depends only on `text`. HASH_MODULUS is prime. Not cryptographic. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}
