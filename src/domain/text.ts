// With the u flag, a surrogate matches only when it is not part of a pair.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function replaceLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATE, '\uFFFD');
}

/** Returns the first line that is not blank, or ''. */
export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0] ?? '';
}

/**
 * Limits the edit from `previousText` to `nextText` to `maxLength` code points.
 * The inserted part is cut, so a paste in the middle never removes the text after it.
 */
export function limitEdit(
  previousText: string,
  nextText: string,
  maxLength: number,
): { text: string; wasCut: boolean } {
  const text = replaceLoneSurrogates(nextText);
  const next = Array.from(text);
  if (next.length <= maxLength) {
    return { text, wasCut: false };
  }
  const previous = Array.from(previousText);
  const prefixLength = countCommonPrefix(previous, next);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    next.slice(prefixLength).reverse(),
  );
  const limited = [
    ...next.slice(0, maxLength - suffixLength),
    ...next.slice(next.length - suffixLength),
  ];
  return { text: limited.join(''), wasCut: true };
}

function countCommonPrefix(a: string[], b: string[]): number {
  const mismatchIndex = a.findIndex((value, index) => value !== b[index]);
  return mismatchIndex === -1 ? a.length : mismatchIndex;
}

export function isWebUrl(text: string): boolean {
  return /^https?:\/\/\S+$/i.test(text);
}
