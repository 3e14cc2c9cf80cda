import type { Side, TableGeometry, TableLayout } from '../catalog';
import type { Point, Rect } from './geometry';

/** A numbered table that holds at least one circle. */
export interface Table extends TableGeometry {
  blockId: number;
  spaceNo: number;
}

/** Per layout, the unit vector from a table to its aisle. Side a is on the visitor's left. */
export const AISLE_DIRECTIONS: Record<TableLayout, Point> = {
  1: { x: 0, y: 1 },
  2: { x: 1, y: 0 },
  3: { x: 0, y: -1 },
  4: { x: -1, y: 0 },
};

/** Returns the axis along which the table's aisle runs. */
export function getAisleAxis({ layout }: TableGeometry): keyof Point {
  return layout === 1 || layout === 3 ? 'x' : 'y';
}

export function getTableRect(table: TableGeometry): Rect {
  return {
    x: table.mapX,
    y: table.mapY,
    width: table.mapW,
    height: table.mapH,
  };
}

/** Returns the half of the table that `side` occupies. */
export function getSideRect(table: TableGeometry, side: Side): Rect {
  const { mapX: x, mapY: y, mapW: width, mapH: height, layout } = table;
  const isLeftOrTop = (layout === 1 || layout === 4) === (side === 'a');
  const offset = isLeftOrTop ? 0 : 0.5;
  return getAisleAxis(table) === 'x'
    ? { x: x + width * offset, y, width: width / 2, height }
    : { x, y: y + height * offset, width, height: height / 2 };
}

/** Returns the midpoint of the edge at which `rect`, a table or its half, meets the aisle. */
export function getAislePoint(rect: Rect, layout: TableLayout): Point {
  const direction = AISLE_DIRECTIONS[layout];
  return {
    x: rect.x + (rect.width * (1 + direction.x)) / 2,
    y: rect.y + (rect.height * (1 + direction.y)) / 2,
  };
}

/** Joins each run of consecutive, adjacent tables into one rectangle. */
export function mergeTables(tables: TableGeometry[]): Rect[] {
  const rows: Rect[] = [];
  for (const table of tables) {
    const rect = getTableRect(table);
    const row = rows.at(-1);
    if (row && isBeside(row, rect)) {
      row.x = Math.min(row.x, rect.x);
      row.width += rect.width;
    } else if (row && isAboveOrBelow(row, rect)) {
      row.y = Math.min(row.y, rect.y);
      row.height += rect.height;
    } else {
      rows.push(rect);
    }
  }
  return rows;
}

function isBeside(a: Rect, b: Rect): boolean {
  const isTouching = a.x + a.width === b.x || b.x + b.width === a.x;
  return isTouching && a.y === b.y && a.height === b.height;
}

function isAboveOrBelow(a: Rect, b: Rect): boolean {
  const isTouching = a.y + a.height === b.y || b.y + b.height === a.y;
  return isTouching && a.x === b.x && a.width === b.width;
}
