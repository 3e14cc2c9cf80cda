import { getJobKey } from '@/domain/downloads';
import {
  ARCHIVE_KINDS,
  findInstallation,
  getInstalledArchive,
  type ArchiveKind,
  type Edition,
  type Installation,
} from '@/domain/editions';
import type { FileSystem } from '@/platform/types';

export const DOWNLOADS_DIRECTORY = 'downloads';

/** The name holds the hash, so the file itself records which archive it is a prefix of. */
export function getPartialPath(edition: Edition, kind: ArchiveKind): string {
  const { sha256 } = edition.archives[kind];
  return `${DOWNLOADS_DIRECTORY}/${getJobKey(edition.id, kind)}.${sha256}.zip`;
}

async function listPaths(fileSystem: FileSystem): Promise<string[]> {
  const names = await fileSystem.listDirectory(DOWNLOADS_DIRECTORY);
  return names.map(name => `${DOWNLOADS_DIRECTORY}/${name}`);
}

/** Removes the files of one job, except the one at `keptPath`. */
export async function removePartialFiles(
  fileSystem: FileSystem,
  jobKey: string,
  keptPath?: string,
): Promise<void> {
  const prefix = `${DOWNLOADS_DIRECTORY}/${jobKey}.`;
  for (const path of await listPaths(fileSystem)) {
    if (path.startsWith(prefix) && path !== keptPath) {
      await fileSystem.remove(path);
    }
  }
}

/**
 * Returns the size of each partial file that can be resumed, by job key, and removes
 * every other file in the directory. No download may be running.
 */
export async function recoverPartialFiles(
  fileSystem: FileSystem,
  editions: Edition[],
  installations: Installation[],
): Promise<Map<string, number>> {
  const jobKeysByPath = new Map<string, string>();
  for (const edition of editions) {
    for (const kind of ARCHIVE_KINDS) {
      const installation = findInstallation(installations, edition.id, kind);
      const installed = installation && getInstalledArchive(installation);
      if (installed?.sha256 !== edition.archives[kind].sha256) {
        jobKeysByPath.set(
          getPartialPath(edition, kind),
          getJobKey(edition.id, kind),
        );
      }
    }
  }

  const sizes = new Map<string, number>();
  for (const path of await listPaths(fileSystem)) {
    const jobKey = jobKeysByPath.get(path);
    if (jobKey) {
      sizes.set(jobKey, (await fileSystem.getFileSize(path)) ?? 0);
    } else {
      await fileSystem.remove(path);
    }
  }
  return sizes;
}
