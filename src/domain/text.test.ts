import { countCodePoints, getFirstLine, isWebUrl, limitEdit } from './text';

describe('limitEdit', () => {
  it('keeps quotes, emoji, newlines, spaces and NUL as typed', () => {
    const text = ' "a"\n🔥\u0000 ';
    expect(limitEdit('', text, 500)).toEqual({ text, wasCut: false });
  });

  it('counts an emoji as one code point', () => {
    expect(limitEdit('', '🔥🔥🔥', 3)).toEqual({
      text: '🔥🔥🔥',
      wasCut: false,
    });
  });

  it('cuts an overlong paste at a code point', () => {
    expect(limitEdit('a', 'a🔥🔥🔥', 3)).toEqual({
      text: 'a🔥🔥',
      wasCut: true,
    });
  });

  it('keeps the text after a paste in the middle', () => {
    expect(limitEdit('abcd', 'ab12345cd', 6).text).toBe('ab12cd');
  });

  it('leaves full text unchanged when a character is typed at its start', () => {
    expect(limitEdit('abc', 'xabc', 3).text).toBe('abc');
  });

  it('replaces a lone surrogate', () => {
    expect(limitEdit('', 'a\uD83Db', 500).text).toBe('a\uFFFDb');
  });
});

it('counts code points, not UTF-16 units', () => {
  expect(countCodePoints('a🔥あ')).toBe(3);
});

it.each([
  ['first\nsecond', 'first'],
  ['\n  \nthird\r\nfourth', 'third'],
  [' \n', ''],
])('takes the first line with text from %j', (text, expected) => {
  expect(getFirstLine(text)).toBe(expected);
});

it.each([
  ['https://example.com/a', true],
  ['HTTP://example.com', true],
  ['javascript:alert(1)', false],
  ['meguri://auth/callback', false],
  ['example.com', false],
])('classifies %s as a web URL: %s', (text, expected) => {
  expect(isWebUrl(text)).toBe(expected);
});
