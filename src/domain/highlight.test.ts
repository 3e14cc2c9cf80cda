import { highlightTerms } from './highlight';

const markMatches = (text, terms, visibleColumnCount = 16) =>
  highlightTerms(text, terms, visibleColumnCount)
    .map(span => (span.isMatch ? `[${span.text}]` : span.text))
    .join('');

it('marks the original spelling of every occurrence', () => {
  expect(markMatches('ネコとねこ', ['ねこ'])).toBe('[ネコ]と[ねこ]');
});

it('maps offsets back after text that folding shortens', () => {
  expect(markMatches('ｶﾞｷﾞﾈｺﾊﾟ', ['ねこぱ'])).toBe('ｶﾞｷﾞ[ﾈｺﾊﾟ]');
});

it('maps offsets back after text that folding lengthens', () => {
  expect(markMatches('㍿…猫や', ['猫'])).toBe('㍿…[猫]や');
});

it('does not match a kana that carries a voicing mark', () => {
  expect(markMatches('ｶﾞｶ', ['か'])).toBe('ｶﾞ[ｶ]');
});

it('merges overlapping terms', () => {
  expect(markMatches('abcd', ['ab', 'bc'])).toBe('[abc]d');
});

it('keeps surrogate pairs whole', () => {
  expect(markMatches('🐈𠮷野家', ['𠮷'])).toBe('🐈[𠮷]野家');
});

it('replaces the start with an ellipsis when the match is out of view', () => {
  expect(markMatches('一二三四五六七八九十ねこです', ['ねこ'])).toBe(
    '…七八九十[ねこ]です',
  );
});

it('counts a Latin letter as half the width of a kanji', () => {
  expect(markMatches('Starlight Cat', ['cat'])).toBe('Starlight [Cat]');
});

it('puts a text of several lines on one line', () => {
  expect(markMatches('\n新刊\r\nあります', ['あり'])).toBe('新刊 [あり]ます');
});

it('leaves a long text without a match whole', () => {
  expect(markMatches('一二三四五六七八九十', ['ねこ'])).toBe(
    '一二三四五六七八九十',
  );
});
