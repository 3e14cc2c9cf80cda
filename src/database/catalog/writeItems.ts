import type { components } from '@/api/generated';
import { groupBy } from '@/domain/collections';
import { getItemSearchText } from '@/domain/searchMatch';
import { foldSearchText } from '@/domain/searchText';
import type { Database, SqlValue } from '@/platform/types';
import { insertRows } from '../insertRows';
import { createSchema, ITEMS_SCHEMA } from './schema';

type ItemRow = components['schemas']['ItemRow'];

/**
 * Fills an empty database in one transaction, holding one page in memory at a time.
 * Resolves with the number of items written.
 */
export function writeItems(
  database: Database,
  pages: AsyncIterable<ItemRow[]>,
): Promise<number> {
  return database.transaction(async transaction => {
    await createSchema(transaction, ITEMS_SCHEMA);

    let itemCount = 0;
    for await (const items of pages) {
      await insertRows(
        transaction,
        'INSERT INTO items (id, circleId, title, isNew, price, format)',
        items.map(item => [
          item.id,
          item.circleId,
          item.title,
          Number(item.isNew),
          item.price,
          item.format,
        ]),
      );
      await insertRows(
        transaction,
        'INSERT INTO searchTexts (circleId, text)',
        toSearchRows(items),
      );
      itemCount += items.length;
    }
    return itemCount;
  });
}

function toSearchRows(items: ItemRow[]): SqlValue[][] {
  return Array.from(
    groupBy(items, item => item.circleId),
    ([circleId, circleItems]) => [
      circleId,
      foldSearchText(circleItems.map(getItemSearchText).join('\n')),
    ],
  );
}
