import { parseSpaceCode, resolveSpaceBlocks } from './spaceCode';

describe('parseSpaceCode', () => {
  it.each([
    ['East A-12b', null, null, '東', 'A', 12, ['b']],
    ['土東ナ-52a', null, 6, '東', 'ナ', 52, ['a']],
    ['(土)東7C-06b', null, 6, '東', 'C', 6, ['b']],
    ['一日目東３マ64b', 1, null, '東', 'マ', 64, ['b']],
    ['土曜/西１へ13ab', null, 6, '西', 'へ', 13, ['a', 'b']],
    ['東2-ﾆ24b', null, null, '東', 'ニ', 24, ['b']],
    ['(土)東"ヒ"-27a', null, 6, '東', 'ヒ', 27, ['a']],
    ['東３ホール ム59a', null, null, '東', 'ム', 59, ['a']],
    ['2日目南d16', 2, null, '南', 'd', 16, ['a', 'b']],
    ['㈯東Ａ－０１Ｂ', null, 6, '東', 'A', 1, ['b']],
    ['日曜日　西あ1a', null, 0, '西', 'あ', 1, ['a']],
    ['1日目(土) 東地区 Aブロック 12a', 1, 6, '東', 'A', 12, ['a']],
    ['Day 1 east 1-3 ア-12a/b', 1, null, '東', 'ア', 12, ['a', 'b']],
    ['Saturday South Hall 1 a-03a', null, 6, '南', 'a', 3, ['a']],
    ['東3ホー12a', null, null, '東', 'ホ', 12, ['a']],
    ['東7ﾎｰﾙ【B】05', null, null, '東', 'B', 5, ['a', 'b']],
    ['A-12b', null, null, null, 'A', 12, ['b']],
    ['ア12', null, null, null, 'ア', 12, ['a', 'b']],
    ['C101 1日目 東A-12b', 1, null, '東', 'A', 12, ['b']],
    ['東A-12abにいます！', null, null, '東', 'A', 12, ['a', 'b']],
    ['ねこ@土曜東ナ52a 新刊あり', null, 6, '東', 'ナ', 52, ['a']],
    ['冬コミ2日目【西あ-03b】です', 2, null, '西', 'あ', 3, ['b']],
    ['12月30日 東ア12a', null, null, '東', 'ア', 12, ['a']],
    ['明日 東ア12a', null, null, '東', 'ア', 12, ['a']],
    ['1日目土東ア12a', 1, 6, '東', 'ア', 12, ['a']],
    ['Simon East A-12 all day', null, null, '東', 'A', 12, ['a', 'b']],
    ['東A-12a&b', null, null, '東', 'A', 12, ['a', 'b']],
  ])('parses %s', (text, day, weekday, district, blockCode, spaceNo, sides) => {
    expect(parseSpaceCode(text)).toEqual({
      day,
      weekday,
      district,
      blockCode,
      spaceNo,
      sides,
    });
  });

  it.each([...'-‐−－ーｰ/_・ "\'「」()[]'])(
    'accepts %s between parts',
    separator => {
      expect(
        parseSpaceCode(['東', 'ア', '12', 'a'].join(separator)),
      ).toMatchObject({
        blockCode: 'ア',
        spaceNo: 12,
        sides: ['a'],
      });
    },
  );

  it.each([
    '',
    'ねこ',
    '12a',
    '東12a',
    '東A',
    'AB12',
    'A-12c',
    'A-12b ねこ',
    '猫12',
    'Day 1',
    '東A-12c',
    'Beast A1',
    '東方project 12',
  ])('returns null for "%s"', text => {
    expect(parseSpaceCode(text)).toBeNull();
  });
});

describe('resolveSpaceBlocks', () => {
  const DATES = ['2026-12-26', '2026-12-27'];
  const BLOCKS = ['1東A', '1東ア', '1西あ', '1南a', '1南b', '2東A', '2南B'].map(
    ([day, district, code], id) => ({
      id,
      areaId: 1,
      hall: '1',
      day: Number(day),
      district,
      code,
    }),
  );
  const resolveNames = (text, filterDay = null) =>
    resolveSpaceBlocks(parseSpaceCode(text), BLOCKS, DATES, filterDay).map(
      block => `${block.day}${block.district}${block.code}`,
    );

  it('returns the block on every day when no day is given', () => {
    expect(resolveNames('東A1')).toEqual(['1東A', '2東A']);
  });

  it('tells case apart without a district', () => {
    expect(resolveNames('a1')).toEqual(['1南a']);
  });

  it('tells kana types apart without a district', () => {
    expect(resolveNames('あ1')).toEqual(['1西あ']);
  });

  it('offers the kana variant when the district lacks the typed block', () => {
    expect(resolveNames('西ア1')).toEqual(['1西あ']);
  });

  it('offers the case variant when the district lacks the typed block', () => {
    expect(resolveNames('1日目東a1')).toEqual(['1東A']);
  });

  it('offers no variant for a block that is only absent on that day', () => {
    expect(resolveNames('2日目南b1')).toEqual([]);
  });

  it('finds the day of a weekday from the dates', () => {
    expect(resolveNames('日東A1')).toEqual(['2東A']);
  });

  it('applies the day filter', () => {
    expect(resolveNames('東A1', 2)).toEqual(['2東A']);
  });

  it('prefers the typed day to the day filter', () => {
    expect(resolveNames('1日目東A1', 2)).toEqual(['1東A']);
  });
});
