import type { Database, DatabaseFactory } from '@/platform/types';
import { MIGRATIONS } from './migrations';

const USER_DATABASE_PATH = 'user.db';

/** Opens the database that holds all user edits, and migrates it to the current schema version. */
export async function openUserDatabase(
  databases: DatabaseFactory,
): Promise<Database> {
  const database = await databases.open(USER_DATABASE_PATH);
  try {
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `User database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  if (storedVersion === MIGRATIONS.length) {
    return;
  }
  await database.transaction(async transaction => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
