import type { Area, Block } from '@/domain/catalog';
import type { Database, DatabaseFactory } from '@/platform/types';
import type { Catalog, ItemCatalog } from './catalog';
import {
  getCatalogDatabasePath,
  getItemsDatabasePath,
  openInstalledDatabase,
} from './schema';

type EditionRow = Pick<Catalog, 'editionId' | 'title' | 'formatVersion'> & {
  datesJson: string;
};

/** Opens what `writeCatalog` wrote in `directory`. The caller closes `database`. */
export function openCatalog(
  databases: DatabaseFactory,
  directory: string,
): Promise<Catalog> {
  return openInstalledDatabase(
    databases,
    getCatalogDatabasePath(directory),
    database => readCatalog(database, directory),
  );
}

/** Opens what `writeItems` wrote in `directory`. The caller closes `database`. */
export function openItemCatalog(
  databases: DatabaseFactory,
  directory: string,
): Promise<ItemCatalog> {
  return openInstalledDatabase(
    databases,
    getItemsDatabasePath(directory),
    database => ({ database }),
  );
}

async function readCatalog(
  database: Database,
  directory: string,
): Promise<Catalog> {
  const [[editionRow], areas, blocks] = await Promise.all([
    database.execute<EditionRow>('SELECT * FROM edition'),
    database.execute<Area>('SELECT * FROM areas ORDER BY id'),
    database.execute<Block>('SELECT * FROM blocks ORDER BY id'),
  ]);
  if (!editionRow) {
    throw new Error(`The catalog in ${directory} has no edition row`);
  }
  const { datesJson, ...edition } = editionRow;
  const dates = JSON.parse(datesJson) as string[];
  return { ...edition, dates, areas, blocks, directory, database };
}
