import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getRenderWindow,
  type RenderWindow,
  type ViewportBounds,
} from '@/domain/map/viewport';
import type { AnimatedViewport } from './useViewport';

/** Follows the viewport on the UI thread, and re-renders only when other markers need to mount. */
export function useRenderWindow(
  { x, y, scale }: AnimatedViewport,
  bounds: ViewportBounds,
  initialWindow: RenderWindow,
): RenderWindow {
  const [renderWindow, setRenderWindow] = useState(initialWindow);
  useAnimatedReaction(
    () =>
      getRenderWindow({ x: x.get(), y: y.get(), scale: scale.get() }, bounds),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) {
        scheduleOnRN(setRenderWindow, current);
      }
    },
  );
  return renderWindow;
}
