import { FEATURED_CIRCLES } from './featuredCircles';
import { Random } from './random';
import { createItems } from './text/items';
import { createProfile } from './text/profiles';
import type {
  CircleContent,
  PlacedCircle,
  SampleEdition,
  SampleHall,
  SampleSpace,
} from './types';
import { createHalls } from './venue';

/** At this size the venue has the real one's 115 blocks and 4680 x 1680 hall. */
export const REAL_CIRCLE_COUNT = 23_000;
export const MAX_CIRCLE_COUNT = 230_000;

const PRESETS = {
  101: {
    title: 'Winter Comic Fair 101',
    dates: ['2026-12-26', '2026-12-27'],
    circleCount: 3000,
    featuredCircles: FEATURED_CIRCLES,
  },
  100: {
    title: 'Summer Comic Fair 100',
    dates: ['2026-08-13', '2026-08-14', '2026-08-15', '2026-08-16'],
    circleCount: 320,
    featuredCircles: [],
  },
};

const TABLE_OCCUPANCY = 0.95;
const WHOLE_TABLE_PROBABILITY = 0.15;
const MISSING_CUT_PROBABILITY = 0.01;
const UNPLACED_CIRCLE_RATIO = 0.02;
const MAX_CUT_SEED = 2 ** 24 - 1;

export type SampleEditionNumber = keyof typeof PRESETS;

export interface SampleEditionOptions {
  /** Defaults to 101. */
  editionNumber?: SampleEditionNumber;
  /** The exact number of circles with a space. Defaults to 3,000 (E101) or 320 (E100). */
  circleCount?: number;
  seed?: number;
}

/** Invents an edition as plain data. Renders no image. */
export function createSampleEdition({
  editionNumber = 101,
  circleCount = PRESETS[editionNumber].circleCount,
  seed = 1,
}: SampleEditionOptions = {}): SampleEdition {
  if (
    !Number.isInteger(circleCount) ||
    circleCount < 1 ||
    circleCount > MAX_CIRCLE_COUNT
  ) {
    throw new RangeError(
      `circleCount is ${circleCount}, expected an integer from 1 to ${MAX_CIRCLE_COUNT}`,
    );
  }
  const { title, dates, featuredCircles } = PRESETS[editionNumber];
  const random = new Random(seed * 1000 + editionNumber);
  const spaceCount = Math.ceil(circleCount / 2);
  const halls = createVenue(spaceCount, dates.length);
  const spaces = selectSpaces(
    random,
    listSpaces(halls, dates.length),
    spaceCount,
    featuredCircles.length / 2,
  );
  const unplacedCircles = Array.from(
    { length: Math.ceil(circleCount * UNPLACED_CIRCLE_RATIO) },
    (_, index) => ({
      id: getCircleId(circleCount + index),
      ...createContent(random),
    }),
  );
  return {
    editionNumber,
    title,
    dates,
    halls,
    circles: fillSpaces(random, spaces, featuredCircles).slice(0, circleCount),
    unplacedCircles,
  };
}

/**
 * Returns the ID of the circle at `index` in venue order. IDs are unrelated to that order, and
 * every edition uses the same ones for different circles.
 */
function getCircleId(index: number): number {
  return 10_000_000 + (((index + 1) * 618_041) % 1_000_003);
}

/** Returns the smallest venue that leaves some tables vacant. */
function createVenue(spaceCount: number, dayCount: number): SampleHall[] {
  const minSpaceCount = spaceCount / TABLE_OCCUPANCY;
  for (let tableCount = spaceCount / dayCount; ; tableCount *= 1.02) {
    const halls = createHalls(tableCount);
    if (listSpaces(halls, dayCount).length >= minSpaceCount) {
      return halls;
    }
  }
}

/** Lists the tables of all days in venue order. One block is absent on the last day. */
function listSpaces(halls: SampleHall[], dayCount: number): SampleSpace[] {
  const absentBlock = halls.at(-1)?.blocks[1];
  return Array.from({ length: dayCount }, (_, index) => index + 1).flatMap(
    day =>
      halls.flatMap(hall =>
        hall.blocks
          .filter(block => day < dayCount || block !== absentBlock)
          .flatMap(block =>
            block.tables.map(table => ({ day, hall, block, table })),
          ),
      ),
  );
}

/** Keeps the first `leadingCount` spaces and a uniform sample of the rest, in order. */
function selectSpaces(
  random: Random,
  spaces: SampleSpace[],
  count: number,
  leadingCount: number,
): SampleSpace[] {
  const selectedSpaces = spaces.slice(0, Math.min(count, leadingCount));
  const candidates = spaces.slice(selectedSpaces.length);
  candidates.forEach((space, index) => {
    const missingCount = count - selectedSpaces.length;
    if (random.nextBoolean(missingCount / (candidates.length - index))) {
      selectedSpaces.push(space);
    }
  });
  return selectedSpaces;
}

function fillSpaces(
  random: Random,
  spaces: SampleSpace[],
  featuredCircles: Partial<CircleContent>[],
): PlacedCircle[] {
  const createContentAt = (index: number): CircleContent =>
    index < featuredCircles.length
      ? { ...createContent(random), cutSeed: index, ...featuredCircles[index] }
      : createContent(random);

  return spaces.flatMap((space, spaceIndex): PlacedCircle[] => {
    const index = spaceIndex * 2;
    const sideA = createContentAt(index);
    const takesWholeTable =
      index >= featuredCircles.length &&
      random.nextBoolean(WHOLE_TABLE_PROBABILITY);
    // The items are listed once, so that checking both sides does not double a total.
    const sideB = takesWholeTable
      ? { ...sideA, items: [] }
      : createContentAt(index + 1);
    return [
      { id: getCircleId(index), space, side: 'a', ...sideA },
      { id: getCircleId(index + 1), space, side: 'b', ...sideB },
    ];
  });
}

function createContent(random: Random): CircleContent {
  const profile = createProfile(random);
  return {
    ...profile,
    cutSeed: random.nextBoolean(MISSING_CUT_PROBABILITY)
      ? null
      : random.nextInteger(0, MAX_CUT_SEED),
    items: createItems(random, profile.publication),
  };
}
