import type { CircleSummary, Side } from '../catalog';
import { getDistanceToRect, type Point, type Rect } from './geometry';
import type { Hall } from './hall';
import type { Marker } from './markers';
import { getSideRect, getTableRect, type Table } from './tables';

/** In dp. A smaller target cannot be told from its neighbors (WCAG 2.2's minimum target size). */
const MIN_TARGET_SIZE = 24;

/** In dp. A touch on the floor this close to a target counts as a touch on it. */
const TOUCH_SLOP = 8;

export type MapTarget =
  | { kind: 'cut'; rect: Rect; marker: Marker }
  | { kind: 'space'; rect: Rect; table: Table; side: Side }
  /** Whatever is there is too small to tap, so the map zooms in. */
  | { kind: 'zoom' }
  | { kind: 'floor' };

/** Returns what a tap at `point` of the hall image means, at `scale` dp per pixel. */
export function findTarget(
  hall: Hall,
  markers: Marker[],
  point: Point,
  scale: number,
): MapTarget {
  if (hall.tableSize * scale < MIN_TARGET_SIZE) {
    return { kind: 'zoom' };
  }
  const marker = findNearest(markers, ({ cut }) => cut, point);
  const table = findNearest(hall.tables, getTableRect, point);
  if (Math.min(marker.distance, table.distance) > TOUCH_SLOP / scale) {
    return { kind: 'floor' };
  }
  if (marker.value && marker.distance <= table.distance) {
    const rect = marker.value.cut;
    return rect.width * scale < MIN_TARGET_SIZE
      ? { kind: 'zoom' }
      : { kind: 'cut', rect, marker: marker.value };
  }
  return table.value
    ? createSpaceTarget(table.value, point)
    : { kind: 'floor' };
}

function findNearest<Value>(
  values: Value[],
  getRect: (value: Value) => Rect,
  point: Point,
): { value?: Value; distance: number } {
  let nearest: { value?: Value; distance: number } = { distance: Infinity };
  for (const value of values) {
    const distance = getDistanceToRect(getRect(value), point);
    if (distance < nearest.distance) {
      nearest = { value, distance };
    }
  }
  return nearest;
}

function createSpaceTarget(table: Table, point: Point): MapTarget {
  const getDistance = (side: Side) =>
    getDistanceToRect(getSideRect(table, side), point);
  const side = getDistance('a') <= getDistance('b') ? 'a' : 'b';
  return { kind: 'space', rect: getTableRect(table), table, side };
}

/**
 * Returns the circles that a tap on a table offers. A circle that takes the whole table has two
 * rows in the catalog, and is offered once: its checklisted row, or else the row on `tappedSide`.
 */
export function listOfferedCircles(
  occupants: CircleSummary[],
  tappedSide: Side,
  isChecked: (circleId: number) => boolean,
): CircleSummary[] {
  const [first, second] = occupants;
  if (!first || !second || first.name !== second.name) {
    return occupants;
  }
  const [tapped, other] =
    first.side === tappedSide ? [first, second] : [second, first];
  return [isChecked(other.id) && !isChecked(tapped.id) ? other : tapped];
}
