import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { MIN_CHUNK_BYTES } from '@/services/downloads/transferFile';
import {
  getJob,
  listRequests,
  listUninstalledFiles,
  runDownload,
  stallRequest,
} from '@dev/testing/downloads';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import {
  createTransferEdition,
  listOffsets,
  SECOND_RANGE,
  startTransferApp,
  startWithPartialFile,
} from '@dev/testing/transferSteps';

beforeEach(silenceWarnings);

const NEW_EDITION = createTransferEdition(60_000);

const getInstalledSha256 = app =>
  app.stores.editions
    .getState()
    .installations.find(({ kind }) => kind === 'cuts')?.edition.archives.cuts
    .sha256;

describe('resume', () => {
  it.each([
    [{ type: 'dropConnection', afterBytes: 1000 }, 'offline'],
    [{ type: 'lostRequest' }, 'offline'],
    [{ type: 'status', status: 503 }, 'serverError'],
    [{ type: 'status', status: 403 }, 'membershipRequired'],
  ])('continues after %j', async (fault, reason) => {
    const app = await startTransferApp();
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

  it('continues automatically when the token expires', async () => {
    const app = await startTransferApp();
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
    const app = await startTransferApp();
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
    const app = await startTransferApp();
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
    const app = await startTransferApp();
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
    const app = await startTransferApp();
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
    const app = await startTransferApp();
    const latestEdition = createTransferEdition(40_000);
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
    const app = await startTransferApp();
    app.server.injectFault({ type: 'corruptBody' }, SECOND_RANGE);

    expect(await runDownload(app, 'cuts')).toEqual({
      state: 'failed',
      bytesDone: 0,
      failure: { reason: 'corruptArchive' },
    });
    expect(await listUninstalledFiles(app)).toEqual([]);
  });

  it('fails when the server no longer lists the edition', async () => {
    const app = await startTransferApp();
    app.server.removeEdition('E101');

    expect((await runDownload(app, 'cuts')).failure).toEqual({
      reason: 'notFound',
    });
  });
});
