import type { components } from '@/api/generated';
import { foldSearchText } from '@/domain/searchText';
import type { Database, SqlExecutor, SqlValue } from '@/platform/types';
import { insertRows } from '../insertRows';
import { getCharacterMask } from './characterMask';
import { CATALOG_SCHEMA, createSchema } from './schema';

type DataManifest = components['schemas']['DataManifest'];
type CircleRow = components['schemas']['CircleRow'];

const AREA_COLUMNS = [
  'id',
  'day',
  'district',
  'hall',
  'mapImagePath',
  'mapWidth',
  'mapHeight',
] as const;

const BLOCK_COLUMNS = ['id', 'areaId', 'code'] as const;

const CIRCLE_COLUMNS = [
  'id',
  'blockId',
  'spaceNo',
  'side',
  'mapX',
  'mapY',
  'mapW',
  'mapH',
  'layout',
  'cutPath',
  'name',
  'nameReading',
  'author',
  'publication',
  'supplement',
  'webUrl',
] as const;

/**
 * Fills an empty database in one transaction, holding one page in memory at a time.
 * `pages` must be in venue order. Resolves with the number of circles written.
 */
export function writeCatalog(
  database: Database,
  manifest: DataManifest,
  pages: AsyncIterable<CircleRow[]>,
): Promise<number> {
  return database.transaction(async transaction => {
    await createSchema(transaction, CATALOG_SCHEMA);
    await transaction.execute('INSERT INTO edition VALUES (?, ?, ?, ?)', [
      manifest.editionId,
      manifest.title,
      JSON.stringify(manifest.dates),
      manifest.formatVersion,
    ]);
    await insertObjects(transaction, 'areas', AREA_COLUMNS, manifest.areas);
    await insertObjects(transaction, 'blocks', BLOCK_COLUMNS, manifest.blocks);

    let circleCount = 0;
    for await (const circles of pages) {
      // SQLite numbers the rows of both tables in insertion order, so their positions agree.
      await insertObjects(transaction, 'circles', CIRCLE_COLUMNS, circles);
      await insertRows(
        transaction,
        `INSERT INTO searchTexts
          (circleId, day, namesMask, publicationMask, name, author, publication, supplement)`,
        circles.map(toSearchRow),
      );
      circleCount += circles.length;
    }
    return circleCount;
  });
}

function insertObjects<Column extends string>(
  executor: SqlExecutor,
  table: string,
  columns: readonly Column[],
  objects: Record<Column, SqlValue>[],
): Promise<void> {
  return insertRows(
    executor,
    `INSERT INTO ${table} (${columns.join(', ')})`,
    objects.map(object => columns.map(column => object[column])),
  );
}

function toSearchRow(circle: CircleRow): SqlValue[] {
  // A term contains no white space, so it cannot match across the line break.
  const name = foldSearchText(`${circle.name}\n${circle.nameReading}`);
  const author = foldSearchText(circle.author);
  const publication = foldSearchText(circle.publication);
  return [
    circle.id,
    circle.day,
    getCharacterMask(name + author),
    getCharacterMask(publication),
    name,
    author,
    publication,
    foldSearchText(circle.supplement),
  ];
}
