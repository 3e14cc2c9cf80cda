import type { Area, CircleSummary, TableLayout } from '../catalog';
import { groupBy } from '../collections';
import {
  clamp,
  getBoundingRect,
  getCenter,
  type Point,
  type Rect,
} from './geometry';
import { getSideRect, getTableRect, mergeTables, type Table } from './tables';

/** The table size of the real catalog, for a hall that has no table to measure. */
const DEFAULT_TABLE_SIZE = 40;

/** In table sizes. Each side of a wider aisle has room for its own cuts. */
const MAX_AISLE_WIDTH = 2;

/** The geometry of one area. Lengths are in pixels of its image. */
export interface Hall {
  area: Area;
  /** In venue order. */
  tables: Table[];
  tablesByBlockId: ReadonlyMap<number, Table[]>;
  /** Runs of adjacent tables, which cover the same pixels as `tables`. */
  tableRows: Rect[];
  tableSize: number;
  /** The typical distance between two rows of tables that face each other. */
  aisleWidth: number;
}

export function createHall(area: Area, tables: Table[]): Hall {
  const tableSize = tables[0]?.mapW ?? DEFAULT_TABLE_SIZE;
  const aisleWidths = [
    ...measureAisles(tables, 'mapX', 2, 4, tableSize),
    ...measureAisles(tables, 'mapY', 1, 3, tableSize),
  ].sort((a, b) => a - b);
  const medianWidth = aisleWidths[Math.floor(aisleWidths.length / 2)];
  return {
    area,
    tables,
    tablesByBlockId: groupBy(tables, table => table.blockId),
    tableRows: mergeTables(tables),
    tableSize,
    aisleWidth: clamp(
      medianWidth ?? Infinity,
      tableSize,
      MAX_AISLE_WIDTH * tableSize,
    ),
  };
}

/** Returns the gap from each row of `nearLayout` tables to the next row that faces it. */
function measureAisles(
  tables: Table[],
  coordinate: 'mapX' | 'mapY',
  nearLayout: TableLayout,
  farLayout: TableLayout,
  tableSize: number,
): number[] {
  const listPositions = (layout: TableLayout) => {
    const matches = tables.filter(table => table.layout === layout);
    const positions = new Set(matches.map(table => table[coordinate]));
    return [...positions].sort((a, b) => a - b);
  };
  const farPositions = listPositions(farLayout);
  return listPositions(nearLayout).flatMap(near => {
    const far = farPositions.find(position => position > near + tableSize);
    return far === undefined ? [] : [far - near - tableSize];
  });
}

export function findTable(
  hall: Hall,
  { blockId, spaceNo }: Pick<CircleSummary, 'blockId' | 'spaceNo'>,
): Table | undefined {
  return hall.tablesByBlockId
    .get(blockId)
    ?.find(table => table.spaceNo === spaceNo);
}

/** Returns the center of `circle`'s space, or without a circle the center of the first block. */
export function getFocusPoint(hall: Hall, circle: CircleSummary | null): Point {
  const table = circle && findTable(hall, circle);
  if (table) {
    return getCenter(getSideRect(table, circle.side));
  }
  const [blockTables] = hall.tablesByBlockId.values();
  return blockTables
    ? getCenter(getBoundingRect(blockTables.map(getTableRect)))
    : { x: hall.area.mapWidth / 2, y: hall.area.mapHeight / 2 };
}
