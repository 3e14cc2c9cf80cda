import type { BlockLocation, VenueBlock } from '@/domain/venue';

export interface BlockSelectionProps {
  /** Every block of the edition, in venue order. */
  blocks: VenueBlock[];
  /** The selected element of `blocks`. */
  block: VenueBlock;
  onSelect: (location: BlockLocation) => void;
}

/** -1 for the previous block, 1 for the next. */
export type PageStep = -1 | 1;
