import { useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { HallImage } from '@/components/HallImage';
import { SpaceHighlight } from '@/components/SpaceHighlight';
import type { CircleSummary, Side } from '@/domain/catalog';
import { createReference } from '@/domain/checklist';
import type { Point, Rect } from '@/domain/map/geometry';
import { findTable, type Hall } from '@/domain/map/hall';
import { findTarget } from '@/domain/map/hitTest';
import type { Table } from '@/domain/map/tables';
import {
  fitViewport,
  getMaxScale,
  getZoomedInScale,
  toHallPoint,
  zoomViewport,
  type MapLayout,
} from '@/domain/map/viewport';
import { useCircleActions } from '@/hooks/useCircleActions';
import { formatArea, formatDay } from '@/i18n/catalogText';
import { useTheme } from '@/theme/theme';
import { MarkerLayers } from './MarkerLayers';
import { PressedTarget } from './PressedTarget';
import { useHallViewport } from './useHallViewport';
import { useMapGestures } from './useMapGestures';
import type { MapSelection } from './useMapSelection';
import { useMarkers } from './useMarkers';
import { useMarkerState } from './useMarkerState';

export interface HallCanvasHandle {
  fitHall: () => void;
}

interface Props {
  ref: Ref<HallCanvasHandle>;
  hall: Hall;
  layout: MapLayout;
  selection: MapSelection;
  /** The circle that the card shows. */
  highlightedCircle: CircleSummary | undefined;
  onSpacePress: (table: Table, side: Side) => void;
}

/** The zoomable map of one hall. Mount it again for another hall. */
export function HallCanvas({
  ref,
  hall,
  layout,
  selection,
  highlightedCircle,
  onSpacePress,
}: Props) {
  const { t } = useTranslation();
  const { toggleVisited } = useCircleActions();
  const { area } = hall;
  const markers = useMarkers(hall);
  const { viewport, bounds, initialWindow } = useHallViewport(
    hall,
    layout,
    selection,
  );
  const { x, y, scale, getViewport, animateViewport } = viewport;
  const pressedRect = useSharedValue<Rect | null>(null);

  useImperativeHandle(ref, () => ({
    fitHall: () => animateViewport(fitViewport(bounds)),
  }));

  function findTargetAt(screenPoint: Point) {
    const current = getViewport();
    const hallPoint = toHallPoint(current, screenPoint);
    return findTarget(hall, markers, hallPoint, current.scale);
  }

  function showPendingTap(screenPoint: Point | null) {
    const target = screenPoint && findTargetAt(screenPoint);
    pressedRect.set(target && 'rect' in target ? target.rect : null);
  }

  function handleTap(screenPoint: Point) {
    const target = findTargetAt(screenPoint);
    if (target.kind === 'cut') {
      toggleVisited(createReference(target.marker.circle));
    } else if (target.kind === 'space') {
      onSpacePress(target.table, target.side);
    } else if (target.kind === 'zoom') {
      const current = getViewport();
      const nextScale = getZoomedInScale(current.scale, bounds);
      animateViewport(zoomViewport(current, screenPoint, nextScale, bounds));
    }
  }

  const gesture = useMapGestures(viewport, bounds, {
    onPendingTap: showPendingTap,
    onTap: handleTap,
  });

  const { hallSize } = bounds;
  // A view scales about its center, and the viewport about the image's top-left corner.
  const hallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() + ((scale.get() - 1) * hallSize.width) / 2 },
      { translateY: y.get() + ((scale.get() - 1) * hallSize.height) / 2 },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('map.hallMap', {
          area: formatArea(t, area),
          day: formatDay(t, area.day),
        })}
        style={styles.view}
      >
        <Animated.View testID="hall" style={[styles.hall, hallSize, hallStyle]}>
          <HallImage area={area} tableRows={hall.tableRows} />
          {highlightedCircle && (
            <CircleHighlight
              hall={hall}
              circle={highlightedCircle}
              resolution={getMaxScale(bounds)}
            />
          )}
          <MarkerLayers
            markers={markers}
            viewport={viewport}
            bounds={bounds}
            initialWindow={initialWindow}
          />
          <PressedTarget rect={pressedRect} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface CircleHighlightProps {
  hall: Hall;
  circle: CircleSummary;
  resolution: number;
}

/** Rings a circle's space, and fills it unless a marker does. */
function CircleHighlight({ hall, circle, resolution }: CircleHighlightProps) {
  const { colors } = useTheme();
  const { colorIndex } = useMarkerState(circle.id);
  const table = findTable(hall, circle);
  return (
    table && (
      <SpaceHighlight
        table={table}
        side={circle.side}
        fill={colorIndex === null ? colors.outline : undefined}
        resolution={resolution}
      />
    )
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  hall: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
