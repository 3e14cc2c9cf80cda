import type { Area, Block } from './catalog';
import { groupBy } from './collections';
import type { DetailedEntry } from './detailedEntry';

export type VenueBlock = Block & Pick<Area, 'day' | 'district' | 'hall'>;

/** Names a block without its ID, which changes between data versions. */
export interface BlockLocation {
  day: number;
  district: string;
  hall?: string;
  code?: string;
}

/** Returns every block with the names of its area, in venue order. */
export function listVenueBlocks(venue: {
  areas: Area[];
  blocks: Block[];
}): VenueBlock[] {
  const blocksByArea = groupBy(venue.blocks, block => block.areaId);
  return venue.areas.flatMap(({ id, day, district, hall }) =>
    (blocksByArea.get(id) ?? []).map(block => ({
      ...block,
      day,
      district,
      hall,
    })),
  );
}

/** Returns the block at `location`, or else the first block of its district, of its day or of the edition. */
export function findNearestBlock(
  blocks: VenueBlock[],
  location: BlockLocation | null,
): VenueBlock | undefined {
  const onDay = blocks.filter(block => block.day === location?.day);
  const inDistrict = onDay.filter(
    block => block.district === location?.district,
  );
  const withCode = inDistrict.filter(block => block.code === location?.code);
  const inHall = withCode.find(block => block.hall === location?.hall);
  return inHall ?? withCode[0] ?? inDistrict[0] ?? onDay[0] ?? blocks[0];
}

/** Returns the number of circles in the checklist by block ID. */
export function countCheckedByBlock(
  entries: Iterable<DetailedEntry>,
): Map<number, number> {
  const counts = new Map<number, number>();
  for (const { circle, colorIndex, isDelisted } of entries) {
    if (circle && colorIndex !== null && !isDelisted) {
      counts.set(circle.blockId, (counts.get(circle.blockId) ?? 0) + 1);
    }
  }
  return counts;
}
