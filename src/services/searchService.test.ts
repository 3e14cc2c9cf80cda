import { SEARCH_SCOPES } from '@/domain/search';
import { createTemporaryDirectory } from '@dev/node/createTemporaryDirectory';
import { writeFixtureCatalogs } from '@dev/node/writeFixtureCatalogs';
import { createFixtureRows } from '@dev/sampleEditions/fixtureEdition';
import { searchCircles } from './searchService';

async function createSearch(options) {
  const catalogs = await writeFixtureCatalogs(
    createTemporaryDirectory(),
    createFixtureRows(options),
  );
  return (query, overrides = {}, hitCount = undefined) =>
    searchCircles(
      {
        ...catalogs,
        memos: new Map(),
        query,
        scopes: SEARCH_SCOPES,
        day: null,
        ...overrides,
      },
      hitCount,
    );
}

async function findIds(circles, query, overrides = {}) {
  const search = await createSearch({ circles });
  return (await search(query, overrides)).circleIds;
}

describe('text', () => {
  const ONE_PER_FIELD = [
    { id: 1, name: 'ねこ' },
    { id: 2, nameReading: 'ネコ' },
    { id: 3, author: 'ﾈｺ' },
    { id: 4, publication: 'ねこ' },
    { id: 5, supplement: 'ねこ' },
    { id: 6, items: [{ title: 'ネコ' }] },
    { id: 7 },
  ];

  it.each([
    ['name', [1, 2]],
    ['author', [3]],
    ['publication', [4]],
    ['supplement', [5]],
    ['items', [6]],
    ['memo', [7]],
  ])('searches only the %s scope', async (scope, expectedIds) => {
    const overrides = { scopes: [scope], memos: new Map([[7, 'ネコ']]) };

    expect(await findIds(ONE_PER_FIELD, 'ねこ', overrides)).toEqual(
      expectedIds,
    );
  });

  it('finds nothing without a scope', async () => {
    expect(await findIds(ONE_PER_FIELD, 'ねこ', { scopes: [] })).toEqual([]);
  });

  it('skips items while item data is missing', async () => {
    expect(await findIds(ONE_PER_FIELD, 'ねこ', { itemCatalog: null })).toEqual(
      [1, 2, 3, 4, 5],
    );
  });

  it('requires every term, each in any scope', async () => {
    const circles = [
      { id: 1, name: '星', items: [{ title: '月' }] },
      { id: 2, name: '星', items: [{ title: '月' }] },
      { id: 3, name: '星' },
    ];
    const memos = new Map([
      [2, '雨'],
      [3, '雨'],
    ]);

    expect(await findIds(circles, '星\u3000月 雨', { memos })).toEqual([2]);
  });

  it('does not match across the name and its reading', async () => {
    expect(
      await findIds([{ id: 1, name: '星', nameReading: 'ホシ' }], '星ほ'),
    ).toEqual([]);
  });

  it.each([...'%_\'"\\*?['])('treats %s as a literal', async character => {
    const circles = [
      { id: 1, name: 'axb' },
      { id: 2, name: `a${character}b` },
    ];

    expect(await findIds(circles, `a${character}b`)).toEqual([2]);
  });

  it('lists each circle once, in venue order', async () => {
    const circles = [
      { id: 1, day: 2, name: '星', author: '星' },
      { id: 2, block: 'あ', items: [{ title: '星1' }, { title: '星2' }] },
      { id: 3, name: '星' },
    ];

    expect(await findIds(circles, '星')).toEqual([3, 2, 1]);
  });

  it('accepts the most terms that a query can hold', async () => {
    const terms = Array.from({ length: 50 }, (_, index) =>
      String.fromCodePoint(0x4e00 + index),
    );

    expect(
      await findIds([{ id: 1, name: terms.join('') }], terms.join(' ')),
    ).toEqual([1]);
  });
});

describe('cap', () => {
  let search;
  beforeAll(async () => {
    search = await createSearch({ circleCount: 1400, supplementSuffix: '¶' });
  });

  it('stops at 500 circles', async () => {
    const result = await search('¶');

    expect([result.circleIds.length, result.isCapped]).toEqual([500, true]);
  });

  it.each([
    [500, false],
    [501, true],
  ])('reports %d matches as isCapped=%s', async (count, isCapped) => {
    const { circles } = createFixtureRows({ circleCount: 1400 });
    const memos = new Map(circles.slice(0, count).map(({ id }) => [id, '§']));

    expect(await search('§', { memos })).toMatchObject({ isCapped });
  });

  it('applies the day filter first', async () => {
    const { hits } = await search('¶', { day: 2 }, 500);

    expect(hits.map(hit => hit.circle.day)).toEqual(Array(500).fill(2));
  });

  it('reads only the first page of hits', async () => {
    const { hits, circleIds } = await search('¶');

    expect(hits.map(hit => hit.circle.id)).toEqual(circleIds.slice(0, 20));
  });
});

describe('space codes', () => {
  const CIRCLES = [
    { id: 1, spaceNo: 1, supplement: '東ア12aで委託' },
    { id: 2, block: 'ア', spaceNo: 12, side: 'a', supplement: '東ア12aです' },
    { id: 3, block: 'ア', spaceNo: 12, side: 'b' },
    { id: 4, block: 'あ', spaceNo: 12, side: 'a' },
  ];

  it('lists the circle at the space once, above the text matches', async () => {
    const search = await createSearch({ circles: CIRCLES });

    const result = await search('東ア12a');

    expect(result).toMatchObject({
      circleIds: [2, 1],
      spaceMatchCount: 1,
      isBlockVariant: false,
    });
    expect(result.hits.map(hit => hit.circle.id)).toEqual([2, 1]);
  });

  it('finds both sides whatever the scopes', async () => {
    expect(await findIds(CIRCLES, 'East ｱ-12', { scopes: [] })).toEqual([2, 3]);
  });

  it('reports a block variant', async () => {
    const search = await createSearch({ circles: CIRCLES });

    expect(await search('西ア12a')).toMatchObject({
      circleIds: [4],
      isBlockVariant: true,
    });
  });
});
