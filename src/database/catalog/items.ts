import type { Item } from '@/domain/catalog';
import type { ItemCatalog } from './catalog';

type ItemRow = Omit<Item, 'isNew'> & { isNew: number };

/** Returns the items of the given circles, in catalog order. */
export async function findItems(
  itemCatalog: ItemCatalog,
  circleIds: number[],
): Promise<Item[]> {
  const rows = await itemCatalog.database.execute<ItemRow>(
    `SELECT id, circleId, title, isNew, price, format FROM items
     WHERE circleId IN (SELECT value FROM json_each(?)) ORDER BY position`,
    [JSON.stringify(circleIds)],
  );
  return rows.map(row => ({ ...row, isNew: row.isNew === 1 }));
}
