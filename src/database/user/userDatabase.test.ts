import { createNodeAdapters } from '@dev/node/createNodeAdapters';
import { createTemporaryDirectory } from '@dev/node/createTemporaryDirectory';
import { MIGRATIONS } from './migrations';
import { openUserDatabase } from './userDatabase';

const createDatabases = () =>
  createNodeAdapters({ directory: createTemporaryDirectory() }).databases;

it('migrates a new database to the current version', async () => {
  const database = await openUserDatabase(createDatabases());
  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('refuses a database from a newer app version', async () => {
  const databases = createDatabases();
  const database = await openUserDatabase(databases);
  await database.execute('PRAGMA user_version = 999');
  await database.close();

  await expect(openUserDatabase(databases)).rejects.toThrow(
    'version 999 is newer',
  );
});
