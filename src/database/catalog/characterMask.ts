// The most that a JavaScript number holds exactly, and a prime.
const MASK_BIT_COUNT = 53;
// Bitwise operators work on signed 32-bit integers, so the mask is built in two parts.
const LOW_BIT_COUNT = 30;

/**
 * Returns a one-hash Bloom filter of the UTF-16 code units of `text`. A text can contain a
 * term only if its mask has every bit of the term's mask, which is cheaper to test than `instr`.
 */
export function getCharacterMask(text: string): number {
  let lowBits = 0;
  let highBits = 0;
  for (let index = 0; index < text.length; index += 1) {
    const bit = text.charCodeAt(index) % MASK_BIT_COUNT;
    if (bit < LOW_BIT_COUNT) {
      lowBits |= 1 << bit;
    } else {
      highBits |= 1 << (bit - LOW_BIT_COUNT);
    }
  }
  return highBits * 2 ** LOW_BIT_COUNT + lowBits;
}
