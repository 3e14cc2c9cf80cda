import { expect, type Locator } from '@playwright/test';

const ATTEMPT_TIMEOUT_MS = 3000;

/** Taps a radio button or a checkbox until it is checked. Chromium drops a tap that closely follows a swipe or a scroll. */
export async function selectWithRetry(control: Locator): Promise<void> {
  await expect(async () => {
    if (!(await control.isChecked())) {
      await control.tap();
    }
    await expect(control).toBeChecked({ timeout: ATTEMPT_TIMEOUT_MS });
  }).toPass();
}
