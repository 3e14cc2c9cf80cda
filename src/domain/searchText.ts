const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Maps text to the form in which searches compare it: without differences of case,
 * width, kana type or wave dash. Indexing and queries both use this function.
 */
export function foldSearchText(text: string): string {
  return (
    text
      // NFKC would put a space before a standalone voicing mark instead of combining it.
      .replace(/゛/g, '\u3099')
      .replace(/゜/g, '\u309A')
      .normalize('NFKC')
      .toLowerCase()
      // toLowerCase picks the Greek final sigma by context, which a substring lacks.
      .replace(/ς/g, 'σ')
      .replace(/[〜〰∼]/g, '~')
      .replace(/[ァ-ヶヽヾ]/g, convertToHiragana)
  );
}

/** Returns the distinct folded terms of a query. A term contains no white space. */
export function splitSearchTerms(query: string): string[] {
  const terms = foldSearchText(query).split(/[\s\u0085\u200B]+/);
  return [...new Set(terms)].filter(term => term !== '');
}

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(
    katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
  );
}
