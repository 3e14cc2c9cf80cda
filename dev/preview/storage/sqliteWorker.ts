// Runs SQLite off the main thread, as the phone does. OPFS access handles exist only in workers.
import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import type { BoundValue } from '@dev/sqlite/createStrictDatabaseFactory';

/** Pool slots kept free for a new database and for journals. */
const SPARE_FILE_COUNT = 6;

async function openPool() {
  // The pool admits one worker. The lock is released when that worker's page unloads.
  await new Promise<void>(resolve => {
    void navigator.locks.request('sqlite-pool', () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
  const sqlite = await initializeSqlite();
  return sqlite.installOpfsSAHPoolVfs({});
}

const poolPromise = openPool();
const connections = new Map<string, Database>();

function getConnection(poolFileName: string): Database {
  const connection = connections.get(poolFileName);
  if (connection === undefined) {
    throw new Error(`The database ${poolFileName} is not open`);
  }
  return connection;
}

const sqliteWorker = {
  async open(poolFileName: string): Promise<void> {
    const pool = await poolPromise;
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
    connections.set(poolFileName, new pool.OpfsSAHPoolDb(poolFileName));
  },

  execute(poolFileName: string, sql: string, parameters: BoundValue[]) {
    const bind = parameters.length > 0 ? parameters : undefined;
    return getConnection(poolFileName).selectObjects(sql, bind);
  },

  close(poolFileName: string): void {
    getConnection(poolFileName).close();
    connections.delete(poolFileName);
  },

  async getSize(poolFileName: string): Promise<number> {
    const bytes = await (await poolPromise).exportFile(poolFileName);
    return bytes.length;
  },

  async remove(poolFileName: string): Promise<void> {
    const pool = await poolPromise;
    pool.unlink(poolFileName);
    pool.unlink(`${poolFileName}-journal`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
