import { foldSearchText } from './searchText';

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

// A code point with the marks that folding can combine with it.
const CHARACTER = /.[\p{M}ﾞﾟ゛゜]*/gu;
const NARROW_CHARACTER = /^[ -\u024F\uFF61-\uFF9F]$/;

/**
 * Splits `text`, put on one line, into spans that do and do not match the folded `terms`.
 * When the first match would end past `visibleColumnCount` (a full-width character takes two),
 * an ellipsis replaces the start of the text.
 */
export function highlightTerms(
  text: string,
  terms: string[],
  visibleColumnCount: number,
): TextSpan[] {
  const characters = text.replace(/\s+/g, ' ').trim().match(CHARACTER) ?? [];
  const matchedIndexes = findMatchedIndexes(characters, terms);
  const spans: TextSpan[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === isMatch) {
      lastSpan.text += character;
    } else {
      spans.push({ text: character, isMatch });
    }
  });

  const [prefix, firstMatch] = spans;
  if (
    prefix &&
    firstMatch?.isMatch &&
    countColumns(prefix.text + firstMatch.text) > visibleColumnCount
  ) {
    prefix.text = shortenPrefix(prefix.text, visibleColumnCount / 2);
  }
  return spans;
}

/** Folding changes lengths, so each folded code unit is mapped back to the index of its character. */
function findMatchedIndexes(characters: string[], terms: string[]) {
  const foldedCharacters = characters.map(foldSearchText);
  const foldedText = foldedCharacters.join('');
  const characterIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      characterIndexes
        .slice(offset, offset + term.length)
        .forEach(index => matchedIndexes.add(index));
      offset = foldedText.indexOf(term, offset + 1);
    }
  }
  return matchedIndexes;
}

function shortenPrefix(prefix: string, maxColumnCount: number): string {
  let context = '';
  for (const character of prefix.match(CHARACTER)?.reverse() ?? []) {
    if (countColumns(character + context) > maxColumnCount) {
      return `…${context}`;
    }
    context = character + context;
  }
  return context;
}

function countColumns(text: string): number {
  return Array.from(text).reduce(
    (count, character) => count + (NARROW_CHARACTER.test(character) ? 1 : 2),
    0,
  );
}
