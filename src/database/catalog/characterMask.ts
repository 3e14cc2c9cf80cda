const FIRST_KANJI_CODE = 0x3400;
// Both are prime, and their sum is within the 53 bits that a JavaScript number holds exactly.
const KANJI_BIT_COUNT = 29;
const OTHER_BIT_COUNT = 23;

/**
 * Returns a one-hash Bloom filter of the UTF-16 code units of `text`. A text can contain a
 * term only if its mask has every bit of the term's mask, which is cheaper to test than `instr`.
 * Kanji have bits of their own, so that a rare kanji never shares one with a frequent kana.
 */
export function getCharacterMask(text: string): number {
  let kanjiBits = 0;
  let otherBits = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    if (code >= FIRST_KANJI_CODE) {
      kanjiBits |= 1 << (code % KANJI_BIT_COUNT);
    } else {
      otherBits |= 1 << (code % OTHER_BIT_COUNT);
    }
  }
  return otherBits * 2 ** KANJI_BIT_COUNT + kanjiBits;
}
