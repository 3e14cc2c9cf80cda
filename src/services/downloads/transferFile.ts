import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { ApiError, createStatusError } from '@/api/errors';
import type { ArchiveInfo } from '@/domain/editions';
import type { Adapters } from '@/platform/types';

export const MIN_CHUNK_BYTES = 256 * 1024;
export const MAX_CHUNK_BYTES = 4 * 1024 * 1024;
const TARGET_CHUNK_MS = 1500;

export interface Transfer {
  url: string;
  archive: ArchiveInfo;
  /** The partial file, which the transfer extends. */
  path: string;
  /** Receives each reply. The caller removes it. */
  chunkPath: string;
  signal: AbortSignal;
  runAuthorized: (
    send: (accessToken: string) => Promise<number>,
  ) => Promise<number>;
  onProgress: (bytesDone: number) => void;
}

/**
 * Fetches the bytes that the file at `path` lacks, one range at a time, because the downloader
 * cannot append and keeps nothing of a failed request. Resolves with the path of the complete
 * file, which the caller verifies.
 */
export async function transferFile(
  adapters: Adapters,
  transfer: Transfer,
): Promise<string> {
  const { fileSystem } = adapters;
  const { archive, path, chunkPath, onProgress } = transfer;
  let bytesDone = (await fileSystem.getFileSize(path)) ?? 0;
  let chunkBytes = MIN_CHUNK_BYTES;
  while (bytesDone < archive.size) {
    onProgress(bytesDone);
    const startTime = Date.now();
    const lastByte = Math.min(bytesDone + chunkBytes, archive.size) - 1;
    const status = await fetchRange(adapters, transfer, bytesDone, lastByte);
    if (status === 416) {
      // The server's file is shorter than `archive`, which verification then detects.
      return path;
    }
    if (status === 200) {
      // The server ignores ranges, or the archive has changed: this is a whole file.
      return chunkPath;
    }
    const receivedBytes = await fileSystem.getFileSize(chunkPath);
    if (!receivedBytes) {
      throw new ApiError('invalidReply', `The range at ${bytesDone} is empty`);
    }
    await fileSystem.appendFile(chunkPath, path);
    bytesDone += receivedBytes;
    chunkBytes = getNextChunkBytes(chunkBytes, Date.now() - startTime);
  }
  return path;
}

/** Sizes chunks to the connection, since progress shows per chunk and an interruption loses one. */
export function getNextChunkBytes(chunkBytes: number, elapsedMs: number) {
  const growth = Math.min(TARGET_CHUNK_MS / Math.max(elapsedMs, 1), 2);
  const nextBytes = Math.round(chunkBytes * growth);
  return Math.min(Math.max(nextBytes, MIN_CHUNK_BYTES), MAX_CHUNK_BYTES);
}

/** Resolves with status 200, 206 or 416. */
function fetchRange(
  { downloader }: Adapters,
  { url, archive, chunkPath, signal, runAuthorized, onProgress }: Transfer,
  firstByte: number,
  lastByte: number,
): Promise<number> {
  const range = `bytes=${firstByte}-${lastByte}`;
  return runAuthorized(async accessToken => {
    signal.throwIfAborted();
    const { status } = await downloader
      .download({
        url,
        headers: {
          Authorization: `Bearer ${accessToken}`,
          Range: range,
          'If-Range': `"${archive.sha256}"`,
        },
        destinationPath: chunkPath,
        timeoutMs: REQUEST_TIMEOUT_MS,
        signal,
        // A whole-file reply reports its own progress; a range advances it once appended.
        onProgress: byteCount => onProgress(Math.max(firstByte, byteCount)),
      })
      .catch((cause: unknown) => {
        throw new ApiError('offline', `${url} failed at ${range}`, { cause });
      });
    if (![200, 206, 416].includes(status)) {
      throw createStatusError(status, url);
    }
    return status;
  });
}
