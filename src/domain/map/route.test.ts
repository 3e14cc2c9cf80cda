import { createArea, createCircleAt, createTable } from '@dev/testing/halls';
import {
  findCurrentCircle,
  findInitialArea,
  findMatchingArea,
  findNextCircle,
  findNextUnvisitedArea,
  findPreviousCircle,
  listCheckedCircles,
  listUnvisitedCircles,
} from './route';

const [first, second, third] = [1, 2, 3].map(spaceNo =>
  createCircleAt(createTable({ spaceNo }), 'a'),
);

const AREAS = [
  createArea({ id: 1 }),
  createArea({ id: 2, hall: '1-3' }),
  createArea({ id: 3, district: '西', hall: '1-2' }),
  createArea({ id: 4, day: 2 }),
  createArea({ id: 5, day: 2, hall: '1-3' }),
];

const createCirclesIn = (...areaIds) =>
  areaIds.map(areaId => ({ ...first, areaId }));

function createEntries(...entries) {
  const defaults = {
    circle: first,
    colorIndex: 1,
    visited: false,
    isDelisted: false,
  };
  return new Map(entries.map((entry, id) => [id, { ...defaults, ...entry }]));
}

it.each([
  ['has no color', { colorIndex: null }],
  ['left the catalog', { isDelisted: true }],
  ['is unknown', { circle: null }],
])('leaves out a circle that %s', (_, entry) => {
  expect(listCheckedCircles(createEntries(entry), 1)).toEqual([]);
  expect(listUnvisitedCircles(createEntries(entry))).toEqual([]);
});

it('keeps a visited circle on the map, and off the route', () => {
  const entries = createEntries({ visited: true }, { circle: second });

  expect(listCheckedCircles(entries, 1)).toEqual([first, second]);
  expect(listUnvisitedCircles(entries)).toEqual([second]);
});

it('wraps from the last circle to the first', () => {
  expect(findNextCircle([first, second, third], third)).toBe(first);
});

it('wraps from the first circle to the last', () => {
  expect(findPreviousCircle([first, second, third], first)).toBe(third);
});

it('continues after the centered circle once it is visited', () => {
  expect(findCurrentCircle([first, third], second)).toBe(third);
});

it.each([
  ['the first area with nothing checked', [], null, 1],
  ['the area of the first unvisited circle', [3, 5], null, 3],
  ["today's first unvisited circle during the event", [3, 5], 2, 5],
  ["today's first area when only another day has circles left", [3], 2, 4],
])('opens on %s', (_, areaIds, today, expectedId) => {
  expect(findInitialArea(AREAS, createCirclesIn(...areaIds), today).id).toBe(
    expectedId,
  );
});

it('stays in the same hall on another day', () => {
  expect(
    findMatchingArea(AREAS.slice(3), AREAS[1], createCirclesIn(4)).id,
  ).toBe(5);
});

it('chooses the hall that has circles left in another district', () => {
  expect(
    findMatchingArea(AREAS.slice(0, 2), AREAS[2], createCirclesIn(2)).id,
  ).toBe(2);
});

it('continues in an earlier hall of the same day', () => {
  expect(findNextUnvisitedArea(AREAS, 3, createCirclesIn(2, 4)).id).toBe(2);
});

it('does not continue on another day', () => {
  expect(findNextUnvisitedArea(AREAS, 3, createCirclesIn(4))).toBeUndefined();
});
