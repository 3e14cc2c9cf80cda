import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
import type { DatabaseFactory } from '@/platform/types';
import {
  createStrictDatabaseFactory,
  type BoundValue,
} from '../sqlite/createStrictDatabaseFactory';

/** The phone's errors carry a message and no SQLite result code. */
function runWithPhoneErrors<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error(String(error), { cause: error });
  }
}

function openConnection(filePath: string): BetterSqlite.Database {
  const connection = new BetterSqlite(filePath, { timeout: 0 });
  // SQLite's default, which the phone uses; better-sqlite3 raises it to 16 MB.
  connection.pragma('cache_size = -2000');
  return connection;
}

export function createNodeDatabases(directory: string): DatabaseFactory {
  return createStrictDatabaseFactory(path => {
    const connection = runWithPhoneErrors(() =>
      openConnection(join(directory, path)),
    );
    return {
      async execute(sql, parameters) {
        // On the phone, a statement runs on another thread while the event loop continues.
        await setImmediate();
        return runWithPhoneErrors(() =>
          runStatement(connection, sql, parameters),
        );
      },
      close() {
        connection.close();
      },
    };
  });
}

function runStatement(
  connection: BetterSqlite.Database,
  sql: string,
  parameters: BoundValue[],
): object[] {
  const statement = connection.prepare<[unknown], object>(sql);
  // better-sqlite3 treats a numbered parameter (?1) as a named one.
  const bindings = /\?\d/.test(sql)
    ? Object.fromEntries(parameters.map((value, index) => [index + 1, value]))
    : parameters;
  if (statement.reader) {
    return statement.all(bindings);
  }
  statement.run(bindings);
  return [];
}
