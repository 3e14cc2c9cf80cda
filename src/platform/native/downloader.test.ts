import {
  downloadFile,
  moveFile,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import { createNativeDownloader } from './downloader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: async () => false,
  moveFile: jest.fn(),
  stopDownload: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

function createRequest(signal = new AbortController().signal) {
  return {
    url: 'https://example.com/data',
    headers: {},
    destinationPath: 'downloads/chunk',
    timeoutMs: 1000,
    signal,
    onProgress: jest.fn(),
  };
}

function respondWith(statusCode) {
  downloadFile.mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ statusCode }),
  });
}

/** Starts jobs that never settle, and calls `onStart` with the options of each. */
function stallJobs(onStart) {
  downloadFile.mockImplementation(options => {
    setImmediate(onStart, options);
    return { jobId: 7, promise: new Promise(() => {}) };
  });
}

it('moves a successful response to the destination', async () => {
  respondWith(206);

  await createNativeDownloader().download(createRequest());

  expect(moveFile.mock.calls).toEqual([
    ['/caches/download-0', '/documents/downloads/chunk'],
  ]);
});

it('resolves with an error status and keeps the destination', async () => {
  respondWith(401);

  expect(await createNativeDownloader().download(createRequest())).toEqual({
    status: 401,
  });
  expect(moveFile).not.toHaveBeenCalled();
});

it('rejects when iOS offers to resume instead of failing', async () => {
  stallJobs(options => options.resumable());

  await expect(
    createNativeDownloader().download(createRequest()),
  ).rejects.toThrow('interrupted');
});

it('stops the job on an abort and rejects without waiting for it', async () => {
  const controller = new AbortController();
  stallJobs(() => controller.abort());

  const result = createNativeDownloader().download(
    createRequest(controller.signal),
  );

  await expect(result).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(7);
});

it('gives each request its own file', async () => {
  respondWith(200);
  const downloader = createNativeDownloader();

  await downloader.download(createRequest());
  await downloader.download(createRequest());

  expect(downloadFile.mock.calls.map(([options]) => options.toFile)).toEqual([
    '/caches/download-0',
    '/caches/download-1',
  ]);
});
