import type { Catalog, ItemCatalog } from '@/database/catalog/catalog';
import { openCatalog, openItemCatalog } from '@/database/catalog/openCatalog';
import {
  getCatalogDatabasePath,
  getItemsDatabasePath,
} from '@/database/catalog/schema';
import { writeCatalog } from '@/database/catalog/writeCatalog';
import { writeItems } from '@/database/catalog/writeItems';
import type { EditionRows } from '../sampleEditions/archiveRows';
import { createNodeDatabases } from './databases';

const PAGE_SIZE = 100;

/** Writes an edition's two databases into the empty `directory` without a download, and opens them. */
export async function writeFixtureCatalogs(
  directory: string,
  rows: EditionRows,
): Promise<{ catalog: Catalog; itemCatalog: ItemCatalog }> {
  const databases = createNodeDatabases(directory);
  const manifest = {
    ...rows,
    formatVersion: 1,
    circleCount: rows.circles.length,
    pageCount: Math.ceil(rows.circles.length / PAGE_SIZE),
  };

  const catalogDatabase = await databases.open(getCatalogDatabasePath('.'));
  await writeCatalog(catalogDatabase, manifest, splitIntoPages(rows.circles));
  await catalogDatabase.close();

  const itemsDatabase = await databases.open(getItemsDatabasePath('.'));
  await writeItems(itemsDatabase, splitIntoPages(rows.items));
  await itemsDatabase.close();

  return {
    catalog: await openCatalog(databases, '.'),
    itemCatalog: await openItemCatalog(databases, '.'),
  };
}

async function* splitIntoPages<Row>(rows: Row[]): AsyncIterable<Row[]> {
  for (let start = 0; start < rows.length; start += PAGE_SIZE) {
    yield rows.slice(start, start + PAGE_SIZE);
  }
}
