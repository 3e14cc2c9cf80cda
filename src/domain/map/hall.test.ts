import {
  createAisleHall,
  createArea,
  createCircleAt,
  createTable,
} from '@dev/testing/halls';
import { createHall, getFocusPoint } from './hall';

it.each(['x', 'y'])('measures an aisle that runs along %s', axis => {
  expect(createAisleHall(56, axis).aisleWidth).toBe(56);
});

it('takes the widest aisle when no tables face each other', () => {
  expect(createHall(createArea(), [createTable()]).aisleWidth).toBe(80);
});

it("focuses on the circle's half of its table", () => {
  const hall = createAisleHall(72);

  expect(getFocusPoint(hall, createCircleAt(hall.tables[0], 'a'))).toEqual({
    x: 420,
    y: 430,
  });
});

it('focuses on the first block without a circle', () => {
  expect(getFocusPoint(createAisleHall(72), null)).toEqual({ x: 420, y: 800 });
});
