import { z } from 'zod';
import { fetchEditions } from '@/api/editions';
import {
  getCatalogDatabasePath,
  getItemsDatabasePath,
} from '@/database/catalog/schema';
import {
  editionSchema,
  findInstallation,
  installationSchema,
  type ArchiveKind,
  type Edition,
  type Installation,
} from '@/domain/editions';
import { createSerialQueue } from '@/platform/createSerialQueue';
import type { Adapters } from '@/platform/types';
import { readJson, writeJson } from '../jsonStorage';
import { createRandomHex } from '../randomHex';
import type { SessionService } from '../session/sessionService';
import {
  getManifestPath,
  unpackArchive,
  type UnpackRequest,
} from './unpackArchive';

const EDITIONS_DIRECTORY = 'editions';
const LIST_KEY = 'editions/list';
const INSTALLATIONS_KEY = 'editions/installations';

const listSchema = z.object({ editions: z.array(editionSchema).default([]) });
const installationsSchema = z.object({
  installations: z.array(installationSchema).default([]),
});

/** The file whose absence shows that an installation's directory is gone. */
const MAIN_FILE_PATHS = {
  data: getCatalogDatabasePath,
  cuts: getManifestPath,
  items: getItemsDatabasePath,
};

type InstallRequest = Omit<UnpackRequest, 'editionId' | 'directory'> & {
  edition: Edition;
};

export type EditionService = ReturnType<typeof createEditionService>;

/**
 * Owns the edition list and the installed archives, which all accounts on the device share.
 * A directory is current only while a stored installation names it.
 */
export function createEditionService(
  adapters: Adapters,
  session: SessionService,
) {
  const { keyValueStorage, fileSystem, crypto } = adapters;
  const enqueueWrite = createSerialQueue();

  async function readInstallations(): Promise<Installation[]> {
    const stored = await readJson(
      keyValueStorage,
      INSTALLATIONS_KEY,
      installationsSchema,
    );
    return stored.installations;
  }

  /** Replaces the edition's installations of `kinds` in one write. Resolves with the replaced ones. */
  function replaceInstallations(
    editionId: string,
    kinds: readonly ArchiveKind[],
    replacements: Installation[],
  ): Promise<Installation[]> {
    return enqueueWrite(async () => {
      const stored = await readInstallations();
      const replaced = kinds.flatMap(
        kind => findInstallation(stored, editionId, kind) ?? [],
      );
      const kept = stored.filter(candidate => !replaced.includes(candidate));
      await writeJson(keyValueStorage, INSTALLATIONS_KEY, {
        installations: [...kept, ...replacements],
      });
      return replaced;
    });
  }

  async function hasFiles({ kind, directory }: Installation): Promise<boolean> {
    try {
      const path = MAIN_FILE_PATHS[kind](directory);
      return Boolean(await fileSystem.getFileSize(path));
    } catch (error) {
      console.warn(`Checking ${directory} failed`, error);
      return true;
    }
  }

  /** Leaves a directory that cannot be removed to `removeOrphanedDirectories`. */
  async function removeDirectory(directory: string): Promise<void> {
    await fileSystem
      .remove(directory)
      .catch((error: unknown) =>
        console.warn(`Removing ${directory} failed`, error),
      );
  }

  return {
    removeDirectory,

    async loadCachedEditions(): Promise<Edition[]> {
      return (await readJson(keyValueStorage, LIST_KEY, listSchema)).editions;
    },

    async fetchEditions(userId: string, signal?: AbortSignal) {
      const editions = await fetchEditions(
        session.createClient(userId),
        signal,
      );
      // A full disk must reach the free-space check, which explains it.
      await writeJson(keyValueStorage, LIST_KEY, { editions }).catch(
        (error: unknown) => console.warn('Caching the editions failed', error),
      );
      return editions;
    },

    /** Omits an installation whose files are gone, but keeps its record in case they are only unreadable for now. */
    async loadInstallations(): Promise<Installation[]> {
      const stored = await readInstallations();
      const isPresent = await Promise.all(stored.map(hasFiles));
      return stored.filter((_, index) => isPresent[index]);
    },

    /** Unpacks into a new directory and makes it current. The caller closes and removes what it replaced. */
    async installArchive({ edition, ...request }: InstallRequest) {
      const { kind, signal } = request;
      const editionId = edition.id;
      const name = `${editionId}.${kind}.${createRandomHex(crypto, 8)}`;
      const directory = `${EDITIONS_DIRECTORY}/${name}`;
      try {
        const formatVersion = await unpackArchive(adapters, {
          ...request,
          editionId,
          directory,
        });
        signal.throwIfAborted();
        const downloadedAt = new Date().toISOString();
        const added = [
          { edition, kind, directory, formatVersion, downloadedAt },
        ];
        const removed = await replaceInstallations(editionId, [kind], added);
        return { added, removed };
      } catch (error) {
        await removeDirectory(directory);
        throw error;
      }
    },

    /** Removes the records only. The caller closes and removes their directories. */
    async uninstallArchives(editionId: string, kinds: readonly ArchiveKind[]) {
      const removed = await replaceInstallations(editionId, kinds, []);
      return { added: [], removed };
    },

    /** Removes what a killed install or delete left behind. No install may be running. */
    async removeOrphanedDirectories(): Promise<void> {
      const installations = await readInstallations();
      for (const name of await fileSystem.listDirectory(EDITIONS_DIRECTORY)) {
        const path = `${EDITIONS_DIRECTORY}/${name}`;
        if (!installations.some(({ directory }) => directory === path)) {
          await removeDirectory(path);
        }
      }
    },
  };
}
