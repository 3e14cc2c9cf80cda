import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createNodeDatabases } from './databases';

function createDatabases() {
  return createNodeDatabases(createTemporaryDirectory());
}

async function executeSql(sql, parameters = []) {
  const database = await createDatabases().open('test.db');
  await database.execute('CREATE TABLE memos (text TEXT)');
  return database.execute(sql, parameters);
}

it('cuts a string at its first NUL on read, and not on write', async () => {
  const rows = await executeSql('SELECT ?1 AS text, hex(?1) AS bytes', [
    'a\0b',
  ]);

  expect(rows).toEqual([{ text: 'a', bytes: '610062' }]);
});

it('binds whole numbers as INTEGER and others as REAL', async () => {
  const rows = await executeSql(
    'SELECT ? / 2 AS whole, ? / 2 AS fraction',
    [3, 3.5],
  );

  expect(rows).toEqual([{ whole: 1, fraction: 1.75 }]);
});

it.each([true, undefined])('refuses the parameter %s', async value => {
  await expect(executeSql('SELECT ?', [value])).rejects.toThrow(
    'parameters[0]',
  );
});

it('leaves foreign keys unenforced by default', async () => {
  expect(await executeSql('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 0 },
  ]);
});

it.each([
  ['SELECT 1; SELECT 2', 'more than one statement'],
  [
    'CREATE TRIGGER t AFTER INSERT ON memos BEGIN SELECT 1; END; SELECT 2',
    'more than one statement',
  ],
  ['SELECT "text value"', 'no such column'],
  ['CREATE VIRTUAL TABLE search USING fts5(text)', 'FTS'],
  ['SELECT floor(1.5)', 'math extension'],
  ['DELETE FROM memos LIMIT 1', 'LIMIT on UPDATE or DELETE'],
])('refuses %s', async (sql, message) => {
  await expect(executeSql(sql)).rejects.toThrow(message);
});

it.each([
  "INSERT INTO memos VALUES ('a; fts5'); -- a comment; floor(1)",
  'CREATE TRIGGER t AFTER INSERT ON memos BEGIN SELECT 1; SELECT 2; END;',
  'DELETE FROM memos WHERE rowid IN (SELECT rowid FROM memos LIMIT 1)',
])('accepts %s', async sql => {
  expect(await executeSql(sql)).toEqual([]);
});

it('reports errors without a SQLite result code', async () => {
  await expect(executeSql('SELECT missing')).rejects.not.toHaveProperty('code');
});

it('refuses to open a file twice', async () => {
  const databases = createDatabases();
  await databases.open('test.db');

  await expect(databases.open('test.db')).rejects.toThrow('already open');
});

it('opens a file again after it closes', async () => {
  const databases = createDatabases();
  const database = await databases.open('test.db');
  await database.execute('PRAGMA user_version = 7');
  await database.close();

  const reopened = await databases.open('test.db');

  expect(await reopened.execute('PRAGMA user_version')).toEqual([
    { user_version: 7 },
  ]);
});

it('refuses a path whose directory does not exist', async () => {
  await expect(createDatabases().open('missing/test.db')).rejects.toThrow(
    'directory does not exist',
  );
});
