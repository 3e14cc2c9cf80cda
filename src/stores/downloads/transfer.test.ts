import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { MIN_CHUNK_BYTES } from '@/services/downloads/transferFile';
import { createFixtureEdition } from '@dev/sampleEditions/fixtureEdition';
import {
  cancelDownload,
  getJob,
  listRequests,
  listUninstalledFiles,
  runDownload,
  silenceWarnings,
  stallRequest,
} from '@dev/testing/downloads';
import { startTestApp } from '@dev/testing/startTestApp';
import { waitUntil } from '@dev/testing/waitUntil';

silenceWarnings();

const createEdition = cutPaddingSize =>
  createFixtureEdition({ circleCount: 20, cutPaddingSize });

const EDITION = createEdition(50_000);
const NEW_EDITION = createEdition(60_000);
const CUTS = EDITION.archives.cuts.info;
const SECOND_RANGE = { path: '/cuts', skipCount: 1 };

const startApp = () => startTestApp({ edition: EDITION, kinds: ['data'] });

/** Leaves the first range on disk, and the request log empty. */
async function startWithPartialFile() {
  const app = await startApp();
  app.server.injectFault({ type: 'lostRequest' }, SECOND_RANGE);
  await runDownload(app, 'cuts');
  app.server.requests.length = 0;
  return app;
}

const listOffsets = app =>
  listRequests(app, '/cuts').map(({ headers }) =>
    Number(/\d+/.exec(headers.range)[0]),
  );

const getInstalledSha256 = app =>
  app.stores.editions
    .getState()
    .installations.find(({ kind }) => kind === 'cuts')?.edition.archives.cuts
    .sha256;

it('fetches each byte once, in ranges tied to the hash', async () => {
  const app = await startApp();

  await runDownload(app, 'cuts');

  const requests = listRequests(app, '/cuts');
  expect(requests.length).toBeGreaterThan(2);
  expect(
    requests.reduce((sum, { responseSize }) => sum + responseSize, 0),
  ).toBe(CUTS.size);
  expect(new Set(requests.map(({ headers }) => headers['if-range']))).toEqual(
    new Set([`"${CUTS.sha256}"`]),
  );
  expect(await listUninstalledFiles(app)).toEqual([]);
});

it('goes through Downloading and Unpacking to Ready', async () => {
  const app = await startApp();
  const states = new Set();
  app.stores.downloads.subscribe(() => states.add(getJob(app, 'cuts')?.state));

  await runDownload(app, 'cuts');

  expect([...states]).toEqual(['downloading', 'unpacking', undefined]);
});

it('does not update the store for each unzipped file', async () => {
  const app = await startApp();
  const { fileSystem } = app.adapters;
  const { unzip } = fileSystem;
  const listener = jest.fn();
  jest
    .spyOn(fileSystem, 'unzip')
    .mockImplementation((path, directory, options) => {
      const unsubscribe = app.stores.downloads.subscribe(listener);
      for (let index = 0; index < 23_000; index += 1) {
        options.onProgress(index / 23_000);
      }
      unsubscribe();
      return unzip(path, directory, options);
    });

  await app.installArchive('cuts');

  expect(listener).not.toHaveBeenCalled();
});

it('runs one job for a double tap', async () => {
  const app = await startApp();

  await Promise.all([runDownload(app, 'items'), runDownload(app, 'items')]);

  expect(listRequests(app, '/items')).toHaveLength(1);
});

it('downloads cuts and items at the same time', async () => {
  const app = await startApp();

  await Promise.all([runDownload(app, 'cuts'), runDownload(app, 'items')]);
  await app.restart();

  expect(app.stores.editions.getState().installations).toHaveLength(3);
});

