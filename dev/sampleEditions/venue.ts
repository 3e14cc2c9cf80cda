import { planHalls, type HallPlan } from './hallPlans';
import type {
  Point,
  SampleBlock,
  SampleEntrance,
  SampleHall,
  SampleTable,
  TableLayout,
} from './types';

export const TABLE_SIZE = 40;
/** Distance from the image's edge to the inner face of the outer wall. */
export const WALL_INSET = 20;

const STRIP_TABLE_COUNT = 4;
const STRIP_LENGTH = STRIP_TABLE_COUNT * TABLE_SIZE;
const MAX_STRIP_COUNT = 22;
/** The length of wall that each strip has to itself, at least. */
const STRIP_PITCH = 380;
const ENTRANCE_PITCH = 1400;

type BlockShape = Pick<SampleBlock, 'tables' | 'labelCenters'>;

/** Pixel measurements that follow from a plan. */
interface HallFrame {
  width: number;
  height: number;
  islandsLeft: number;
  islandsTop: number;
  crossAisleY: number;
  rowCountAboveCrossAisle: number;
}

interface Strip {
  center: Point;
  layout: TableLayout;
}

/** Per layout, the unit vector from a table to its aisle. */
const AISLE_DIRECTIONS: Record<TableLayout, Point> = {
  1: { x: 0, y: 1 },
  2: { x: 1, y: 0 },
  3: { x: 0, y: -1 },
  4: { x: -1, y: 0 },
};

/** Lays out a venue of about `tableCount` tables, in venue order. */
export function createHalls(tableCount: number): SampleHall[] {
  let firstBlockId = 1;
  return planHalls(tableCount).map((plan, index) => {
    const hall = createHall(plan, index + 1, firstBlockId);
    firstBlockId += hall.blocks.length;
    return hall;
  });
}

function createHall(
  plan: HallPlan,
  id: number,
  firstBlockId: number,
): SampleHall {
  const frame = measureHall(plan);
  const entrances = createEntrances(frame);
  const blocks = plan.blockCodes.map((code, index) => ({
    id: firstBlockId + index,
    code,
    ...(index < plan.blockCodes.length - 1
      ? createIsland(plan, frame, index)
      : createWallBlock(frame, entrances)),
  }));
  return {
    id,
    district: plan.district,
    hallNumbers: plan.hallNumbers,
    width: frame.width,
    height: frame.height,
    blocks,
    entrances,
  };
}

function measureHall({
  blockCodes,
  rowCount,
  aisleWidth,
}: HallPlan): HallFrame {
  const islandCount = blockCodes.length - 1;
  const islandsTop = WALL_INSET + TABLE_SIZE + aisleWidth + 20;
  const islandsLeft = islandsTop + 20;
  const islandsWidth = islandCount * (2 * TABLE_SIZE + aisleWidth) - aisleWidth;
  const rowCountAboveCrossAisle = Math.round(rowCount * 0.45);
  return {
    width: 2 * islandsLeft + islandsWidth,
    height: 2 * islandsTop + rowCount * TABLE_SIZE + aisleWidth,
    islandsLeft,
    islandsTop,
    crossAisleY:
      islandsTop + rowCountAboveCrossAisle * TABLE_SIZE + aisleWidth / 2,
    rowCountAboveCrossAisle,
  };
}

/** Numbers run up the right column, then down the left. */
function createIsland(
  { rowCount, aisleWidth }: HallPlan,
  frame: HallFrame,
  islandIndex: number,
): BlockShape {
  const left = frame.islandsLeft + islandIndex * (2 * TABLE_SIZE + aisleWidth);
  const tables = Array.from({ length: 2 * rowCount }, (_, index) => {
    const isRightColumn = index < rowCount;
    const row = isRightColumn ? rowCount - 1 - index : index - rowCount;
    const crossAisleOffset =
      row < frame.rowCountAboveCrossAisle ? 0 : aisleWidth;
    return {
      spaceNo: index + 1,
      x: isRightColumn ? left + TABLE_SIZE : left,
      y: frame.islandsTop + row * TABLE_SIZE + crossAisleOffset,
      layout: isRightColumn ? 2 : 4,
    } satisfies SampleTable;
  });
  return {
    tables,
    labelCenters: [{ x: left + TABLE_SIZE, y: frame.crossAisleY }],
  };
}

function createEntrances(frame: HallFrame): SampleEntrance[] {
  const bottomCount = Math.max(1, Math.floor(frame.width / ENTRANCE_PITCH));
  return [
    { wall: 'left', x: WALL_INSET, y: frame.crossAisleY },
    { wall: 'right', x: frame.width - WALL_INSET, y: frame.crossAisleY },
    ...divideEvenly(0, frame.width, bottomCount).map((x): SampleEntrance => ({
      wall: 'bottom',
      x,
      y: frame.height - WALL_INSET,
    })),
  ];
}

/** Short strips of tables, numbered clockwise from the bottom of the left wall. */
function createWallBlock(
  frame: HallFrame,
  entrances: SampleEntrance[],
): BlockShape {
  const strips = createStrips(frame)
    .filter(({ center }) =>
      entrances.every(
        ({ x, y }) => Math.hypot(x - center.x, y - center.y) > STRIP_LENGTH,
      ),
    )
    .slice(0, MAX_STRIP_COUNT);
  const tables = strips.flatMap((strip, stripIndex) =>
    Array.from({ length: STRIP_TABLE_COUNT }, (_, index) => {
      const center = getPointAlongStrip(strip, index);
      return {
        spaceNo: stripIndex * STRIP_TABLE_COUNT + index + 1,
        x: center.x - TABLE_SIZE / 2,
        y: center.y - TABLE_SIZE / 2,
        layout: strip.layout,
      };
    }),
  );
  return {
    tables,
    labelCenters: strips.map(strip => getPointAlongStrip(strip, -1)),
  };
}

function createStrips({ width, height, ...frame }: HallFrame): Strip[] {
  const offset = WALL_INSET + TABLE_SIZE / 2;
  const spreadStrips = (start: number, end: number) =>
    divideEvenly(start, end, Math.floor((end - start) / STRIP_PITCH));
  const cornerSize = WALL_INSET + TABLE_SIZE;
  const columns = spreadStrips(cornerSize, width - cornerSize);
  const rows = [
    ...spreadStrips(0, frame.crossAisleY),
    ...spreadStrips(frame.crossAisleY, height),
  ];
  const toStrip = (x: number, y: number, layout: TableLayout) => ({
    center: { x, y },
    layout,
  });
  return [
    ...rows.map(y => toStrip(offset, y, 2)).reverse(),
    ...columns.map(x => toStrip(x, offset, 1)),
    ...rows.map(y => toStrip(width - offset, y, 4)),
    ...columns.map(x => toStrip(x, height - offset, 3)).reverse(),
  ];
}

/** Returns the center of table `index`. A visitor facing the strip counts from the left. */
function getPointAlongStrip({ center, layout }: Strip, index: number): Point {
  const aisleDirection = AISLE_DIRECTIONS[layout];
  const distance = (index - (STRIP_TABLE_COUNT - 1) / 2) * TABLE_SIZE;
  return {
    x: center.x + aisleDirection.y * distance,
    y: center.y - aisleDirection.x * distance,
  };
}

/** Returns the centers of `count` equal parts of the range. */
function divideEvenly(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    Math.round(start + ((index + 0.5) * (end - start)) / count),
  );
}
