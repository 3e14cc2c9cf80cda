import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { getJobKey, type DownloadJob } from '@/domain/downloads';
import type { ArchiveKind } from '@/domain/editions';
import type { LoggedRequest } from '../standInServer/requestLog';
import type { TestApp } from './launchTestApp';

export function getJob(
  app: TestApp,
  kind: ArchiveKind,
): DownloadJob | undefined {
  const { jobs } = app.stores.downloads.getState();
  return jobs.get(getJobKey(app.edition.editionId, kind));
}

/** Resolves when the download ends, with its job, which is undefined once the archive is Ready. */
export async function runDownload(app: TestApp, kind: ArchiveKind) {
  await app.stores.downloads
    .getState()
    .startDownload(app.edition.editionId, kind);
  return getJob(app, kind);
}

export function cancelDownload(app: TestApp, kind: ArchiveKind): Promise<void> {
  return app.stores.downloads
    .getState()
    .cancelDownload(app.edition.editionId, kind);
}

export function listRequests(
  app: TestApp,
  pathSuffix: string,
): LoggedRequest[] {
  return app.server.requests.filter(({ path }) => path.endsWith(pathSuffix));
}

/** Resolves when a request arrives, after `skipCount` others. The server never answers it. */
export function stallRequest(
  app: TestApp,
  path: string,
  skipCount = 0,
): Promise<void> {
  return new Promise(resolve => {
    const run = () => new Promise(() => resolve());
    app.server.injectFault({ type: 'callback', run }, { path, skipCount });
  });
}

/** Returns the partial files, and the edition directories that no installation names. */
export async function listUninstalledFiles(app: TestApp): Promise<string[]> {
  await app.stores.downloads.getState().waitUntilIdle();
  const { installations } = app.stores.editions.getState();
  return readdirSync(app.directory)
    .filter(name => name === 'downloads' || name === 'editions')
    .flatMap(parent =>
      readdirSync(join(app.directory, parent)).map(name => `${parent}/${name}`),
    )
    .filter(path => installations.every(({ directory }) => directory !== path));
}
