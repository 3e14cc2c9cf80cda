import type { Downloader } from '@/platform/types';

import type { FileTree } from '../storage/fileTree';

export function createDownloader(fileTree: FileTree): Downloader {
  return {
    async download(request) {
      const timeoutController = new AbortController();
      const startTimeout = () =>
        setTimeout(() => {
          timeoutController.abort(
            new Error(`No byte received for ${request.timeoutMs} ms`),
          );
        }, request.timeoutMs);
      let timeout = startTimeout();
      try {
        const response = await fetch(request.url, {
          headers: request.headers,
          cache: 'no-store',
          signal: AbortSignal.any([request.signal, timeoutController.signal]),
        });
        const chunks: BlobPart[] = [];
        let byteCount = 0;
        await response.body?.pipeTo(
          new WritableStream({
            write(chunk) {
              clearTimeout(timeout);
              timeout = startTimeout();
              chunks.push(chunk);
              byteCount += chunk.length;
              // iOS reports progress only for status 200.
              if (response.status === 200) {
                request.onProgress(byteCount);
              }
            },
          }),
        );
        if (response.ok) {
          await fileTree.writeEntry(request.destinationPath, {
            kind: 'file',
            content: new Blob(chunks),
          });
        }
        return { status: response.status };
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
