import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { doRectsIntersect } from '@/domain/map/geometry';
import type { Marker } from '@/domain/map/markers';
import {
  CUT_FADE_TABLE_DP,
  type RenderWindow,
  type ViewportBounds,
} from '@/domain/map/viewport';
import { ColorMark, getMarkScale } from './ColorMark';
import { CutMarker } from './CutMarker';
import { useRenderWindow } from './useRenderWindow';
import type { AnimatedViewport } from './useViewport';

interface Props {
  markers: Marker[];
  viewport: AnimatedViewport;
  bounds: ViewportBounds;
  initialWindow: RenderWindow;
}

/** The cuts near the viewport, which fade into color marks as the map zooms out. */
export const MarkerLayers = memo(function MarkerLayers({
  markers,
  viewport,
  bounds,
  initialWindow,
}: Props) {
  const { scale } = viewport;
  const { tableSize } = bounds;
  const { hasMarks, cutRegion, resolution } = useRenderWindow(
    viewport,
    bounds,
    initialWindow,
  );
  const cutOpacity = useDerivedValue(() =>
    interpolate(
      scale.get() * tableSize,
      [CUT_FADE_TABLE_DP.start, CUT_FADE_TABLE_DP.end],
      [0, 1],
      'clamp',
    ),
  );
  const markScale = useDerivedValue(() => getMarkScale(scale.get(), tableSize));
  const cutsStyle = useAnimatedStyle(() => ({ opacity: cutOpacity.get() }));
  const marksStyle = useAnimatedStyle(() => ({
    opacity: 1 - cutOpacity.get(),
  }));
  const markStyle = useAnimatedStyle(() => ({
    transform: [{ scale: markScale.get() }],
  }));

  const nearbyMarkers = markers.filter(
    ({ cut, space }) =>
      cutRegion &&
      (doRectsIntersect(cut, cutRegion) || doRectsIntersect(space, cutRegion)),
  );
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, cutsStyle]}>
        {nearbyMarkers.map(marker => (
          <CutMarker
            key={marker.circle.id}
            marker={marker}
            resolution={resolution}
          />
        ))}
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, marksStyle]}>
        {hasMarks &&
          markers.map(marker => (
            <ColorMark
              key={marker.circle.id}
              marker={marker}
              style={markStyle}
            />
          ))}
      </Animated.View>
    </>
  );
});
