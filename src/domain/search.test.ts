import { addRecentSearch } from './search';

it('puts the trimmed query first', () => {
  expect(addRecentSearch(['a'], ' b ')).toEqual(['b', 'a']);
});

it('replaces an earlier query with the same terms', () => {
  expect(addRecentSearch(['a', 'ねこ'], 'ネコ')).toEqual(['ネコ', 'a']);
});

it('ignores a blank query', () => {
  expect(addRecentSearch(['a'], '\u3000')).toEqual(['a']);
});

it('keeps the ten newest queries', () => {
  expect(addRecentSearch([...'0123456789'], 'a')).toEqual([...'a012345678']);
});
