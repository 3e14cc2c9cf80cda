import assert from 'node:assert/strict';
import type { Area, Circle, Side, TableLayout } from '@/domain/catalog';
import { createHall, type Hall } from '@/domain/map/hall';
import type { Table } from '@/domain/map/tables';

export function createArea(overrides: Partial<Area> = {}): Area {
  return {
    id: 1,
    day: 1,
    district: '東',
    hall: '7',
    mapImagePath: 'maps/1.png',
    mapWidth: 2000,
    mapHeight: 2000,
    ...overrides,
  };
}

/** A 40 x 40 table at (400, 400), whose aisle is on the right. */
export function createTable(overrides: Partial<Table> = {}): Table {
  return {
    blockId: 1,
    spaceNo: 1,
    mapX: 400,
    mapY: 400,
    mapW: 40,
    mapH: 40,
    layout: 2,
    ...overrides,
  };
}

/** Two rows of `tableCount` tables that face each other: block 1 from (400, 400), and block 2. */
export function createAisleHall(
  aisleWidth: number,
  axis: 'x' | 'y' = 'y',
  tableCount = 20,
): Hall {
  const layouts: TableLayout[] = axis === 'y' ? [2, 4] : [1, 3];
  const tables = layouts.flatMap((layout, rowIndex) =>
    Array.from({ length: tableCount }, (_, index) => {
      const across = 400 + rowIndex * (40 + aisleWidth);
      const along = 400 + index * 40;
      return createTable({
        blockId: rowIndex + 1,
        spaceNo: index + 1,
        mapX: axis === 'y' ? across : along,
        mapY: axis === 'y' ? along : across,
        layout,
      });
    }),
  );
  return createHall(createArea(), tables);
}

/** The circle on one side of `table`. Its ID follows from its space. */
export function createCircleAt(
  table: Table | undefined,
  side: Side,
  overrides: Partial<Circle> = {},
): Circle {
  assert(table, 'table is undefined');
  const id = table.blockId * 1000 + table.spaceNo * 2 + Number(side === 'b');
  return {
    ...table,
    id,
    name: `Circle ${id}`,
    day: 1,
    district: '東',
    hall: '7',
    areaId: 1,
    blockCode: 'A',
    side,
    cutPath: null,
    nameReading: '',
    author: '',
    publication: '',
    supplement: '',
    webUrl: null,
    ...overrides,
  };
}
