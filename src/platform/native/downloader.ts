import {
  CachesDirectoryPath,
  downloadFile,
  moveFile,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import type { Downloader, DownloadRequest } from '../types';
import { getAbsolutePath, removeIfExists } from './paths';

const PROGRESS_INTERVAL_MS = 100;

export function createNativeDownloader(): Downloader {
  let requestCount = 0;

  return {
    async download(request) {
      // Android notices a stop only at the next read and may write until then, so no two requests share a file.
      const temporaryPath = `${CachesDirectoryPath}/download-${requestCount++}`;
      try {
        await removeIfExists(temporaryPath);
        const status = await downloadToFile(request, temporaryPath);
        if (status >= 200 && status < 300) {
          const destinationPath = getAbsolutePath(request.destinationPath);
          await removeIfExists(destinationPath);
          await moveFile(temporaryPath, destinationPath);
        }
        return { status };
      } finally {
        await removeIfExists(temporaryPath);
      }
    },
  };
}

/** Resolves with the HTTP status. */
function downloadToFile(
  { url, headers, timeoutMs, signal, onProgress }: DownloadRequest,
  absolutePath: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: event => onProgress(event.bytesWritten),
      // When iOS could resume a failed request, it calls this and never settles `promise`.
      resumable: () =>
        fail(new Error(`The download of ${url} was interrupted`)),
    });

    function fail(error: Error) {
      signal.removeEventListener('abort', abort);
      reject(error);
    }

    function abort() {
      stopDownload(jobId);
      fail(new Error(`The download of ${url} was aborted`));
    }

    signal.addEventListener('abort', abort);
    promise.then(({ statusCode }) => {
      signal.removeEventListener('abort', abort);
      resolve(statusCode);
    }, fail);
  });
}
