/** In half-width characters. */
const LINE_WIDTH = 8;
const MAX_LINE_COUNT = 4;

const HALF_WIDTH_PATTERN = /[ -~\uFF61-\uFF9F]/;

/** Breaks a circle's name into lines that fit its marker, since SVG text does not wrap. */
export function wrapName(name: string): string[] {
  const lines: string[][] = [];
  let lineWidth = Infinity;
  for (const character of name) {
    const width = HALF_WIDTH_PATTERN.test(character) ? 1 : 2;
    if (lineWidth + width > LINE_WIDTH) {
      lines.push([character]);
      lineWidth = width;
    } else {
      lines.at(-1)?.push(character);
      lineWidth += width;
    }
  }
  const texts = lines.map(characters => characters.join(''));
  return texts.length > MAX_LINE_COUNT
    ? [...texts.slice(0, MAX_LINE_COUNT - 1), '…']
    : texts;
}
