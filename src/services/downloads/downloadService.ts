import { getArchiveUrl } from '@/api/editions';
import { ApiError } from '@/api/errors';
import {
  getJobKey,
  getRequiredBytes,
  type DownloadProgress,
} from '@/domain/downloads';
import type { ArchiveKind, Edition, Installation } from '@/domain/editions';
import type { Adapters } from '@/platform/types';
import type { EditionService } from '../editions/editionService';
import type { SessionService } from '../session/sessionService';
import {
  createCorruptionError,
  DownloadError,
  getDownloadFailure,
} from './errors';
import {
  DOWNLOADS_DIRECTORY,
  getPartialPath,
  recoverPartialFiles,
  removePartialFiles,
} from './partialFiles';
import { transferFile } from './transferFile';

export interface DownloadOptions {
  userId: string;
  editionId: string;
  kind: ArchiveKind;
  signal: AbortSignal;
  /** Fetches the list that says which archive is current. */
  fetchEditions: () => Promise<Edition[]>;
  onProgress: (progress: DownloadProgress) => void;
}

export function createDownloadService(
  apiUrl: string,
  adapters: Adapters,
  session: SessionService,
  editions: EditionService,
) {
  const { fileSystem } = adapters;

  async function getPartialBytes(edition: Edition, kind: ArchiveKind) {
    return (await fileSystem.getFileSize(getPartialPath(edition, kind))) ?? 0;
  }

  /** Leaves a file that cannot be removed to `recoverFiles`. */
  async function discardDownload(editionId: string, kind: ArchiveKind) {
    const jobKey = getJobKey(editionId, kind);
    await removePartialFiles(fileSystem, jobKey).catch((error: unknown) =>
      console.warn(`Removing the files of ${jobKey} failed`, error),
    );
  }

  async function assertFreeSpace(edition: Edition, kind: ArchiveKind) {
    const bytesDone = await getPartialBytes(edition, kind);
    const requiredBytes = getRequiredBytes(edition, kind, bytesDone);
    const freeBytes = await fileSystem.getFreeBytes();
    if (freeBytes < requiredBytes) {
      throw new DownloadError(
        { reason: 'notEnoughStorage', requiredBytes },
        `requiredBytes is ${requiredBytes}, and freeBytes is ${freeBytes}`,
      );
    }
  }

  async function fetchEdition({ editionId, fetchEditions }: DownloadOptions) {
    const edition = (await fetchEditions()).find(({ id }) => id === editionId);
    if (!edition) {
      throw new ApiError('notFound', `Edition ${editionId} is not listed`);
    }
    return edition;
  }

  /** Completes and verifies the partial file. Resolves with the edition whose archive it holds. */
  async function fetchArchive(
    edition: Edition,
    options: DownloadOptions,
  ): Promise<Edition> {
    const { userId, kind, signal, onProgress } = options;
    const archive = edition.archives[kind];
    const path = getPartialPath(edition, kind);
    const chunkPath = `${path}.chunk`;
    await removePartialFiles(fileSystem, getJobKey(edition.id, kind), path);
    await assertFreeSpace(edition, kind);
    await fileSystem.createDirectory(DOWNLOADS_DIRECTORY);
    try {
      const completePath = await transferFile(adapters, {
        url: getArchiveUrl(apiUrl, edition.id, kind),
        archive,
        path,
        chunkPath,
        signal,
        runAuthorized: send => session.runAuthorized(userId, send),
        onProgress: bytesDone =>
          onProgress({
            state: 'downloading',
            bytesDone: Math.min(bytesDone, archive.size),
            bytesTotal: archive.size,
          }),
      });
      onProgress({ state: 'unpacking', fraction: 0 });
      return await verifyArchive(edition, completePath, options);
    } finally {
      await fileSystem.remove(chunkPath);
    }
  }

  async function verifyArchive(
    edition: Edition,
    completePath: string,
    options: DownloadOptions,
  ): Promise<Edition> {
    const { kind } = options;
    const expectedSha256 = edition.archives[kind].sha256;
    const hasContent = Boolean(await fileSystem.getFileSize(completePath));
    const sha256 = hasContent
      ? await fileSystem.computeSha256(completePath)
      : null;
    // A mismatch can mean that the archive was replaced during the download.
    const latest =
      sha256 === expectedSha256 ? edition : await fetchEdition(options);
    const latestSha256 = latest.archives[kind].sha256;
    if (sha256 !== latestSha256) {
      if (latestSha256 === expectedSha256) {
        throw createCorruptionError(
          `${completePath} has SHA-256 ${sha256}, expected ${expectedSha256}`,
        );
      }
      return fetchArchive(latest, options);
    }
    const path = getPartialPath(latest, kind);
    if (completePath !== path) {
      await removePartialFiles(
        fileSystem,
        getJobKey(edition.id, kind),
        completePath,
      );
      await fileSystem.moveFile(completePath, path);
    }
    return latest;
  }

  return {
    getPartialBytes,
    discardDownload,

    /**
     * Downloads and installs one archive. An abort, a network failure or a failed free-space
     * check keeps the partial file for the next attempt; any other failure removes it.
     */
    async downloadArchive(options: DownloadOptions) {
      const { editionId, kind, signal, onProgress } = options;
      const edition = await fetchEdition(options);
      try {
        const fetchedEdition = await fetchArchive(edition, options);
        const change = await editions.installArchive({
          edition: fetchedEdition,
          kind,
          archivePath: getPartialPath(fetchedEdition, kind),
          signal,
          onProgress: fraction => onProgress({ state: 'unpacking', fraction }),
        });
        await discardDownload(editionId, kind);
        return change;
      } catch (error) {
        const isExplained =
          getDownloadFailure(error).reason === 'notEnoughStorage';
        if (!signal.aborted && !isExplained) {
          if (!(error instanceof ApiError)) {
            await discardDownload(editionId, kind);
          }
          // Each library reports a full disk in its own way, so the free space identifies it.
          await assertFreeSpace(edition, kind);
        }
        throw error;
      }
    },

    /** Returns the size of each download that can be resumed, by job key, and removes other partial files. */
    recoverFiles: (knownEditions: Edition[], installations: Installation[]) =>
      recoverPartialFiles(fileSystem, knownEditions, installations),
  };
}
