import type { Page } from '@playwright/test';

/** Drops all further messages to the SQLite worker, so that screens stay in their loading state. */
export function suspendDatabases(page: Page): Promise<void> {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}
