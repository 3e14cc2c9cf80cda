import { foldSearchText, splitSearchTerms } from './searchText';

describe('foldSearchText', () => {
  it.each([
    ['case', 'Moon RABBIT', 'moon rabbit'],
    ['full-width letters and digits', 'ＡＢｃ１２', 'abc12'],
    ['katakana', 'ネコヴァヽ', 'ねこゔぁゝ'],
    ['half-width kana with voicing marks', 'ｶﾞﾊﾟｰ', 'がぱー'],
    ['combining voicing marks', 'か\u3099', 'が'],
    ['standalone voicing marks', 'か゛ハ゜', 'がぱ'],
    ['wave dashes', '〜～~', '~~~'],
    ['the Greek final sigma', 'ΟΔΟΣ', 'οδοσ'],
  ])('folds %s', (_, text, expected) => {
    expect(foldSearchText(text)).toBe(expected);
  });

  it('keeps kanji, emoji and SQL wildcards', () => {
    expect(foldSearchText('猫🐈%_\'"\\')).toBe('猫🐈%_\'"\\');
  });
});

describe('splitSearchTerms', () => {
  it('splits on any Unicode space', () => {
    expect(splitSearchTerms(' a\u3000b\tc\u00A0d\u2003e\nf\u200Bg')).toEqual([
      ...'abcdefg',
    ]);
  });

  it('drops terms that fold to the same text', () => {
    expect(splitSearchTerms('ネコ ねこ ﾈｺ')).toEqual(['ねこ']);
  });

  it('returns no term for a blank query', () => {
    expect(splitSearchTerms(' \u3000')).toEqual([]);
  });
});
