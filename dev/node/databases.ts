import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
import type { DatabaseFactory } from '@/platform/types';
import {
  createStrictDatabaseFactory,
  type BoundValue,
} from '../sqlite/createStrictDatabaseFactory';

export function createNodeDatabases(directory: string): DatabaseFactory {
  return createStrictDatabaseFactory(path => {
    const connection = new BetterSqlite(join(directory, path), { timeout: 0 });
    return {
      async execute(sql, parameters) {
        // On the phone, a statement runs on another thread while the event loop continues.
        await setImmediate();
        try {
          return runStatement(connection, sql, parameters);
        } catch (error) {
          // The phone's errors carry a message and no SQLite result code.
          throw new Error(String(error), { cause: error });
        }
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
