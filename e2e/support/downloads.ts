import type { Locator, Page } from '@playwright/test';

import type { ArchiveKind, Edition } from '@/domain/editions';

export const EDITIONS_URL = /\/editions$/;

export function getArchiveUrl(kind: ArchiveKind): RegExp {
  return new RegExp(`/editions/\\w+/${kind}$`);
}

export function tapButton(parent: Locator, name: string): Promise<void> {
  return parent.getByRole('button', { name }).tap();
}

/** Lets `rangeCount` ranges of an archive through, and leaves the next request unanswered. */
export async function stallArchive(
  page: Page,
  kind: ArchiveKind,
  rangeCount: number,
): Promise<{ stalled: Promise<void> }> {
  let requestCount = 0;
  let reportStall: () => void;
  const stalled = new Promise<void>(resolve => {
    reportStall = resolve;
  });
  await page.route(getArchiveUrl(kind), async route => {
    requestCount += 1;
    if (requestCount <= rangeCount) {
      await route.continue();
    } else {
      reportStall();
    }
  });
  return { stalled };
}

/** Passes the server's edition list through `editList` from now on. */
export async function editEditionList(
  page: Page,
  editList: (editions: Edition[]) => Edition[],
): Promise<void> {
  await page.route(EDITIONS_URL, async route => {
    const response = await route.fetch();
    const json = editList((await response.json()) as Edition[]);
    await route.fulfill({ response, json });
  });
}

export function withNewDataVersion(editions: Edition[]): Edition[] {
  return editions.map(edition => {
    const data = { ...edition.archives.data, version: 'next' };
    return { ...edition, archives: { ...edition.archives, data } };
  });
}

/** Answers every API request of the app with an error, as the server does for a refused account. */
export async function refuseRequests(
  page: Page,
  status: 401 | 403,
): Promise<void> {
  await page.route(/\/(editions.*|auth\/refresh)$/, route =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'refused', message: 'Refused by the test' },
    }),
  );
}
