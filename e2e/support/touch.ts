import { setTimeout } from 'node:timers/promises';

import type { CDPSession, Locator } from '@playwright/test';

import { getCenter, type Point } from '@/domain/map/geometry';

const LONG_PRESS_MS = 900;
const MOVE_STEP_COUNT = 12;
const PINCH_RADIUS = 40;

/** An element, whose center is touched, or a point of the viewport. */
type Target = Locator | Point;

async function resolvePoint(target: Target): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  // Waits until the element is in view and has stopped moving.
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error(`${target.toString()} is not visible`);
  }
  return getCenter(box);
}

/** Gestures made of the touch events that a touchscreen produces. */
export class Touch {
  constructor(private readonly session: CDPSession) {}

  async tap(target: Target): Promise<void> {
    await this.dispatch('touchStart', [await resolvePoint(target)]);
    await this.dispatch('touchEnd', []);
  }

  /** Queues all four events at once, so that a slow machine adds no delay between the taps. */
  async doubleTap(target: Target): Promise<void> {
    const point = await resolvePoint(target);
    await Promise.all([
      this.dispatch('touchStart', [point]),
      this.dispatch('touchEnd', []),
      this.dispatch('touchStart', [point]),
      this.dispatch('touchEnd', []),
    ]);
  }

  async longPress(target: Target): Promise<void> {
    await this.dispatch('touchStart', [await resolvePoint(target)]);
    await setTimeout(LONG_PRESS_MS);
    await this.dispatch('touchEnd', []);
  }

  /** Moves one finger by `offset`, starting at the target. */
  async drag(target: Target, offset: Partial<Point>): Promise<void> {
    const { x, y } = await resolvePoint(target);
    await this.moveFingers(progress => [
      { x: x + (offset.x ?? 0) * progress, y: y + (offset.y ?? 0) * progress },
    ]);
  }

  /** Moves one finger horizontally across the target's center. */
  async swipe(target: Target, direction: 'left' | 'right', distance = 240) {
    const { x, y } = await resolvePoint(target);
    const offsetX = direction === 'left' ? -distance : distance;
    await this.drag({ x: x - offsetX / 2, y }, { x: offsetX });
  }

  /** Multiplies the distance between two fingers by `scale`. */
  async pinch(target: Target, scale: number): Promise<void> {
    const { x, y } = await resolvePoint(target);
    const startRadius = PINCH_RADIUS / Math.min(scale, 1);
    await this.moveFingers(progress => {
      const radius = startRadius * (1 + (scale - 1) * progress);
      return [
        { x: x - radius, y },
        { x: x + radius, y },
      ];
    });
  }

  private async moveFingers(getPoints: (progress: number) => Point[]) {
    await this.dispatch('touchStart', getPoints(0));
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      await this.dispatch('touchMove', getPoints(step / MOVE_STEP_COUNT));
    }
    await this.dispatch('touchEnd', []);
  }

  private async dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ) {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
}
