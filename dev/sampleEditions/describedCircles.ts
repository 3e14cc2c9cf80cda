import { FULL_VENUE_TABLE_COUNT } from './hallPlans';
import type {
  CircleProfile,
  PlacedCircle,
  SampleEdition,
  SampleHall,
  SampleItem,
} from './types';
import { createHalls } from './venue';

/** The fields that a test cares about. The others get defaults. */
export interface CircleDescription extends Partial<CircleProfile> {
  id: number;
  /** Defaults to 1. */
  day?: number;
  /** Selects the hall too: A-W East 7, ア-ヨ East 1-3, あ-め West, a-t South. Defaults to A. */
  block?: string;
  /** Defaults to the circle's position in the list, from 1. */
  spaceNo?: number;
  /** Defaults to a. */
  side?: 'a' | 'b';
  /** Defaults to true. */
  hasCut?: boolean;
  items?: Partial<SampleItem>[];
}

/** Returns `edition` with exactly the described circles, in a venue that has every block. */
export function replaceCircles(
  edition: SampleEdition,
  descriptions: CircleDescription[],
): SampleEdition {
  const halls = createHalls(FULL_VENUE_TABLE_COUNT);
  const circles = descriptions
    .map((description, index) => placeCircle(halls, description, index))
    .sort(compareVenueOrder);
  return { ...edition, halls, circles, unplacedCircles: [] };
}

function placeCircle(
  halls: SampleHall[],
  description: CircleDescription,
  index: number,
): PlacedCircle {
  const {
    id,
    day = 1,
    block = 'A',
    spaceNo = index + 1,
    side = 'a',
    hasCut = true,
    items = [],
    ...profile
  } = description;
  return {
    id,
    space: { day, ...findTable(halls, block, spaceNo) },
    side,
    name: `Circle ${id}`,
    nameReading: null,
    author: null,
    publication: null,
    supplement: null,
    webUrl: null,
    email: null,
    ...profile,
    cutSeed: hasCut ? id : null,
    items: items.map((item, itemIndex) => ({
      title: `Item ${itemIndex + 1}`,
      isNew: true,
      price: 500,
      format: null,
      ...item,
    })),
  };
}

function findTable(halls: SampleHall[], blockCode: string, spaceNo: number) {
  for (const hall of halls) {
    const block = hall.blocks.find(
      ({ code }) => code.normalize('NFKC') === blockCode,
    );
    const table = block?.tables.find(table => table.spaceNo === spaceNo);
    if (block && table) {
      return { hall, block, table };
    }
  }
  throw new RangeError(
    `The venue has no block=${blockCode}, spaceNo=${spaceNo}`,
  );
}

function compareVenueOrder(first: PlacedCircle, second: PlacedCircle): number {
  return (
    first.space.day - second.space.day ||
    first.space.block.id - second.space.block.id ||
    first.space.table.spaceNo - second.space.table.spaceNo ||
    first.side.localeCompare(second.side)
  );
}
