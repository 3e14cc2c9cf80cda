import { createTable } from '@dev/testing/halls';
import { getSideRect, mergeTables } from './tables';

const LEFT = { x: 400, y: 400, width: 20, height: 40 };
const RIGHT = { x: 420, y: 400, width: 20, height: 40 };
const TOP = { x: 400, y: 400, width: 40, height: 20 };
const BOTTOM = { x: 400, y: 420, width: 40, height: 20 };

it.each([
  [1, LEFT, RIGHT],
  [2, BOTTOM, TOP],
  [3, RIGHT, LEFT],
  [4, TOP, BOTTOM],
])('gives each side its own half in layout %i', (layout, sideA, sideB) => {
  const table = createTable({ layout });

  expect([getSideRect(table, 'a'), getSideRect(table, 'b')]).toEqual([
    sideA,
    sideB,
  ]);
});

it('merges a column of tables up to a vacant one', () => {
  const tables = [480, 440, 360].map(mapY => createTable({ mapY }));

  expect(mergeTables(tables)).toEqual([
    { x: 400, y: 440, width: 40, height: 80 },
    { x: 400, y: 360, width: 40, height: 40 },
  ]);
});

it('merges a row of tables', () => {
  const tables = [400, 440, 480].map(mapX => createTable({ mapX }));

  expect(mergeTables(tables)).toEqual([
    { x: 400, y: 400, width: 120, height: 40 },
  ]);
});
