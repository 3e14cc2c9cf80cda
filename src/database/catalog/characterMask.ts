// Prime, and small enough for a mask to be a non-negative 32-bit integer.
const MASK_BIT_COUNT = 31;

/**
 * Returns a one-hash Bloom filter of the UTF-16 code units of `text`. A text can contain a
 * term only if its mask has every bit of the term's mask, which is cheaper to test than `instr`.
 */
export function getCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index += 1) {
    mask |= 1 << (text.charCodeAt(index) % MASK_BIT_COUNT);
  }
  return mask;
}
