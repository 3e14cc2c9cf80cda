import { useWindowDimensions } from 'react-native';
import { spacing } from '@/theme/tokens';

export const CUT_GAP = 6;
/** With half a gap around each cut, the outer cuts align with the screen margin. */
export const GRID_PADDING = spacing.lg - CUT_GAP / 2;

const MIN_COLUMN_COUNT = 4;
const MIN_TABLE_WIDTH = 190;

/** The column count is even, so that the two sides of a table usually share a row. */
export function useGridLayout(): { columnCount: number; cutWidth: number } {
  const gridWidth = useWindowDimensions().width - 2 * GRID_PADDING;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    2 * Math.floor(gridWidth / MIN_TABLE_WIDTH),
  );
  return { columnCount, cutWidth: gridWidth / columnCount - CUT_GAP };
}
