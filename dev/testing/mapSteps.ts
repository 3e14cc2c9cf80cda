import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { Point } from '@/domain/map/geometry';

/** The center of the part of the map that no control covers, in the layout of `layOutMap`. */
export const FRAME_CENTER = { x: 195, y: 362 };

const FRAME_MS = 17;

/** Gives the Map screen the size that a phone would measure, and waits for its hall. */
export async function layOutMap(): Promise<void> {
  await fireEvent(await screen.findByTestId('map-view'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 760 } },
  });
  await screen.findByRole('img', { name: /^Map of / });
}

/** Lets Reanimated run `frameCount` frames. */
export async function waitForFrames(frameCount: number): Promise<void> {
  await act(() => setTimeout(frameCount * FRAME_MS));
}

export async function tapMap({ x, y }: Point): Promise<void> {
  const tap = createGestureController('map-tap');
  await act(() => {
    tap.begin({ x, y });
    tap.activate({ x, y });
    tap.end({ x, y });
  });
}

/** Sends each of `events` in a frame of its own. */
export async function runGesture(
  testId: 'map-pan' | 'map-pinch',
  events: Record<string, number>[],
): Promise<void> {
  const [firstEvent] = events;
  assert(firstEvent, 'events is empty');
  const gesture = createGestureController(testId);
  await act(() => {
    gesture.begin();
    gesture.activate(firstEvent);
  });
  for (const event of events) {
    await act(() => gesture.update(event));
    await waitForFrames(1);
  }
  await act(() => gesture.end({ velocityX: 0, velocityY: 0 }));
  await waitForFrames(2);
}
