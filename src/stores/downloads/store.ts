import { createStore } from 'zustand';
import { omitKey } from '@/domain/collections';
import {
  createPausedJob,
  getJobKey,
  type DownloadJob,
  type DownloadProgress,
} from '@/domain/downloads';
import {
  ARCHIVE_KINDS,
  findInstallation,
  type ArchiveKind,
  type Edition,
} from '@/domain/editions';
import type { Services } from '@/services/createServices';
import { getDownloadFailure } from '@/services/downloads/errors';
import type { EditionsStore } from '../editions/store';
import type { SessionStore } from '../session/store';

const PROGRESS_INTERVAL_MS = 100;

export interface DownloadsState {
  /** Keyed by `getJobKey`. */
  jobs: ReadonlyMap<string, DownloadJob>;
  /** Starts, resumes or updates. Resolves when the job ends; a failure is the job's state. */
  startDownload: (editionId: string, kind: ArchiveKind) => Promise<void>;
  /** Stops the job and removes its partial file. */
  cancelDownload: (editionId: string, kind: ArchiveKind) => Promise<void>;
  /** Deleting catalog data also deletes cuts and items. Rejects when the record cannot be written. */
  deleteArchive: (editionId: string, kind: ArchiveKind) => Promise<void>;
  /** Resolves when the clean-up after launch and all running jobs have ended. */
  waitUntilIdle: () => Promise<void>;
}

/** The latest operation on one archive. The next one waits for `completion`, which never rejects. */
interface Operation {
  controller: AbortController;
  completion: Promise<unknown>;
}