describe('resume', () => {
  it.each([
    [{ type: 'dropConnection', afterBytes: 1000 }, 'offline'],
    [{ type: 'lostRequest' }, 'offline'],
    [{ type: 'status', status: 503 }, 'serverError'],
    [{ type: 'status', status: 403 }, 'membershipRequired'],
  ])('continues after %j', async (fault, reason) => {
    const app = await startApp();
    app.server.injectFault(fault, SECOND_RANGE);

    const failedJob = await runDownload(app, 'cuts');
    await app.installArchive('cuts');

    expect(failedJob).toEqual({
      state: 'failed',
      bytesDone: MIN_CHUNK_BYTES,
      failure: { reason },
    });
    expect(listOffsets(app).slice(0, 3)).toEqual([
      0,
      MIN_CHUNK_BYTES,
      MIN_CHUNK_BYTES,
    ]);
  });

  it('continues after a timeout', async () => {
    const app = await startWithPartialFile();
    const { downloader } = app.adapters;
    const { download } = downloader;
    jest
      .spyOn(downloader, 'download')
      .mockImplementationOnce(request =>
        download({ ...request, timeoutMs: 50 }),
      );
    app.server.injectFault(
      { type: 'stall', afterBytes: 1000 },
      { path: '/cuts' },
    );

    const failedJob = await runDownload(app, 'cuts');
    app.server.clearFaults();
    await app.installArchive('cuts');

    expect(failedJob.failure).toEqual({ reason: 'offline' });
    expect(listOffsets(app)).not.toContain(0);
  });

  it('continues by itself when the token expires', async () => {
    const app = await startApp();
    app.server.injectFault(
      { type: 'callback', run: () => app.server.expireAccessTokens() },
      SECOND_RANGE,
    );

    expect(await runDownload(app, 'cuts')).toBeUndefined();
    expect(listOffsets(app).slice(0, 3)).toEqual([
      0,
      MIN_CHUNK_BYTES,
      MIN_CHUNK_BYTES,
    ]);
  });

  it('is offered after a kill', async () => {
    const app = await startApp();
    const stall = stallRequest(app, '/cuts', 1);
    void runDownload(app, 'cuts');
    await stall;

    await app.restart();
    await app.stores.downloads.getState().waitUntilIdle();

    expect(getJob(app, 'cuts')).toEqual({
      state: 'paused',
      bytesDone: MIN_CHUNK_BYTES,
    });
  });

  it('is offered after a sign-out', async () => {
    const app = await startApp();
    const stall = stallRequest(app, '/cuts', 1);
    const download = runDownload(app, 'cuts');
    await stall;

    await app.signOut();

    expect(await download).toEqual({
      state: 'paused',
      bytesDone: MIN_CHUNK_BYTES,
    });
  });

  it('continues from a half-appended chunk', async () => {
    const app = await startWithPartialFile();
    const [path] = await listUninstalledFiles(app);
    truncateSync(join(app.directory, path), 12_345);

    await app.installArchive('cuts');

    expect(listOffsets(app)[0]).toBe(12_345);
  });

  it("keeps the partial file when a captive portal's page arrives as the archive", async () => {
    const app = await startApp();
    app.server.injectFault(
      { type: 'captivePortal' },
      { skipCount: 2, count: Infinity },
    );

    expect(await runDownload(app, 'cuts')).toEqual({
      state: 'failed',
      bytesDone: MIN_CHUNK_BYTES,
      failure: { reason: 'invalidReply' },
    });
  });
});

