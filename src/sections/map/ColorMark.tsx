import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { ColorDot } from '@/components/ColorDot';
import { createRectAround, getCenter } from '@/domain/map/geometry';
import type { Marker } from '@/domain/map/markers';
import { CUT_FADE_TABLE_DP } from '@/domain/map/viewport';
import { createThemedStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { createRectStyle } from '@/ui/rectStyle';
import { useMarkerState } from './useMarkerState';

const LAYOUT_SIZE = 32;
const BORDER_WIDTH = 2;
const MIN_MARK_DP = 6;
/** The dp that a mark grows by for each dp of a table. */
const MARK_GROWTH = 0.7;
/** Marks resize in steps of this factor, so that a pinch updates them a few times and not on every frame. */
const SCALE_STEP = 1.1;

/** Returns the scale that keeps a mark visible at the map's `scale`: it shrinks more slowly than the tables. */
export function getMarkScale(scale: number, tableSize: number): number {
  'worklet';
  const tableDp = Math.min(scale * tableSize, CUT_FADE_TABLE_DP.end);
  const markDp = MIN_MARK_DP + MARK_GROWTH * tableDp;
  const markScale = (markDp * tableSize) / (tableDp * LAYOUT_SIZE);
  return SCALE_STEP ** Math.round(Math.log(markScale) / Math.log(SCALE_STEP));
}

interface Props {
  marker: Marker;
  style: AnimatedStyle<ViewStyle>;
}

/** A circle on the zoomed-out map: its color while it is left to visit, and then a small gray tick. */
export const ColorMark = memo(function ColorMark({ marker, style }: Props) {
  const styles = useStyles();
  const { colorIndex, isVisited } = useMarkerState(marker.circle.id);
  const rect = createRectAround(getCenter(marker.space), {
    width: LAYOUT_SIZE,
    height: LAYOUT_SIZE,
  });
  return (
    colorIndex && (
      <Animated.View
        testID={`map-mark-${marker.circle.id}`}
        style={[
          createRectStyle(rect),
          styles.mark,
          !isVisited && styles.unvisited,
          style,
        ]}
      >
        {isVisited ? (
          <View testID="visited-mark" style={styles.tick}>
            <Icon name="check-bold" size={16} color="background" />
          </View>
        ) : (
          <ColorDot
            colorIndex={colorIndex}
            size={LAYOUT_SIZE - 2 * BORDER_WIDTH}
          />
        )}
      </Animated.View>
    )
  );
});

const useStyles = createThemedStyles(colors => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  // The outline keeps yellow visible on the light floor, and blue on the dark one.
  unvisited: { zIndex: 1, backgroundColor: colors.text },
  tick: {
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
}));
