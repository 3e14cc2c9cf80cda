import { cancel, unzip } from 'react-native-zip-archive';
import { unzipArchive } from './unzipArchive';

jest.mock('react-native-zip-archive', () => ({
  cancel: jest.fn(),
  subscribe: () => ({ remove: jest.fn() }),
  unzip: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('rejects after an abort only once the native operation has stopped', async () => {
  const controller = new AbortController();
  let isWriting = true;
  unzip.mockImplementation(async () => {
    controller.abort();
    await new Promise(setImmediate);
    isWriting = false;
  });

  const result = unzipArchive('/archive', '/output', {
    signal: controller.signal,
    onProgress: jest.fn(),
  });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(cancel).toHaveBeenCalledTimes(1);
  expect(isWriting).toBe(false);
});

it('does not cancel a later archive when its signal aborts after it finished', async () => {
  const controller = new AbortController();
  await unzipArchive('/archive', '/output', {
    signal: controller.signal,
    onProgress: jest.fn(),
  });

  controller.abort();

  expect(cancel).not.toHaveBeenCalled();
});
