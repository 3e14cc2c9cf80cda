import type { CircleSummary } from '../catalog';
import { groupBy } from '../collections';
import { createRectAround, type Point, type Rect, type Size } from './geometry';
import { findTable, type Hall } from './hall';
import { RectIndex } from './RectIndex';
import {
  AISLE_DIRECTIONS,
  getAisleAxis,
  getAislePoint,
  getSideRect,
  type Table,
} from './tables';

/** A cut's height divided by its width: the 211 x 300 image above a band with the space code. */
export const MARKER_HEIGHT_RATIO = 1.62;

// These lengths are in table sizes.
const MAX_CUT_WIDTH = 1.1;
/** A cut of this width fits beside its own half of the table, even in an aisle one table wide. */
const MIN_CUT_WIDTH = 0.28;
const TABLE_GAP = 0.08;
const CUT_GAP = 0.1;
/** The farthest that a cut moves along the aisle from its space. */
const MAX_DISPLACEMENT = 2.5;
/** The offsets along the aisle that a cluster tries, to clear a corner or a wall. */
const CLUSTER_SHIFTS = [0, -0.4, 0.4, -0.8, 0.8, -1.4, 1.4];

/** The fractions of the full width that a crowded cluster tries, in order. */
const CUT_SCALES = [1, 0.8, 0.6, 0.45];

/** A checklisted circle on the map. Lengths are in pixels of the hall image. */
export interface Marker {
  circle: CircleSummary;
  table: Table;
  /** The circle's half of the table. */
  space: Rect;
  /** Where that half meets the aisle. */
  anchor: Point;
  cut: Rect;
}

/** Markers whose cuts follow each other along one aisle without a gap. */
interface Cluster {
  markers: Marker[];
  /** The position of the first cut's center along the aisle. */
  start: number;
}

interface LayoutContext {
  hall: Hall;
  /** The tables, and the current cut of every marker. */
  obstacles: RectIndex;
}

/**
 * Places each circle's cut in its aisle, clear of every table and of the other cuts.
 * Every cut starts at the minimum size, which always fits, and grows as far as its aisle allows.
 */
export function layOutMarkers(hall: Hall, circles: CircleSummary[]): Marker[] {
  const markers = circles.flatMap(circle => {
    const table = findTable(hall, circle);
    return table ? [createMarker(circle, table, hall.tableSize)] : [];
  });
  const obstacles = new RectIndex(4 * hall.tableSize);
  hall.tableRows.forEach(row => obstacles.addRect(row));
  markers.forEach(marker => obstacles.addRect(marker.cut));

  const aisles = groupBy(markers, marker => getAisleKey(marker, hall));
  for (const aisleMarkers of aisles.values()) {
    aisleMarkers.sort((a, b) => getPosition(a) - getPosition(b));
    enlargeCuts(aisleMarkers, CUT_SCALES, { hall, obstacles });
  }
  return markers;
}

function createMarker(
  circle: CircleSummary,
  table: Table,
  tableSize: number,
): Marker {
  const space = getSideRect(table, circle.side);
  const anchor = getAislePoint(space, table.layout);
  const size = getCutSize(MIN_CUT_WIDTH * tableSize);
  const center = moveIntoAisle({ table, anchor }, tableSize / 4);
  return { circle, table, space, anchor, cut: createRectAround(center, size) };
}

function getCutSize(width: number): Size {
  return { width, height: width * MARKER_HEIGHT_RATIO };
}

/** Returns the position of the marker's space along its aisle. */
function getPosition({ table, anchor }: Marker): number {
  return anchor[getAisleAxis(table)];
}

function moveIntoAisle(
  { table, anchor }: Pick<Marker, 'table' | 'anchor'>,
  distance: number,
): Point {
  const direction = AISLE_DIRECTIONS[table.layout];
  return {
    x: anchor.x + direction.x * distance,
    y: anchor.y + direction.y * distance,
  };
}

/** Names the center line of the marker's aisle, which the facing tables share. */
function getAisleKey(marker: Marker, hall: Hall): string {
  const { x, y } = moveIntoAisle(marker, hall.aisleWidth / 2);
  return getAisleAxis(marker.table) === 'x' ? `y=${y}` : `x=${x}`;
}

/** Gives each cluster of `markers`, which are sorted along one aisle, the first of `scales` that fits. */
function enlargeCuts(
  markers: Marker[],
  [scale, ...smallerScales]: number[],
  context: LayoutContext,
): void {
  const [first] = markers;
  if (scale === undefined || !first) {
    return;
  }
  const { tableSize, aisleWidth } = context.hall;
  const fullWidth = Math.min(
    MAX_CUT_WIDTH * tableSize,
    aisleWidth - 2 * TABLE_GAP * tableSize,
  );
  const size = getCutSize(fullWidth * scale);
  const axis = getAisleAxis(first.table);
  const [length, depth] =
    axis === 'x' ? [size.width, size.height] : [size.height, size.width];
  const pitch = length + CUT_GAP * tableSize;
  const distance = Math.max(aisleWidth / 2, depth / 2 + TABLE_GAP * tableSize);

  for (const cluster of createClusters(markers, pitch)) {
    const isPlaced = CLUSTER_SHIFTS.some(shift => {
      const start = cluster.start + shift * tableSize;
      const isNear = cluster.markers.every(
        (marker, index) =>
          Math.abs(start + index * pitch - getPosition(marker)) <=
          MAX_DISPLACEMENT * tableSize,
      );
      const createMove = (marker: Marker, index: number) => {
        const center = moveIntoAisle(marker, distance);
        center[axis] = start + index * pitch;
        return { marker, cut: createRectAround(center, size) };
      };
      return isNear && tryMovingCuts(cluster.markers.map(createMove), context);
    });
    if (!isPlaced) {
      enlargeCuts(cluster.markers, smallerScales, context);
    }
  }
}

/**
 * Spreads cuts `pitch` apart with the least squared displacement (pool adjacent violators).
 * Cuts keep the order of their spaces, so no two connectors cross.
 */
function createClusters(markers: Marker[], pitch: number): Cluster[] {
  const clusters: Cluster[] = [];
  for (const marker of markers) {
    let cluster = { markers: [marker], start: getPosition(marker) };
    let previous = clusters.at(-1);
    while (previous && getEnd(previous, pitch) > cluster.start) {
      cluster = joinClusters(previous, cluster, pitch);
      clusters.pop();
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** Returns the first position after `cluster` that another cut's center can take. */
function getEnd({ markers, start }: Cluster, pitch: number): number {
  return start + markers.length * pitch;
}

function joinClusters(first: Cluster, second: Cluster, pitch: number): Cluster {
  const markers = first.markers.concat(second.markers);
  const overlap = getEnd(first, pitch) - second.start;
  const shift = (overlap * second.markers.length) / markers.length;
  return { markers, start: first.start - shift };
}

/** Applies every move, or none when any new cut would cover an obstacle. */
function tryMovingCuts(
  moves: { marker: Marker; cut: Rect }[],
  { obstacles }: LayoutContext,
): boolean {
  moves.forEach(({ marker }) => obstacles.removeRect(marker.cut));
  const isClear = moves.every(({ cut }) => !obstacles.intersectsRect(cut));
  for (const { marker, cut } of moves) {
    if (isClear) {
      marker.cut = cut;
    }
    obstacles.addRect(marker.cut);
  }
  return isClear;
}
