import { createWriteStream } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { finished, pipeline } from 'node:stream/promises';
import type { Downloader, DownloadRequest } from '@/platform/types';

/** Uses node:http, because fetch needs WebAssembly, which `node --jitless` lacks. */
export function createNodeDownloader(directory: string): Downloader {
  return {
    async download(request) {
      const response = await sendRequest(request);
      const status = response.statusCode ?? 0;
      if (status < 200 || status > 299) {
        await finished(response.resume());
        return { status };
      }
      if (status === 200) {
        let bytesWritten = 0;
        response.on('data', (chunk: Buffer) => {
          bytesWritten += chunk.length;
          request.onProgress(bytesWritten);
        });
      }
      await pipeline(
        response,
        createWriteStream(join(directory, request.destinationPath)),
      );
      return { status };
    },
  };
}

function sendRequest({ url, headers, timeoutMs, signal }: DownloadRequest) {
  return new Promise<IncomingMessage>((resolve, reject) => {
    const options = { headers, signal, timeout: timeoutMs, agent: false };
    const request = get(url, options, resolve);
    request.on('error', reject);
    request.on('timeout', () =>
      request.destroy(new Error(`No data received for ${timeoutMs} ms`)),
    );
  });
}
