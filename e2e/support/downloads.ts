import { createHash } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import type { ArchiveInfo, ArchiveKind, Edition } from '@/domain/editions';

export const EDITIONS_URL = /\/editions$/;

export const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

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

/** Applies `changes` to the data archive of every listed edition. */
export function editDataArchives(
  page: Page,
  changes: Partial<ArchiveInfo>,
): Promise<void> {
  return editEditionList(page, editions =>
    editions.map(edition => {
      const data = { ...edition.archives.data, ...changes };
      return { ...edition, archives: { ...edition.archives, data } };
    }),
  );
}

/** Lists and serves the data `archive` with another format version in its manifest. */
export async function serveDataFormat(
  page: Page,
  archive: Uint8Array,
  formatVersion: number,
): Promise<void> {
  const files = unzipSync(archive);
  const manifest = JSON.parse(
    strFromU8(files['manifest.json'] ?? new Uint8Array()),
  ) as object;
  files['manifest.json'] = strToU8(
    JSON.stringify({ ...manifest, formatVersion }),
  );
  await serveDataFiles(page, files);
}

/** Lists and serves the data `archive` with another circle in place of one on its first page. */
export async function serveDataWithoutCircle(
  page: Page,
  archive: Uint8Array,
  circleId: number,
): Promise<void> {
  const files = unzipSync(archive);
  const firstPage = strFromU8(files['circles/0.json'] ?? new Uint8Array());
  files['circles/0.json'] = strToU8(
    firstPage.replace(`"id":${circleId},`, '"id":0,'),
  );
  await serveDataFiles(page, files);
}

async function serveDataFiles(page: Page, files: Unzipped): Promise<void> {
  const body = Buffer.from(zipSync(files));
  const sha256 = createHash('sha256').update(body).digest('hex');
  await editDataArchives(page, { size: body.length, sha256, version: sha256 });
  await page.route(getArchiveUrl('data'), route =>
    route.fulfill({ headers: CORS_HEADERS, body }),
  );
}

/** Answers every API request of the app with an error, as the server does for a refused account. */
export async function refuseRequests(
  page: Page,
  status: 401 | 403,
): Promise<void> {
  await page.route(/\/(editions.*|auth\/refresh)$/, route =>
    route.fulfill({
      status,
      headers: CORS_HEADERS,
      json: { code: 'refused', message: 'Refused by the test' },
    }),
  );
}
