import type { Circle, CircleSummary } from '@/domain/catalog';
import type { Catalog } from './catalog';

export const CIRCLE_SUMMARY_COLUMNS = `
  circles.id, name, areas.day, district, hall, areaId, blockId,
  blocks.code AS blockCode, spaceNo, side, cutPath`;

const CIRCLE_COLUMNS = `${CIRCLE_SUMMARY_COLUMNS},
  nameReading, author, publication, supplement, webUrl,
  mapX, mapY, mapW, mapH, layout`;

export const CIRCLE_TABLES = `circles
  JOIN blocks ON blocks.id = circles.blockId
  JOIN areas ON areas.id = blocks.areaId`;

export async function findCircle(
  catalog: Catalog,
  circleId: number,
): Promise<Circle | null> {
  const [circle] = await catalog.database.execute<Circle>(
    `SELECT ${CIRCLE_COLUMNS} FROM ${CIRCLE_TABLES} WHERE circles.id = ?`,
    [circleId],
  );
  return circle ?? null;
}

export function findCircleSummaries(
  catalog: Catalog,
  circleIds: number[],
): Promise<CircleSummary[]> {
  return catalog.database.execute<CircleSummary>(
    `SELECT ${CIRCLE_SUMMARY_COLUMNS} FROM ${CIRCLE_TABLES}
     WHERE circles.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(circleIds)],
  );
}
