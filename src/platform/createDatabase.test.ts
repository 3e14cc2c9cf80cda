import { createNodeDatabases } from '@dev/node/databases';
import { createTemporaryDirectory } from '@dev/node/createTemporaryDirectory';
import { writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

const INSERT = 'INSERT INTO memos VALUES (?)';
const SELECT = 'SELECT text FROM memos ORDER BY rowid';

async function openDatabase() {
  const database = await createNodeDatabases(createTemporaryDirectory()).open(
    'user.db',
  );
  await database.execute('CREATE TABLE memos (text TEXT NOT NULL)');
  return database;
}

it('syncs every commit, in WAL mode too', async () => {
  const database = await openDatabase();

  await database.execute('PRAGMA journal_mode = WAL');
  await database.execute(INSERT, ['saved']);

  expect(await database.execute('PRAGMA synchronous')).toEqual([
    { synchronous: 3 },
  ]);
  expect(await database.execute('PRAGMA fullfsync')).toEqual([
    { fullfsync: 1 },
  ]);
});

it('runs a statement after the transaction that was requested before it', async () => {
  const database = await openDatabase();

  await Promise.all([
    database.transaction(async transaction => {
      await setTimeout(10);
      await transaction.execute(INSERT, ['first']);
    }),
    database.execute(INSERT, ['second']),
  ]);

  expect(await database.execute(SELECT)).toEqual([
    { text: 'first' },
    { text: 'second' },
  ]);
});

it('rolls back and rejects with the error that the callback threw', async () => {
  const database = await openDatabase();
  const error = new RangeError('invalid row');

  const result = database.transaction(async transaction => {
    await transaction.execute(INSERT, ['discarded']);
    throw error;
  });

  await expect(result).rejects.toBe(error);
  expect(await database.execute(SELECT)).toEqual([]);
});

it('commits nothing when the callback ignores a failed statement', async () => {
  const database = await openDatabase();

  const result = database.transaction(transaction =>
    Promise.allSettled([
      transaction.execute(INSERT, ['before']),
      transaction.execute(INSERT, [null]),
      transaction.execute(INSERT, ['after']),
    ]),
  );

  await expect(result).rejects.toThrow('NOT NULL');
  expect(await database.execute(SELECT)).toEqual([]);
});

it('accepts a new transaction after COMMIT fails', async () => {
  const database = await openDatabase();
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute(
    'CREATE TABLE nodes (id INTEGER PRIMARY KEY, parentId REFERENCES nodes DEFERRABLE INITIALLY DEFERRED)',
  );
  await expect(
    database.transaction(transaction =>
      transaction.execute('INSERT INTO nodes VALUES (1, 2)'),
    ),
  ).rejects.toThrow('FOREIGN KEY');

  await database.transaction(transaction =>
    transaction.execute(INSERT, ['saved']),
  );

  expect(await database.execute(SELECT)).toEqual([{ text: 'saved' }]);
});

it('reports a full disk, not the failure of the rollback that follows', async () => {
  const database = await openDatabase();
  await database.execute('PRAGMA max_page_count = 3');

  const result = database.transaction(transaction =>
    transaction.execute(INSERT, ['x'.repeat(100_000)]),
  );

  await expect(result).rejects.toThrow('disk is full');
});

it('never settles a statement sent to the connection from inside a transaction', async () => {
  const database = await openDatabase();

  const result = database.transaction(() => database.execute(SELECT));

  expect(await Promise.race([result, setTimeout(100, 'pending')])).toBe(
    'pending',
  );
});

it('refuses the executor of a finished transaction', async () => {
  const database = await openDatabase();

  const executor = await database.transaction(async transaction => transaction);

  await expect(executor.execute(SELECT)).rejects.toThrow('has finished');
});

it('finishes queued statements before it closes', async () => {
  const database = await openDatabase();
  const rows = database.execute('SELECT 1 AS value');

  await database.close();

  expect(await rows).toEqual([{ value: 1 }]);
});

it('refuses a statement after it closes', async () => {
  const database = await openDatabase();

  await database.close();

  await expect(database.execute(SELECT)).rejects.toThrow('is closed');
});

it('releases a file that is not a database', async () => {
  const directory = createTemporaryDirectory();
  const databases = createNodeDatabases(directory);
  writeFileSync(`${directory}/catalog.db`, 'x'.repeat(4096));
  await expect(databases.open('catalog.db')).rejects.toThrow('not a database');

  writeFileSync(`${directory}/catalog.db`, '');

  await expect(databases.open('catalog.db')).resolves.toBeDefined();
});
