import { createTemporaryDirectory } from '@dev/node/createTemporaryDirectory';
import { createNodeDatabases } from '@dev/node/databases';
import { writeFixtureCatalogs } from '@dev/node/writeFixtureCatalogs';
import { createFixtureRows } from '@dev/sampleEditions/fixtureEdition';
import { findBlockCircles } from './blocks';
import { findCircle } from './circles';
import { findItems } from './items';
import { openCatalog, openItemCatalog } from './openCatalog';
import { getItemsDatabasePath } from './schema';
import { findMatchingCircleIds } from './search';
import { writeItems } from './writeItems';

const writeCircles = (circles, directory = createTemporaryDirectory()) =>
  writeFixtureCatalogs(directory, createFixtureRows({ circles }));

async function explainQuery(catalog, runQuery) {
  const execute = jest.spyOn(catalog.database, 'execute');
  await runQuery();
  const [sql, parameters] = execute.mock.calls[0];
  const steps = await catalog.database.execute(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  return steps.map(step => step.detail).join('\n');
}

it('opens the edition with its areas and blocks', async () => {
  const { catalog } = await writeCircles([
    { id: 1 },
    { id: 2, day: 2, block: 'あ' },
  ]);

  expect(catalog).toMatchObject({
    editionId: 'E101',
    dates: ['2026-12-26', '2026-12-27'],
    formatVersion: 1,
    areas: [
      { id: 1, day: 1, district: '東', hall: '7' },
      { id: 2, day: 2, district: '西', hall: '1-2' },
    ],
    blocks: [
      { id: 1, areaId: 1, code: 'A' },
      { id: 2, areaId: 2, code: 'あ' },
    ],
  });
});

it('stores text unfolded', async () => {
  const circle = {
    id: 9,
    name: 'ﾈｺ "Ａ"',
    author: "O'Hara",
    supplement: '🐈\n',
  };

  const { catalog } = await writeCircles([circle]);

  expect(await findCircle(catalog, 9)).toMatchObject(circle);
});

it('stores items in catalog order', async () => {
  const items = [
    { title: 'Z', isNew: true, price: 500, format: 'B5' },
    { title: 'A', isNew: false, price: 0, format: null },
  ];

  const { itemCatalog } = await writeCircles([{ id: 1, items }]);

  expect(await findItems(itemCatalog, [1])).toMatchObject(items);
});

it('rejects a repeated circle ID', async () => {
  await expect(writeCircles([{ id: 1 }, { id: 1 }])).rejects.toThrow('UNIQUE');
});

it('does not open a database whose write failed', async () => {
  const databases = createNodeDatabases(createTemporaryDirectory());
  const database = await databases.open(getItemsDatabasePath('.'));
  async function* readPages() {
    yield createFixtureRows().items.slice(0, 10);
    throw new Error('Invalid page');
  }
  await expect(writeItems(database, readPages())).rejects.toThrow(
    'Invalid page',
  );
  await database.close();

  await expect(openItemCatalog(databases, '.')).rejects.toThrow(
    'schema version 0',
  );
});

it('does not open a catalog of another schema version', async () => {
  const directory = createTemporaryDirectory();
  const { catalog } = await writeCircles([{ id: 1 }], directory);
  await catalog.database.execute('PRAGMA user_version = 99');
  await catalog.database.close();

  await expect(
    openCatalog(createNodeDatabases(directory), '.'),
  ).rejects.toThrow('schema version 99');
});

it('loads one block by space number and side', async () => {
  const { catalog } = await writeCircles([
    { id: 1, spaceNo: 10 },
    { id: 2, spaceNo: 9, side: 'b' },
    { id: 3, spaceNo: 9, side: 'a' },
    { id: 4, block: 'B' },
  ]);

  const circles = await findBlockCircles(catalog, 1);

  expect(circles.map(circle => circle.id)).toEqual([3, 2, 1]);
});

it('loads a block without a scan or a sort', async () => {
  const { catalog } = await writeCircles([{ id: 1 }]);

  const plan = await explainQuery(catalog, () => findBlockCircles(catalog, 1));

  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});

it.each([
  [['name', 'author'], 'nameSearchTexts'],
  [['name', 'author', 'publication'], 'shortSearchTexts'],
])('searches %j from a covering index', async (scopes, indexName) => {
  const { catalog } = await writeCircles([{ id: 1 }]);
  const filters = [{ term: 'a', circleIdLists: [] }];

  const plan = await explainQuery(catalog, () =>
    findMatchingCircleIds(catalog, filters, scopes, 1, 501),
  );

  expect(plan).toContain(`COVERING INDEX ${indexName}`);
});
