import type { Database, DatabaseFactory, SqlExecutor } from '@/platform/types';

/** Increment on any change to the tables or to `foldSearchText`: installed data is then downloaded again. */
const SCHEMA_VERSION = 1;

// `position` ascends in venue order.
export const CATALOG_SCHEMA = [
  `CREATE TABLE edition (
    editionId TEXT NOT NULL,
    title TEXT NOT NULL,
    datesJson TEXT NOT NULL,
    formatVersion INTEGER NOT NULL
  )`,
  `CREATE TABLE areas (
    id INTEGER PRIMARY KEY,
    day INTEGER NOT NULL,
    district TEXT NOT NULL,
    hall TEXT NOT NULL,
    mapImagePath TEXT NOT NULL,
    mapWidth INTEGER NOT NULL,
    mapHeight INTEGER NOT NULL
  )`,
  `CREATE TABLE blocks (
    id INTEGER PRIMARY KEY,
    areaId INTEGER NOT NULL,
    code TEXT NOT NULL
  )`,
  'CREATE INDEX blocksByArea ON blocks (areaId)',
  `CREATE TABLE circles (
    position INTEGER PRIMARY KEY,
    id INTEGER NOT NULL UNIQUE,
    blockId INTEGER NOT NULL,
    spaceNo INTEGER NOT NULL,
    side TEXT NOT NULL,
    mapX INTEGER NOT NULL,
    mapY INTEGER NOT NULL,
    mapW INTEGER NOT NULL,
    mapH INTEGER NOT NULL,
    layout INTEGER NOT NULL,
    cutPath TEXT,
    name TEXT NOT NULL,
    nameReading TEXT NOT NULL,
    author TEXT NOT NULL,
    publication TEXT NOT NULL,
    supplement TEXT NOT NULL,
    webUrl TEXT
  )`,
  'CREATE INDEX circlesByBlock ON circles (blockId)',
  // The text columns are folded, and the masks come from `getCharacterMask`. `namesMask` covers `name` and `author`.
  `CREATE TABLE searchTexts (
    position INTEGER PRIMARY KEY,
    circleId INTEGER NOT NULL,
    day INTEGER NOT NULL,
    namesMask INTEGER NOT NULL,
    publicationMask INTEGER NOT NULL,
    name TEXT NOT NULL,
    author TEXT NOT NULL,
    publication TEXT NOT NULL,
    supplement TEXT NOT NULL
  )`,
  // These cover searches of the shorter fields, which then read none of the longer ones.
  `CREATE INDEX nameSearchTexts ON searchTexts
    (position, namesMask, day, circleId, name, author)`,
  `CREATE INDEX shortSearchTexts ON searchTexts
    (position, namesMask, publicationMask, day, circleId, name, author, publication)`,
];

export const ITEMS_SCHEMA = [
  `CREATE TABLE items (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    circleId INTEGER NOT NULL,
    title TEXT NOT NULL,
    isNew INTEGER NOT NULL,
    price INTEGER NOT NULL,
    format TEXT
  )`,
  'CREATE INDEX itemsByCircle ON items (circleId)',
  // One row holds the folded titles and formats of consecutive items of one circle.
  'CREATE TABLE searchTexts (circleId INTEGER NOT NULL, text TEXT NOT NULL)',
];

export function getCatalogDatabasePath(directory: string): string {
  return `${directory}/catalog.db`;
}

export function getItemsDatabasePath(directory: string): string {
  return `${directory}/items.db`;
}

export async function createSchema(
  executor: SqlExecutor,
  statements: string[],
): Promise<void> {
  for (const statement of statements) {
    await executor.execute(statement);
  }
  await executor.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}

/**
 * Opens the database at `path` and passes it to `read`. Closes it and rejects when
 * it is missing, incomplete or of another schema version, or when `read` rejects.
 */
export async function openInstalledDatabase<Result>(
  databases: DatabaseFactory,
  path: string,
  read: (database: Database) => Result | Promise<Result>,
): Promise<Result> {
  const database = await databases.open(path);
  try {
    const [row] = await database.execute<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (row?.user_version !== SCHEMA_VERSION) {
      throw new Error(
        `${path} has schema version ${row?.user_version}, expected ${SCHEMA_VERSION}`,
      );
    }
    return await read(database);
  } catch (error) {
    await database.close();
    throw error;
  }
}
