import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/domain/map/geometry';
import {
  getDoubleTapScale,
  panViewport,
  zoomViewport,
  type ViewportBounds,
} from '@/domain/map/viewport';
import type { AnimatedViewport } from './useViewport';

/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 220;
const PAN_THRESHOLD_DP = 10;
const DOUBLE_TAP_DISTANCE_DP = 40;

/** The map counts as moving for this long after a frame that moved it by more than `MIN_MOVEMENT_DP`. */
const MOVEMENT_TIMEOUT_MS = 100;
const MIN_MOVEMENT_DP = 1;

interface TapCallbacks {
  /** Receives the point as soon as the finger lifts, and null once the tap is decided. */
  onPendingTap: (screenPoint: Point | null) => void;
  onTap: (screenPoint: Point) => void;
}

/** Pan, pinch and double-tap zoom, all on the UI thread. Only a tap reaches JavaScript. */
export function useMapGestures(
  viewport: AnimatedViewport,
  bounds: ViewportBounds,
  { onPendingTap, onTap }: TapCallbacks,
) {
  const { x, y, getViewport, setViewport, animateViewport } = viewport;
  const { startMomentum, stopAnimations } = viewport;
  const lastMovementTime = useSharedValue(0);
  // Both describe the current touch, from its first finger down.
  const hasStoppedMovement = useSharedValue(false);
  const isMultiTouch = useSharedValue(false);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get() }),
    (current, previous) => {
      const distance = previous
        ? Math.hypot(current.x - previous.x, current.y - previous.y)
        : 0;
      if (distance > MIN_MOVEMENT_DP) {
        lastMovementTime.set(Date.now());
      }
    },
  );

  const pan = usePanGesture({
    testID: 'map-pan',
    minDistance: PAN_THRESHOLD_DP,
    averageTouches: true,
    onBegin: () => {
      const idleTime = Date.now() - lastMovementTime.get();
      hasStoppedMovement.set(idleTime < MOVEMENT_TIMEOUT_MS);
      isMultiTouch.set(false);
      stopAnimations();
    },
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) {
        isMultiTouch.set(true);
      }
    },
    onUpdate: ({ changeX, changeY }) => {
      setViewport(
        panViewport(getViewport(), { x: changeX, y: changeY }, bounds),
      );
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      // The fingers of a pinch lift one after the other, which would read as a fling.
      if (!canceled && !isMultiTouch.get()) {
        startMomentum({ x: velocityX, y: velocityY }, bounds);
      }
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      const current = getViewport();
      const scale = current.scale * scaleChange;
      setViewport(
        zoomViewport(current, { x: focalX, y: focalY }, scale, bounds),
      );
    },
  });

  function isPlainTouch(): boolean {
    'worklet';
    return !hasStoppedMovement.get() && !isMultiTouch.get();
  }

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: DOUBLE_TAP_DISTANCE_DP,
    onTouchesUp: ({ changedTouches: [touch] }) => {
      if (touch && isPlainTouch()) {
        scheduleOnRN(onPendingTap, { x: touch.x, y: touch.y });
      }
    },
    onActivate: event => {
      const current = getViewport();
      const scale = getDoubleTapScale(current.scale, bounds);
      animateViewport(zoomViewport(current, event, scale, bounds));
    },
    onFinalize: () => {
      scheduleOnRN(onPendingTap, null);
    },
  });

  const tap = useTapGesture({
    testID: 'map-tap',
    maxDistance: PAN_THRESHOLD_DP,
    onActivate: event => {
      if (isPlainTouch()) {
        scheduleOnRN(onTap, { x: event.x, y: event.y });
      }
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, tap),
  );
}
