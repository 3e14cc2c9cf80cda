import { memo } from 'react';
import { Line, Rect } from 'react-native-svg';
import { SPACE_FILL_OPACITY } from '@/components/SpaceHighlight';
import {
  expandRect,
  getBoundingRect,
  getClosestPoint,
} from '@/domain/map/geometry';
import type { Marker } from '@/domain/map/markers';
import { checklistColors } from '@/theme/checklistColors';
import { opacities } from '@/theme/tokens';
import { RegionSvg } from '@/ui/RegionSvg';
import { CutDrawing } from './CutDrawing';
import { useMarkerState } from './useMarkerState';

/** As a fraction of the cut's width. */
const CONNECTOR_WIDTH = 0.065;

interface Props {
  marker: Marker;
  resolution: number;
}

/** A checklisted circle: its half of the table, a connector, and its cut above every connector. */
export const CutMarker = memo(function CutMarker({
  marker,
  resolution,
}: Props) {
  const { circle, space, anchor, cut } = marker;
  const { colorIndex, isVisited } = useMarkerState(circle.id);
  if (colorIndex === null) {
    return null;
  }
  const { fill } = checklistColors[colorIndex];
  const strokeWidth = CONNECTOR_WIDTH * cut.width;
  const end = getClosestPoint(expandRect(cut, -strokeWidth), anchor);
  const region = getBoundingRect([space, { ...end, width: 0, height: 0 }]);
  return (
    <>
      <RegionSvg
        region={expandRect(region, strokeWidth)}
        resolution={resolution}
      >
        <Rect
          testID={`map-space-${circle.id}`}
          {...space}
          fill={fill}
          fillOpacity={isVisited ? opacities.visited : SPACE_FILL_OPACITY}
        />
        <Line
          x1={anchor.x}
          y1={anchor.y}
          x2={end.x}
          y2={end.y}
          stroke={fill}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      </RegionSvg>
      <CutDrawing
        circle={circle}
        rect={cut}
        colorIndex={colorIndex}
        isVisited={isVisited}
        resolution={resolution}
      />
    </>
  );
});
