import fc from 'fast-check';
import { createFixtureRows } from '@dev/sampleEditions/fixtureEdition';
import {
  createAisleHall,
  createArea,
  createCircleAt,
  createTable,
} from '@dev/testing/halls';
import { doRectsIntersect, getCenter, getDistanceToRect } from './geometry';
import { createHall } from './hall';
import { layOutMarkers } from './markers';
import { getTableRect } from './tables';

const listAllCircles = hall =>
  hall.tables.flatMap(table => [
    createCircleAt(table, 'a'),
    createCircleAt(table, 'b'),
  ]);

/** Returns the IDs of the circles whose cut covers a table or another cut, or is far from its space. */
function listMisplacedCircleIds(hall, markers) {
  return markers
    .filter(
      ({ cut, anchor }) =>
        getDistanceToRect(cut, anchor) > 100 ||
        hall.tables.some(table => doRectsIntersect(cut, getTableRect(table))) ||
        markers.some(
          other => other.cut !== cut && doRectsIntersect(cut, other.cut),
        ),
    )
    .map(({ circle }) => circle.id);
}

it.each([
  [1, { x: 410, y: 480 }],
  [2, { x: 480, y: 430 }],
  [3, { x: 430, y: 360 }],
  [4, { x: 360, y: 410 }],
])(
  'puts the cut in the aisle beside its space in layout %i',
  (layout, center) => {
    const table = createTable({ layout });

    const [marker] = layOutMarkers(createHall(createArea(), [table]), [
      createCircleAt(table, 'a'),
    ]);

    expect(getCenter(marker.cut)).toEqual(center);
  },
);

it('keeps the full size and the order of both cuts of one table', () => {
  const hall = createAisleHall(72);
  const circles = ['a', 'b'].map(side => createCircleAt(hall.tables[5], side));

  const [bottom, top] = layOutMarkers(hall, circles);

  expect([bottom.cut.width, top.cut.width]).toEqual([44, 44]);
  expect(top.cut.y + top.cut.height).toBeLessThan(bottom.cut.y);
});

it('narrows a cut to an aisle one table wide', () => {
  const hall = createAisleHall(40);

  const [{ cut }] = layOutMarkers(hall, [createCircleAt(hall.tables[5], 'a')]);

  expect(cut.width).toBeCloseTo(33.6);
});

it('shrinks only the crowded part of an aisle', () => {
  const hall = createAisleHall(72);
  const crowd = listAllCircles(hall).slice(0, 8);

  const markers = layOutMarkers(hall, [
    ...crowd,
    createCircleAt(hall.tables[19], 'a'),
  ]);

  expect(markers[0].cut.width).toBeLessThan(44);
  expect(markers[8].cut.width).toBe(44);
});

it.each(['x', 'y'])(
  'fits every cut of a narrow, fully checked aisle along %s',
  axis => {
    const hall = createAisleHall(40, axis);

    const markers = layOutMarkers(hall, listAllCircles(hall));

    expect(markers).toHaveLength(80);
    expect(listMisplacedCircleIds(hall, markers)).toEqual([]);
  },
);

it('skips a circle whose table is not in the hall', () => {
  const circle = createCircleAt(createTable({ blockId: 9 }), 'a');

  expect(layOutMarkers(createAisleHall(72), [circle])).toEqual([]);
});

it('covers no cut and no table for any checklist in a hall with islands and walls', () => {
  const rows = createFixtureRows({ circleCount: 1500 });
  const [area] = rows.areas;
  const blockIds = rows.blocks
    .filter(block => block.areaId === area.id)
    .map(({ id }) => id);
  const circles = rows.circles.filter(({ blockId }) =>
    blockIds.includes(blockId),
  );
  const hall = createHall(
    area,
    circles.filter(({ side }) => side === 'a'),
  );

  fc.assert(
    fc.property(fc.subarray(circles), checkedCircles => {
      const markers = layOutMarkers(hall, checkedCircles);

      expect(markers).toHaveLength(checkedCircles.length);
      expect(listMisplacedCircleIds(hall, markers)).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
