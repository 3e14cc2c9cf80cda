import type { CircleSummary, Side } from '@/domain/catalog';
import type { Catalog } from './catalog';
import { CIRCLE_SUMMARY_COLUMNS, CIRCLE_TABLES } from './circles';

/** Returns the circles of one block, by space number and side. */
export function findBlockCircles(
  catalog: Catalog,
  blockId: number,
): Promise<CircleSummary[]> {
  return catalog.database.execute<CircleSummary>(
    `SELECT ${CIRCLE_SUMMARY_COLUMNS} FROM ${CIRCLE_TABLES}
     WHERE blockId = ? ORDER BY position`,
    [blockId],
  );
}

/** Returns the IDs of the circles at one space number of any of the blocks, in venue order. */
export async function findCircleIdsAtSpace(
  catalog: Catalog,
  blockIds: number[],
  spaceNo: number,
  sides: Side[],
): Promise<number[]> {
  const rows = await catalog.database.execute<{ id: number }>(
    `SELECT id FROM circles
     WHERE blockId IN (SELECT value FROM json_each(?)) AND spaceNo = ?
       AND side IN (SELECT value FROM json_each(?))
     ORDER BY position`,
    [JSON.stringify(blockIds), spaceNo, JSON.stringify(sides)],
  );
  return rows.map(row => row.id);
}
