import { useEffect, useMemo, useRef, useState } from 'react';
import { getCenter } from '@/domain/map/geometry';
import { getFocusPoint, type Hall } from '@/domain/map/hall';
import {
  centerViewport,
  getDefaultScale,
  getRenderWindow,
  toHallPoint,
  type MapLayout,
  type ViewportBounds,
} from '@/domain/map/viewport';
import type { MapSelection } from './useMapSelection';
import { useViewport } from './useViewport';

/** Opens on `selection`, centers each new one, and keeps its center when the layout changes. */
export function useHallViewport(
  hall: Hall,
  layout: MapLayout,
  selection: MapSelection,
) {
  const bounds = useMemo<ViewportBounds>(
    () => ({
      ...layout,
      hallSize: { width: hall.area.mapWidth, height: hall.area.mapHeight },
      tableSize: hall.tableSize,
    }),
    [hall, layout],
  );
  const [initial] = useState(() => {
    const point = getFocusPoint(hall, selection.circle);
    const viewport = centerViewport(point, getDefaultScale(bounds), bounds);
    return { viewport, renderWindow: getRenderWindow(viewport, bounds) };
  });
  const viewport = useViewport(initial.viewport);
  const applied = useRef({ selection, bounds });

  useEffect(() => {
    const previous = applied.current;
    applied.current = { selection, bounds };
    const current = viewport.getViewport();
    if (selection !== previous.selection) {
      const point = getFocusPoint(hall, selection.circle);
      const scale = Math.max(current.scale, getDefaultScale(bounds));
      viewport.animateViewport(centerViewport(point, scale, bounds));
    } else if (bounds !== previous.bounds) {
      const point = toHallPoint(current, getCenter(previous.bounds.frame));
      viewport.setViewport(centerViewport(point, current.scale, bounds));
    }
  }, [hall, selection, bounds, viewport]);

  return { viewport, bounds, initialWindow: initial.renderWindow };
}
