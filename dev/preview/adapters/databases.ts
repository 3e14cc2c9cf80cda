import type { Remote } from 'comlink';

import type { DatabaseFactory } from '@/platform/types';
import { createStrictDatabaseFactory } from '@dev/sqlite/createStrictDatabaseFactory';

import { applyQueryFault, assertStorageWritable } from '../device';
import type { FileTree } from '../storage/fileTree';
import type { SqliteWorker } from '../storage/sqliteWorker';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER)\b/i;

/** The pool's file name is independent of the path, so moving a database copies nothing. */
async function ensurePoolFileName(
  fileTree: FileTree,
  path: string,
): Promise<string> {
  const entry = await fileTree.getEntry(path);
  if (entry?.kind === 'database') {
    return entry.poolFileName;
  }
  if (entry !== undefined) {
    throw new Error(`${path} is a ${entry.kind}, not a database`);
  }
  const poolFileName = `/${crypto.randomUUID()}`;
  await fileTree.writeEntry(path, { kind: 'database', poolFileName });
  return poolFileName;
}

export function createDatabaseFactory(
  fileTree: FileTree,
  sqlite: Remote<SqliteWorker>,
): DatabaseFactory {
  return createStrictDatabaseFactory(async path => {
    const poolFileName = await ensurePoolFileName(fileTree, path);
    await sqlite.open(poolFileName);
    return {
      async execute(sql, parameters) {
        await applyQueryFault(sql);
        if (WRITE_STATEMENT.test(sql)) {
          assertStorageWritable();
        }
        return sqlite.execute(poolFileName, sql, parameters);
      },
      close: () => sqlite.close(poolFileName),
    };
  });
}