describe('restart', () => {
  it('takes the whole file from a server that ignores ranges', async () => {
    const app = await startWithPartialFile();
    app.server.injectFault({ type: 'noRange' }, { count: Infinity });

    await app.installArchive('cuts');

    expect(listRequests(app, '/cuts').map(({ status }) => status)).toEqual([
      200,
    ]);
    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('drops a partial file whose archive has changed', async () => {
    const app = await startWithPartialFile();
    app.server.publishEdition(NEW_EDITION);

    await app.installArchive('cuts');

    expect(listOffsets(app)[0]).toBe(0);
    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('installs an archive that changes between two ranges without fetching it twice', async () => {
    const app = await startApp();
    app.server.injectFault(
      { type: 'callback', run: () => app.server.publishEdition(NEW_EDITION) },
      SECOND_RANGE,
    );

    await app.installArchive('cuts');

    expect(listRequests(app, '/cuts').map(({ status }) => status)).toEqual([
      206, 200,
    ]);
    expect(getInstalledSha256(app)).toBe(NEW_EDITION.archives.cuts.info.sha256);
  });

  it('starts again when the archive changes twice', async () => {
    const app = await startApp();
    const latestEdition = createEdition(40_000);
    const publishAt = (edition, target) =>
      app.server.injectFault(
        { type: 'callback', run: () => app.server.publishEdition(edition) },
        target,
      );
    publishAt(NEW_EDITION, SECOND_RANGE);
    publishAt(latestEdition, { path: '/editions', skipCount: 1 });

    await app.installArchive('cuts');

    expect(getInstalledSha256(app)).toBe(
      latestEdition.archives.cuts.info.sha256,
    );
    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('discards a file whose SHA-256 is wrong', async () => {
    const app = await startApp();
    app.server.injectFault({ type: 'corruptBody' }, SECOND_RANGE);

    expect(await runDownload(app, 'cuts')).toEqual({
      state: 'failed',
      bytesDone: 0,
      failure: { reason: 'corruptArchive' },
    });
    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('fails when the server no longer lists the edition', async () => {
    const app = await startApp();
    app.server.removeEdition('E101');

    expect((await runDownload(app, 'cuts')).failure).toEqual({
      reason: 'notFound',
    });
  });
});

describe('cancel', () => {
  it('stops a running download and removes its partial file', async () => {
    const app = await startApp();
    const stall = stallRequest(app, '/cuts', 1);
    void runDownload(app, 'cuts');
    await stall;

    await cancelDownload(app, 'cuts');

    expect(getJob(app, 'cuts')).toEqual({ state: 'cancelled' });
    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('removes the partial file of a failed download', async () => {
    const app = await startWithPartialFile();

    await cancelDownload(app, 'cuts');

    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('allows a new download at once', async () => {
    const app = await startApp();
    const stall = stallRequest(app, '/cuts', 1);
    void runDownload(app, 'cuts');
    await stall;

    void cancelDownload(app, 'cuts');
    await app.installArchive('cuts');

    expect(listOffsets(app).slice(0, 3)).toEqual([0, MIN_CHUNK_BYTES, 0]);
  });

  it('is part of deleting the catalog data', async () => {
    const app = await startApp();
    void stallRequest(app, '/cuts', 1);
    void runDownload(app, 'cuts');
    await waitUntil(() => listOffsets(app).length === 2);

    await app.deleteArchive('data');

    expect(getJob(app, 'cuts')).toBeUndefined();
    expect(await listUninstalledFiles(app)).toEqual([]);
  });
});

describe('free space', () => {
  const setFreeBytes = (app, freeBytes) =>
    jest
      .spyOn(app.adapters.fileSystem, 'getFreeBytes')
      .mockResolvedValue(freeBytes);
  const requiredBytes =
    CUTS.size + CUTS.unpackedSize + EDITION.circles.length * 4096;

  it('must cover the archive and its unpacked size before any byte is fetched', async () => {
    const app = await startApp();
    setFreeBytes(app, requiredBytes - 1);

    expect((await runDownload(app, 'cuts')).failure).toEqual({
      reason: 'notEnoughStorage',
      requiredBytes,
    });
    expect(listRequests(app, '/cuts')).toEqual([]);
  });

  it('need not cover the bytes already fetched', async () => {
    const app = await startWithPartialFile();
    setFreeBytes(app, requiredBytes - MIN_CHUNK_BYTES);

    expect(await runDownload(app, 'cuts')).toBeUndefined();
  });

  it('keeps the partial file when it is short', async () => {
    const app = await startWithPartialFile();
    setFreeBytes(app, 0);

    expect((await runDownload(app, 'cuts')).bytesDone).toBe(MIN_CHUNK_BYTES);
  });
});
