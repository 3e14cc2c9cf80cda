import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '@/theme/tokens';
import type { PageStep } from './types';

const ACTIVATION_DISTANCE = 12;
/** The fraction of the width that a swipe must reach, including its momentum. */
const SWIPE_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.15;
const OVERSCROLL_RATIO = 0.25;
const SNAP_ANIMATION = {
  duration: durations.long,
  easing: Easing.out(Easing.cubic),
};

interface Props<Page> {
  pages: Page[];
  index: number;
  renderPage: (page: Page) => ReactNode;
  /** Also called for a swipe past the first or last page, which snaps back. */
  onSwipe: (origin: Page, step: PageStep) => void;
}

/** A horizontal pager that follows the finger, and mounts only the current page and its neighbors. */
export function Pager<Page>({
  pages,
  index,
  renderPage,
  onSwipe,
}: Props<Page>) {
  const { width } = useWindowDimensions();
  const lastIndex = pages.length - 1;
  // In pages. `targetIndex` changes on the UI thread, before `index` does.
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);

  useLayoutEffect(() => {
    const distance = Math.abs(index - targetIndex.get());
    if (distance > 0) {
      targetIndex.set(index);
      position.set(distance === 1 ? withTiming(index, SNAP_ANIMATION) : index);
    }
  }, [index, position, targetIndex]);

  function reportSwipe(originIndex: number, step: PageStep) {
    const origin = pages[originIndex];
    if (origin !== undefined) {
      onSwipe(origin, step);
    }
  }

  const pan = usePanGesture({
    testID: 'pager-pan',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      cancelAnimation(position);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      const isOverscrolled = position.get() < 0 || position.get() > lastIndex;
      const ratio = isOverscrolled ? OVERSCROLL_RATIO : 1;
      position.set(position.get() - (changeX * ratio) / width);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * MOMENTUM_SECONDS;
      // A fling against the drag cancels the swipe.
      const isSwipe =
        distance * Math.sign(translationX) > width * SWIPE_THRESHOLD;
      if (isSwipe && !canceled) {
        const originIndex = targetIndex.get();
        const step = translationX < 0 ? 1 : -1;
        targetIndex.set(clamp(originIndex + step, 0, lastIndex));
        scheduleOnRN(reportSwipe, originIndex, step);
      }
      position.set(withTiming(targetIndex.get(), SNAP_ANIMATION));
    },
  });

  const firstMountedIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View testID="pager" style={styles.pager}>
        {pages.slice(firstMountedIndex, index + 2).map((page, offset) => {
          const pageIndex = firstMountedIndex + offset;
          return (
            <PageFrame
              key={pageIndex}
              pageIndex={pageIndex}
              position={position}
              isCurrent={pageIndex === index}
            >
              {renderPage(page)}
            </PageFrame>
          );
        })}
      </View>
    </GestureDetector>
  );
}

interface FrameProps {
  pageIndex: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function PageFrame({ pageIndex, position, isCurrent, children }: FrameProps) {
  const { width } = useWindowDimensions();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
      {/* A collapsable view would reparent the page's list when aria-hidden changes. */}
      <View collapsable={false} aria-hidden={!isCurrent} style={styles.page}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
