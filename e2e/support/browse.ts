import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { CircleSummary } from '@/domain/catalog';
import { formatCircle } from '@/i18n/catalogText';

import type { Touch } from './touch';

interface Context {
  page: Page;
  t: TFunction;
  touch: Touch;
}

/** The circle's cell on the Circles tab, or its row on the Checklist or Search tab. */
export function getCircleButton(
  { page, t }: Omit<Context, 'touch'>,
  circle: CircleSummary,
): Locator {
  return page.getByRole('button', { name: formatCircle(t, circle) });
}

/** Long-presses a circle that is on screen, and picks a color. */
export async function checkCircle(
  { page, t, touch }: Context,
  circle: CircleSummary,
  colorIndex: number,
): Promise<void> {
  await touch.longPress(getCircleButton({ page, t }, circle));
  await page.getByRole('radio', { name: new RegExp(`^${colorIndex}: `) }).tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(
    0,
  );
}

export function searchFor(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}
