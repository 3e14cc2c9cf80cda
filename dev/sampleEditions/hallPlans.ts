import { TextDecoder } from 'node:util';

export interface HallPlan {
  district: string;
  hallNumbers: number[];
  /** One code per island, then the code of the wall block. */
  blockCodes: string[];
  /** Tables in each of an island's two columns. */
  rowCount: number;
  aisleWidth: number;
}

const AISLE_WIDTH = 72;
const MIN_ISLAND_COUNT = 2;
const MIN_ROW_COUNT = 4;
const MAX_ROW_COUNT = 35;

/** From this many tables a day, the venue has the real one's 115 blocks. */
const FULL_VENUE_MIN_TABLE_COUNT = 5500;
export const FULL_VENUE_TABLE_COUNT = 6250;

/** In venue order. `share` is the hall's fraction of the tables of a small venue. */
const HALLS = [
  {
    district: '東',
    hallNumbers: [7],
    codes: 'ＡＢＣＤＥＦＧＨＩＪＫＬＭＮＯＰＱＲＳＴＵＶＷ',
    share: 0.27,
    fullSize: { rowCount: 24, aisleWidth: AISLE_WIDTH },
  },
  {
    district: '東',
    hallNumbers: [1, 2, 3],
    codes:
      'アイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨ',
    share: 0.33,
    // 2,700 tables fit the real hall's 4680 x 1680 pixels only with aisles this narrow.
    fullSize: { rowCount: 35, aisleWidth: 40 },
  },
  {
    district: '西',
    hallNumbers: [1, 2],
    codes:
      'あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめ',
    share: 0.22,
    // No real hall image is wider than 4680 pixels.
    fullSize: { rowCount: 21, aisleWidth: 52 },
  },
  {
    district: '南',
    hallNumbers: [1, 2],
    codes: 'ａｂｃｄｅｆｇｈｉｊｋｌｍｎｏｐｑｒｓｔ',
    share: 0.18,
    fullSize: { rowCount: 23, aisleWidth: AISLE_WIDTH },
  },
];

/** Halls beyond the real venue, for benchmarks. Their block codes are kanji. */
const EXTRA_HALLS = [
  ...[4, 5, 6, 8, 9].map(number => ({ district: '東', number })),
  ...[3, 4, 5, 6, 7, 8, 9].map(number => ({ district: '西', number })),
  ...[3, 4, 5, 6, 7, 8, 9].map(number => ({ district: '南', number })),
];
const EXTRA_HALL_BLOCK_COUNT = 38;
const EXTRA_HALL_ROW_COUNT = 45;
const EXTRA_HALL_TABLE_COUNT =
  (EXTRA_HALL_BLOCK_COUNT - 1) * EXTRA_HALL_ROW_COUNT * 2;

const DISTRICT_ORDER = '東西南';

/** Returns the plans, in venue order, of a venue with about `tableCount` tables. */
export function planHalls(tableCount: number): HallPlan[] {
  if (tableCount < FULL_VENUE_MIN_TABLE_COUNT) {
    return HALLS.map(hall => planScaledHall(hall, tableCount * hall.share));
  }
  const fullHalls = HALLS.map(({ district, hallNumbers, codes, fullSize }) => ({
    district,
    hallNumbers,
    blockCodes: [...codes],
    ...fullSize,
  }));
  const extraHallCount = Math.ceil(
    Math.max(0, tableCount - FULL_VENUE_TABLE_COUNT) / EXTRA_HALL_TABLE_COUNT,
  );
  return [...fullHalls, ...planExtraHalls(extraHallCount)].sort(
    (first, second) =>
      DISTRICT_ORDER.indexOf(first.district) -
      DISTRICT_ORDER.indexOf(second.district),
  );
}

function planScaledHall(
  { district, hallNumbers, codes }: (typeof HALLS)[number],
  tableCount: number,
): HallPlan {
  const squareRowCount = Math.sqrt(tableCount * 1.2);
  // The wall block grows with the hall's perimeter.
  const islandTableCount = tableCount - squareRowCount * 1.5;
  const rowCount = Math.min(
    MAX_ROW_COUNT,
    Math.max(MIN_ROW_COUNT, Math.round(squareRowCount)),
  );
  const islandCount = Math.max(
    MIN_ISLAND_COUNT,
    Math.round(islandTableCount / (rowCount * 2)),
  );
  return {
    district,
    hallNumbers,
    blockCodes: [...codes].slice(0, islandCount + 1),
    rowCount,
    aisleWidth: AISLE_WIDTH,
  };
}

function planExtraHalls(hallCount: number): HallPlan[] {
  return EXTRA_HALLS.slice(0, hallCount).map((hall, hallIndex) => ({
    district: hall.district,
    hallNumbers: [hall.number],
    blockCodes: Array.from({ length: EXTRA_HALL_BLOCK_COUNT }, (_, index) =>
      getCommonKanji(hallIndex * EXTRA_HALL_BLOCK_COUNT + index),
    ),
    rowCount: EXTRA_HALL_ROW_COUNT,
    aisleWidth: AISLE_WIDTH,
  }));
}

/** Returns kanji number `index` of JIS level 1, which every Japanese font covers. */
function getCommonKanji(index: number): string {
  const rowLength = 94;
  return new TextDecoder('euc-jp').decode(
    Uint8Array.of(
      0xb0 + Math.floor(index / rowLength),
      0xa1 + (index % rowLength),
    ),
  );
}