export function createDownloadsStore(
  services: Services,
  session: SessionStore,
  editions: EditionsStore,
) {
  const operations = new Map<string, Operation>();
  let recovery = Promise.resolve();

  function setJob(jobKey: string, job: DownloadJob | null): void {
    const jobs = omitKey(store.getState().jobs, jobKey);
    store.setState({ jobs: job ? jobs.set(jobKey, job) : jobs });
  }

  /** Aborts the operations on `jobKeys`, and runs `run` once they have stopped. */
  function runExclusive(
    jobKeys: string[],
    run: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const previous = jobKeys.flatMap(jobKey => operations.get(jobKey) ?? []);
    previous.forEach(operation => operation.controller.abort());
    const controller = new AbortController();
    const result = Promise.all([
      recovery,
      ...previous.map(operation => operation.completion),
    ]).then(() => run(controller.signal));
    const completion = Promise.allSettled([result]);
    jobKeys.forEach(jobKey =>
      operations.set(jobKey, { controller, completion }),
    );
    return result;
  }

  /** Shows a change of state at once, and the latest progress within a state once per interval. */
  function createProgressListener(jobKey: string, signal: AbortSignal) {
    const getJobState = () => store.getState().jobs.get(jobKey)?.state;
    let pendingProgress: DownloadProgress | null = null;

    function flushProgress(): void {
      if (!signal.aborted && pendingProgress?.state === getJobState()) {
        setJob(jobKey, pendingProgress);
      }
      pendingProgress = null;
    }

    return (progress: DownloadProgress) => {
      if (!signal.aborted && progress.state !== getJobState()) {
        setJob(jobKey, progress);
      }
      if (!pendingProgress) {
        setTimeout(flushProgress, PROGRESS_INTERVAL_MS);
      }
      pendingProgress = progress;
    };
  }

  async function getPartialBytes(editionId: string, kind: ArchiveKind) {
    const edition = findEdition(editionId);
    try {
      return edition
        ? await services.downloads.getPartialBytes(edition, kind)
        : 0;
    } catch (error) {
      console.warn('Measuring the partial file failed', error);
      return 0;
    }
  }

  function findEdition(editionId: string): Edition | undefined {
    return editions.getState().editions.find(({ id }) => id === editionId);
  }

  function canStart(editionId: string, kind: ArchiveKind): boolean {
    const { installations } = editions.getState();
    return (
      kind === 'data' ||
      findInstallation(installations, editionId, 'data') !== undefined
    );
  }

  async function runJob(
    userId: string,
    editionId: string,
    kind: ArchiveKind,
    signal: AbortSignal,
  ): Promise<void> {
    const jobKey = getJobKey(editionId, kind);
    const { fetchEditions, applyInstallationChange } = editions.getState();
    // A later operation sets the job's state itself, without waiting for this one to stop.
    const endJob = (job: DownloadJob | null) => {
      if (operations.get(jobKey)?.controller.signal === signal) {
        setJob(jobKey, job);
      }
    };
    try {
      if (canStart(editionId, kind)) {
        const change = await services.downloads.downloadArchive({
          userId,
          editionId,
          kind,
          signal,
          fetchEditions: () => fetchEditions(userId, signal),
          onProgress: createProgressListener(jobKey, signal),
        });
        await applyInstallationChange(change);
      }
      endJob(null);
    } catch (error) {
      const bytesDone = await getPartialBytes(editionId, kind);
      if (signal.aborted) {
        endJob(createPausedJob(bytesDone));
        return;
      }
      console.warn(`Downloading ${jobKey} failed`, error);
      endJob({
        state: 'failed',
        bytesDone,
        failure: getDownloadFailure(error),
      });
      const retryJob = () =>
        void store.getState().startDownload(editionId, kind);
      session.getState().reportFailure(error, retryJob);
    }
  }

  async function recoverFiles(): Promise<void> {
    const state = editions.getState();
    const sizes = await services.downloads.recoverFiles(
      state.editions,
      state.installations,
    );
    for (const [jobKey, bytesDone] of sizes) {
      if (!operations.has(jobKey)) {
        setJob(jobKey, createPausedJob(bytesDone));
      }
    }
    await services.editions.removeOrphanedDirectories();
  }

  const store = createStore<DownloadsState>()((_set, get) => ({
    jobs: new Map(),

    startDownload: async (editionId, kind) => {
      const jobKey = getJobKey(editionId, kind);
      const job = get().jobs.get(jobKey);
      const { account } = session.getState();
      const edition = findEdition(editionId);
      const isRunning =
        job?.state === 'downloading' || job?.state === 'unpacking';
      if (isRunning || !account || !edition || !canStart(editionId, kind)) {
        return;
      }
      setJob(jobKey, {
        state: 'downloading',
        bytesDone: job && 'bytesDone' in job ? job.bytesDone : 0,
        bytesTotal: edition.archives[kind].size,
      });
      await runExclusive([jobKey], signal =>
        runJob(account.userId, editionId, kind, signal),
      );
    },

    cancelDownload: (editionId, kind) => {
      const jobKey = getJobKey(editionId, kind);
      setJob(jobKey, { state: 'cancelled' });
      return runExclusive([jobKey], () =>
        services.downloads.discardDownload(editionId, kind),
      );
    },

    deleteArchive: (editionId, kind) => {
      const kinds = kind === 'data' ? ARCHIVE_KINDS : [kind];
      const jobKeys = kinds.map(deleted => getJobKey(editionId, deleted));
      jobKeys.forEach(jobKey => setJob(jobKey, null));
      return runExclusive(jobKeys, async () => {
        const change = await services.editions.uninstallArchives(
          editionId,
          kinds,
        );
        await editions.getState().applyInstallationChange(change);
        for (const deleted of kinds) {
          await services.downloads.discardDownload(editionId, deleted);
        }
      });
    },

    waitUntilIdle: async () => {
      await recovery;
      await Promise.all(
        [...operations.values()].map(({ completion }) => completion),
      );
    },
  }));

  editions.subscribe(({ isRestored }, previous) => {
    if (isRestored && !previous.isRestored) {
      recovery = recoverFiles().catch((error: unknown) =>
        console.warn('Recovering edition files failed', error),
      );
    }
  });
  session.subscribe(({ account }, previous) => {
    if (account?.userId !== previous.account?.userId) {
      operations.forEach(({ controller }) => controller.abort());
      for (const [jobKey, job] of store.getState().jobs) {
        if (job.state === 'failed') {
          setJob(jobKey, createPausedJob(job.bytesDone));
        }
      }
    }
  });
  return store;
}
