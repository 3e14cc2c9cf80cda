import { Circle, Rect } from 'react-native-svg';
import type { Side, TableGeometry } from '@/domain/catalog';
import { createRectAround, getCenter } from '@/domain/map/geometry';
import { getSideRect } from '@/domain/map/tables';
import { useTheme } from '@/theme/theme';
import { RegionSvg } from '@/ui/RegionSvg';

/** Low enough for the table's number to show through. */
export const SPACE_FILL_OPACITY = 0.75;

// In table sizes.
const RING_RADIUS = 0.64;
const RING_WIDTH = 0.065;

interface Props {
  table: TableGeometry;
  side: Side;
  /** Fills the circle's half of the table. */
  fill?: string;
  resolution?: number;
}

/** A ring around one circle's half of a table, in the coordinates of the hall image. */
export function SpaceHighlight({ table, side, fill, resolution }: Props) {
  const { colors } = useTheme();
  const space = getSideRect(table, side);
  const center = getCenter(space);
  const size = 2 * (RING_RADIUS + RING_WIDTH) * table.mapW;
  return (
    <RegionSvg
      testID="space-highlight"
      region={createRectAround(center, { width: size, height: size })}
      resolution={resolution}
    >
      <Circle
        cx={center.x}
        cy={center.y}
        r={RING_RADIUS * table.mapW}
        fill={colors.accent}
        fillOpacity={0.1}
        stroke={colors.accent}
        strokeWidth={RING_WIDTH * table.mapW}
      />
      {fill !== undefined && (
        <Rect
          testID="space-highlight-fill"
          {...space}
          fill={fill}
          fillOpacity={SPACE_FILL_OPACITY}
        />
      )}
    </RegionSvg>
  );
}
