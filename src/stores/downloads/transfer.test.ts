import { MIN_CHUNK_BYTES } from '@/services/downloads/transferFile';
import {
  cancelDownload,
  getJob,
  listRequests,
  listUninstalledFiles,
  runDownload,
  stallRequest,
} from '@dev/testing/downloads';
import { silenceWarnings } from '@dev/testing/silenceWarnings';
import {
  listOffsets,
  startTransferApp,
  startWithPartialFile,
  TRANSFER_EDITION,
} from '@dev/testing/transferSteps';
import { waitUntil } from '@dev/testing/waitUntil';

beforeEach(silenceWarnings);

const CUTS = TRANSFER_EDITION.archives.cuts.info;

it('fetches each byte once, in ranges tied to the hash', async () => {
  const app = await startTransferApp();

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
  const app = await startTransferApp();
  const states = new Set();
  app.stores.downloads.subscribe(() => states.add(getJob(app, 'cuts')?.state));

  await runDownload(app, 'cuts');

  expect([...states]).toEqual(['downloading', 'unpacking', undefined]);
});

it('does not update the store for each unzipped file', async () => {
  const app = await startTransferApp();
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
  const app = await startTransferApp();

  await Promise.all([runDownload(app, 'items'), runDownload(app, 'items')]);

  expect(listRequests(app, '/items')).toHaveLength(1);
});

it('downloads cuts and items at the same time', async () => {
  const app = await startTransferApp();

  await Promise.all([runDownload(app, 'cuts'), runDownload(app, 'items')]);
  await app.restart();

  expect(app.stores.editions.getState().installations).toHaveLength(3);
});

describe('cancel', () => {
  it('stops a running download and removes its partial file', async () => {
    const app = await startTransferApp();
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
    const app = await startTransferApp();
    const stall = stallRequest(app, '/cuts', 1);
    void runDownload(app, 'cuts');
    await stall;

    void cancelDownload(app, 'cuts');
    await app.installArchive('cuts');

    expect(listOffsets(app).slice(0, 3)).toEqual([0, MIN_CHUNK_BYTES, 0]);
  });

  it('is part of deleting the catalog data', async () => {
    const app = await startTransferApp();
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
    CUTS.size + CUTS.unpackedSize + TRANSFER_EDITION.circles.length * 4096;

  it('must cover the archive and its unpacked size before any byte is fetched', async () => {
    const app = await startTransferApp();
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
