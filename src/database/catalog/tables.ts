import { createHall, type Hall } from '@/domain/map/hall';
import type { Table } from '@/domain/map/tables';
import type { Catalog } from './catalog';

/** Reads the tables that hold a circle in one area. */
export async function loadHall(
  catalog: Catalog,
  areaId: number,
): Promise<Hall> {
  const area = catalog.areas.find(({ id }) => id === areaId);
  if (!area) {
    throw new Error(`areaId ${areaId} is not in edition ${catalog.editionId}`);
  }
  const tables = await catalog.database.execute<Table>(
    `SELECT blockId, spaceNo, mapX, mapY, mapW, mapH, layout FROM circles
     WHERE blockId IN (SELECT id FROM blocks WHERE areaId = ?)
     GROUP BY blockId, spaceNo ORDER BY blockId, spaceNo`,
    [areaId],
  );
  return createHall(area, tables);
}
