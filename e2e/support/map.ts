import assert from 'node:assert/strict';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Circle, CircleSummary } from '@/domain/catalog';
import { getCenter, type Point, type Rect } from '@/domain/map/geometry';
import { getSideRect } from '@/domain/map/tables';

import type { Touch } from './touch';

/** Longer than the time for which the map still counts as moving. */
const SETTLE_MS = 200;

/** The steps of the Map screen. */
export class MapDriver {
  constructor(
    private readonly page: Page,
    private readonly touch: Touch,
  ) {}

  getHall(): Locator {
    return this.page.getByTestId('hall');
  }

  getCut(circle: CircleSummary): Locator {
    return this.page.getByTestId(`map-cut-${circle.id}`);
  }

  getTick(circle: CircleSummary): Locator {
    return this.getCut(circle).getByTestId('visited-tick');
  }

  getMark(circle: CircleSummary): Locator {
    return this.page.getByTestId(`map-mark-${circle.id}`);
  }

  /** Waits until the map is still, and returns the hall image's box on screen. */
  async getSettledBox(): Promise<Rect> {
    let box = await this.getHall().boundingBox();
    await expect(async () => {
      const previousBox = box;
      await this.page.waitForTimeout(SETTLE_MS);
      box = await this.getHall().boundingBox();
      expect(box).toEqual(previousBox);
    }).toPass({ intervals: [0] });
    assert(box, 'The hall is not visible');
    return box;
  }

  /** Returns the dp per pixel of the hall image. */
  async getScale(): Promise<number> {
    const { width } = await this.getSettledBox();
    const imageWidth = await this.getHall().evaluate(hall => hall.clientWidth);
    return width / imageWidth;
  }

  /** Returns where the circle's half of its table is on screen. */
  async getSpacePoint(circle: Circle): Promise<Point> {
    const scale = await this.getScale();
    const box = await this.getSettledBox();
    const { x, y } = getCenter(getSideRect(circle, circle.side));
    return { x: box.x + x * scale, y: box.y + y * scale };
  }

  async tapSpace(circle: Circle): Promise<void> {
    await this.touch.tap(await this.getSpacePoint(circle));
  }

  async getCutPoint(circle: CircleSummary): Promise<Point> {
    await this.getSettledBox();
    const box = await this.getCut(circle).boundingBox();
    assert(box, `The cut of circle ${circle.id} is not visible`);
    return getCenter(box);
  }

  async tapCut(circle: CircleSummary): Promise<void> {
    await this.touch.tap(await this.getCutPoint(circle));
  }
}
