import { countCheckedByBlock, findNearestBlock } from './venue';

describe('findNearestBlock', () => {
  const BLOCKS = [
    '1東7A',
    '1東7B',
    '1東8B',
    '1西1あ',
    '2東7A',
    '2西1あ',
    '2西1い',
  ].map(([day, district, hall, code], id) => ({
    id,
    day: Number(day),
    district,
    hall,
    code,
  }));

  it.each([
    ['the named block', { day: 2, district: '西', hall: '1', code: 'い' }, 6],
    [
      'the named hall of a block that spans two',
      { day: 1, district: '東', hall: '8', code: 'B' },
      2,
    ],
    [
      'the block when its hall was renamed',
      { day: 1, district: '東', hall: '4', code: 'B' },
      1,
    ],
    [
      'the first block of the district when the block is absent',
      { day: 2, district: '西', code: 'う' },
      5,
    ],
    [
      'the first block of the day when the district is absent',
      { day: 2, district: '南' },
      4,
    ],
    ['the first block when the day is absent', { day: 3, district: '西' }, 0],
    ['the first block for no location', null, 0],
  ])('returns %s', (_, location, expectedId) => {
    expect(findNearestBlock(BLOCKS, location).id).toBe(expectedId);
  });
});

it('counts only listed circles that have a color', () => {
  const entry = { circle: { blockId: 7 }, colorIndex: 1, isDelisted: false };

  const counts = countCheckedByBlock([
    entry,
    entry,
    { ...entry, colorIndex: null },
    { ...entry, isDelisted: true },
    { ...entry, circle: null },
  ]);

  expect([...counts]).toEqual([[7, 2]]);
});
