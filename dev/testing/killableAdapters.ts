import type { Database } from '@/platform/types';
import type { NodeAdapters } from '../node/createNodeAdapters';

/** Receives the name and the arguments of each storage or download call, before the call runs. */
type CallListener = (name: string, parameters: unknown[]) => void;

export interface KillableAdapters {
  adapters: NodeAdapters;
  /** From now on, no storage or download call starts or settles, as in a killed process. */
  kill: () => void;
  /** Closes the database files, so that another instance can open them. */
  releaseDatabases: () => Promise<void>;
  /** A listener that throws fails the call. */
  setCallListener: (listener: CallListener | null) => void;
}

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

export function createKillableAdapters(source: NodeAdapters): KillableAdapters {
  const openDatabases = new Map<Database, string>();
  const waitForever = () => new Promise<never>(() => undefined);
  let isKilled = false;
  let callListener: CallListener | null = null;

  function guardMethods<Adapter extends object>(adapter: Adapter): Adapter {
    const methods = Object.entries(adapter) as [string, AsyncMethod][];
    const guardedMethods = methods.map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        if (!isKilled) {
          callListener?.(name, parameters);
        }
        return isKilled
          ? waitForever()
          : method(...parameters).finally(() => isKilled && waitForever());
      },
    ]);
    return Object.fromEntries(guardedMethods) as Adapter;
  }

  async function openDatabase(path: string): Promise<Database> {
    const database = await source.databases.open(path);
    openDatabases.set(database, path);
    return guardMethods({
      ...database,
      close() {
        openDatabases.delete(database);
        return database.close();
      },
    });
  }

  return {
    adapters: {
      ...source,
      databases: guardMethods({ open: openDatabase }),
      keyValueStorage: guardMethods(source.keyValueStorage),
      keychain: guardMethods(source.keychain),
      downloader: guardMethods(source.downloader),
      fileSystem: {
        ...guardMethods(source.fileSystem),
        getUri: path => source.fileSystem.getUri(path),
      },
    },
    kill: () => {
      isKilled = true;
    },
    releaseDatabases: async () => {
      for (const [database, path] of openDatabases) {
        const closing = database.close();
        // A killed install's transaction waits forever for its next page, and so does its close.
        if (path === 'user.db') {
          await closing;
        }
      }
      openDatabases.clear();
    },
    setCallListener: listener => {
      callListener = listener;
    },
  };
}
