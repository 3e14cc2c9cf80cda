import {
  createAisleHall,
  createArea,
  createCircleAt,
  createTable,
} from '@dev/testing/halls';
import { getCenter } from './geometry';
import { createHall } from './hall';
import { findTarget, listOfferedCircles } from './hitTest';
import { layOutMarkers } from './markers';

describe('findTarget', () => {
  const hall = createAisleHall(72);
  const markers = layOutMarkers(hall, [createCircleAt(hall.tables[5], 'a')]);
  const cutCenter = getCenter(markers[0].cut);

  it('finds a cut', () => {
    expect(findTarget(hall, markers, cutCenter, 1)).toMatchObject({
      kind: 'cut',
      marker: markers[0],
    });
  });

  it('finds the space of a checked circle, and not its cut', () => {
    expect(findTarget(hall, markers, { x: 439, y: 630 }, 1)).toMatchObject({
      kind: 'space',
      table: { blockId: 1, spaceNo: 6 },
    });
  });

  it.each([
    [1, 'a'],
    [2, 'b'],
    [3, 'b'],
    [4, 'a'],
  ])(
    'finds the side at the top left of a table in layout %i',
    (layout, side) => {
      const tableHall = createHall(createArea(), [createTable({ layout })]);

      expect(findTarget(tableHall, [], { x: 405, y: 405 }, 1)).toMatchObject({
        side,
      });
    },
  );

  it('counts a near miss as a tap on the table', () => {
    expect(findTarget(hall, markers, { x: 394, y: 410 }, 1).kind).toBe('space');
  });

  it('finds nothing on the floor', () => {
    expect(findTarget(hall, markers, { x: 476, y: 1000 }, 1).kind).toBe(
      'floor',
    );
  });

  it('zooms in while tables are smaller than 24 dp', () => {
    expect(findTarget(hall, markers, cutCenter, 0.59).kind).toBe('zoom');
  });

  it('zooms in on a cut that a crowded aisle made too small', () => {
    const crowd = layOutMarkers(
      hall,
      hall.tables.map(table => createCircleAt(table, 'a')),
    );
    const point = getCenter(crowd[10].cut);

    expect(findTarget(hall, crowd, point, 1.1).kind).toBe('zoom');
    expect(findTarget(hall, crowd, point, 2.2).kind).toBe('cut');
  });
});

describe('listOfferedCircles', () => {
  const sideA = createCircleAt(createTable(), 'a');
  const sideB = createCircleAt(createTable(), 'b');
  const sameAsA = { ...sideB, name: sideA.name };

  it('offers both circles of a shared table', () => {
    expect(listOfferedCircles([sideA, sideB], 'b', () => false)).toEqual([
      sideA,
      sideB,
    ]);
  });

  it('offers the only circle, whichever side was tapped', () => {
    expect(listOfferedCircles([sideA], 'b', () => false)).toEqual([sideA]);
  });

  it('offers the tapped side of a circle that takes the whole table', () => {
    expect(listOfferedCircles([sideA, sameAsA], 'b', () => false)).toEqual([
      sameAsA,
    ]);
  });

  it('prefers the checked side of a circle that takes the whole table', () => {
    expect(
      listOfferedCircles([sideA, sameAsA], 'b', id => id === sideA.id),
    ).toEqual([sideA]);
  });
});
