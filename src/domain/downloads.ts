import {
  getInstalledArchive,
  type ArchiveInfo,
  type ArchiveKind,
  type Edition,
  type Installation,
} from './editions';

export type DownloadFailure =
  | { reason: 'notEnoughStorage'; requiredBytes: number }
  | {
      reason:
        | 'offline'
        | 'invalidReply'
        | 'unauthorized'
        | 'membershipRequired'
        | 'notFound'
        | 'preconditionFailed'
        | 'serverError'
        | 'storage'
        | 'corruptArchive'
        | 'unsupportedFormat';
    };

export type DownloadProgress =
  | { state: 'downloading'; bytesDone: number; bytesTotal: number }
  | { state: 'unpacking'; fraction: number };

/** An unfinished download. An archive without a job is idle or Ready. */
export type DownloadJob =
  | DownloadProgress
  /** Interrupted by an app kill or a sign-out. */
  | { state: 'paused'; bytesDone: number }
  | { state: 'failed'; bytesDone: number; failure: DownloadFailure }
  | { state: 'cancelled' };

export type ArchiveStatus =
  | DownloadJob
  | { state: 'idle' | 'requiresData' | 'ready' | 'outdated' | 'unreadable' };

export function getJobKey(editionId: string, kind: ArchiveKind): string {
  return `${editionId}.${kind}`;
}

/** Returns null when there is nothing to resume. */
export function createPausedJob(bytesDone: number): DownloadJob | null {
  return bytesDone > 0 ? { state: 'paused', bytesDone } : null;
}

interface ArchiveFacts {
  archive: ArchiveInfo;
  job: DownloadJob | undefined;
  installation: Installation | undefined;
  isUnreadable: boolean;
  /** True for cuts and items while catalog data is not Ready. */
  isBlocked: boolean;
}

/** Returns what an archive's row shows. */
export function getArchiveStatus(facts: ArchiveFacts): ArchiveStatus {
  const { archive, job, installation } = facts;
  if (facts.isBlocked && !installation) {
    return { state: 'requiresData' };
  }
  if (job && !(installation && job.state === 'cancelled')) {
    return job;
  }
  if (!installation) {
    return { state: 'idle' };
  }
  if (facts.isUnreadable) {
    return { state: 'unreadable' };
  }
  const isCurrent =
    getInstalledArchive(installation).version === archive.version;
  return { state: isCurrent || facts.isBlocked ? 'ready' : 'outdated' };
}

const FILE_BLOCK_BYTES = 4096;
/** A database, with its search texts and indexes, relative to the JSON pages that it is built from. */
const DATABASE_SIZE_RATIO = 2;

/** Returns the free space that the rest of a download and its install need at their peak. */
export function getRequiredBytes(
  edition: Edition,
  kind: ArchiveKind,
  bytesDone: number,
): number {
  const { size, unpackedSize } = edition.archives[kind];
  // Each cut is a file that fills whole blocks. Pages are removed only after their database is complete.
  const overheadBytes =
    kind === 'cuts'
      ? edition.circleCount * FILE_BLOCK_BYTES
      : unpackedSize * DATABASE_SIZE_RATIO;
  return Math.max(size - bytesDone, 0) + unpackedSize + overheadBytes;
}
