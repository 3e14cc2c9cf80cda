import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from '@/domain/map/geometry';
import {
  getPanLimits,
  type Viewport,
  type ViewportBounds,
} from '@/domain/map/viewport';
import { durations } from '@/theme/tokens';

const TIMING = { duration: durations.long, easing: Easing.out(Easing.cubic) };

export type AnimatedViewport = ReturnType<typeof useViewport>;

/** Holds the viewport in shared values. Its functions are worklets, and its animations follow Reduce Motion. */
export function useViewport(initialViewport: Viewport) {
  const x = useSharedValue(initialViewport.x);
  const y = useSharedValue(initialViewport.y);
  const scale = useSharedValue(initialViewport.scale);

  return useMemo(
    () => ({
      x,
      y,
      scale,

      getViewport: (): Viewport => {
        'worklet';
        return { x: x.get(), y: y.get(), scale: scale.get() };
      },

      setViewport: (viewport: Viewport) => {
        'worklet';
        x.set(viewport.x);
        y.set(viewport.y);
        scale.set(viewport.scale);
      },

      animateViewport: (viewport: Viewport) => {
        'worklet';
        x.set(withTiming(viewport.x, TIMING));
        y.set(withTiming(viewport.y, TIMING));
        scale.set(withTiming(viewport.scale, TIMING));
      },

      startMomentum: (velocity: Point, bounds: ViewportBounds) => {
        'worklet';
        const limits = getPanLimits(scale.get(), bounds);
        x.set(withDecay({ velocity: velocity.x, clamp: limits.x }));
        y.set(withDecay({ velocity: velocity.y, clamp: limits.y }));
      },

      stopAnimations: () => {
        'worklet';
        cancelAnimation(x);
        cancelAnimation(y);
        cancelAnimation(scale);
      },
    }),
    [x, y, scale],
  );
}
