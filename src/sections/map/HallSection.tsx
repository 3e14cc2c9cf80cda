import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { LoadError } from '@/components/LoadError';
import { ToastHost } from '@/components/ToastHost';
import type { CircleSummary } from '@/domain/catalog';
import type { Size } from '@/domain/map/geometry';
import { findCurrentCircle, listUnvisitedCircles } from '@/domain/map/route';
import type { MapLayout } from '@/domain/map/viewport';
import { useAppStore } from '@/hooks/appContext';
import { useHall } from '@/hooks/useHall';
import { spacing } from '@/theme/tokens';
import { HallCanvas, type HallCanvasHandle } from './HallCanvas';
import { CARD_HEIGHT } from './MapCard';
import { CONTROLS_HEIGHT, MapControls } from './MapControls';
import { MapSkeleton } from './MapSkeleton';
import { RouteCard } from './RouteCard';
import { SpaceSheet } from './SpaceSheet';
import { StatusCard } from './StatusCard';
import type { MapSelection } from './useMapSelection';
import { useSpaceChoice } from './useSpaceChoice';

interface Props {
  selection: MapSelection;
  onSelectArea: (areaId: number) => void;
  onSelectCircle: (circle: CircleSummary) => void;
}

/** The selected hall, beneath its floating selectors and card. */
export function HallSection({
  selection,
  onSelectArea,
  onSelectCircle,
}: Props) {
  const { areaId } = selection;
  const hall = useHall(areaId);
  const canvasRef = useRef<HallCanvasHandle>(null);
  const { layout, handleLayout } = useMapLayout();
  const spaceChoice = useSpaceChoice();
  const unvisitedCircles = useAppStore(
    'checklist',
    useShallow(state => listUnvisitedCircles(state.entries)),
  );
  const hallCircles = unvisitedCircles.filter(
    circle => circle.areaId === areaId,
  );
  const currentCircle =
    selection.isRequested && selection.circle
      ? selection.circle
      : findCurrentCircle(hallCircles, selection.circle);

  return (
    <View testID="map-view" style={styles.section} onLayout={handleLayout}>
      {hall.status === 'failed' ? (
        <LoadError onRetry={hall.retryQuery} />
      ) : hall.data && layout ? (
        <HallCanvas
          key={areaId}
          ref={canvasRef}
          hall={hall.data}
          layout={layout}
          selection={selection}
          highlightedCircle={currentCircle}
          onSpacePress={spaceChoice.openSpace}
        />
      ) : (
        <MapSkeleton />
      )}
      <View style={styles.overlay}>
        <MapControls
          areaId={areaId}
          unvisitedCircles={unvisitedCircles}
          onSelectArea={onSelectArea}
          onFit={() => canvasRef.current?.fitHall()}
        />
        <View style={styles.toastArea}>
          <ToastHost />
        </View>
        {currentCircle ? (
          <RouteCard
            circle={currentCircle}
            centeredCircle={selection.circle}
            unvisitedCircles={hallCircles}
            onSelectCircle={onSelectCircle}
          />
        ) : (
          hall.status !== 'failed' && (
            <StatusCard
              areaId={areaId}
              unvisitedCircles={unvisitedCircles}
              onSelectArea={onSelectArea}
            />
          )
        )}
      </View>
      <SpaceSheet
        choice={spaceChoice.choice}
        onClose={spaceChoice.closeChoice}
      />
    </View>
  );
}

function useMapLayout() {
  const insets = useSafeAreaInsets();
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const layout = useMemo((): MapLayout | null => {
    if (!viewSize) {
      return null;
    }
    const top = insets.top + CONTROLS_HEIGHT;
    const height = viewSize.height - top - CARD_HEIGHT - spacing.md;
    return { viewSize, frame: { x: 0, y: top, width: viewSize.width, height } };
  }, [insets.top, viewSize]);

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    const hasChanged = width !== viewSize?.width || height !== viewSize.height;
    // A screen that is hidden behind another can measure 0 x 0.
    if (height > 0 && hasChanged) {
      setViewSize({ width, height });
    }
  }

  return { layout, handleLayout };
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  toastArea: { flex: 1, pointerEvents: 'box-none' },
});
