import {
  createDatabase,
  type SqliteConnection,
} from '@/platform/createDatabase';
import type { DatabaseFactory, SqlValue } from '@/platform/types';
import { assertPhoneSupportsSql } from './assertPhoneSupportsSql';

/** Whole numbers are bigints, which must be bound as INTEGER; any other number is REAL. */
export type BoundValue = SqlValue | bigint;

/** An open file of a SQLite build other than the phone's, with double-quoted strings off. */
export interface SqliteDriver {
  /** Runs one statement with positional parameters, and returns its rows as objects. */
  execute(sql: string, parameters: BoundValue[]): object[] | Promise<object[]>;
  close(): void | Promise<void>;
}

/** Gives a driver the queue, the value conversions and the limits of the phone's SQLite. */
export function createStrictDatabaseFactory(
  openDriver: (path: string) => SqliteDriver | Promise<SqliteDriver>,
): DatabaseFactory {
  const openPaths = new Set<string>();

  return {
    async open(path) {
      if (openPaths.has(path)) {
        throw new Error(`Database ${path} is already open`);
      }
      openPaths.add(path);
      try {
        const driver = await openDriver(path);
        // SQLite's defaults, which the phone uses and the other builds change.
        await driver.execute('PRAGMA foreign_keys = OFF', []);
        await driver.execute('PRAGMA cache_size = -2000', []);
        return await createDatabase(
          createConnection(driver, () => openPaths.delete(path)),
        );
      } catch (error) {
        openPaths.delete(path);
        throw error;
      }
    },
  };
}

function createConnection(
  driver: SqliteDriver,
  onClose: () => void,
): SqliteConnection {
  return {
    async execute(sql, parameters) {
      assertPhoneSupportsSql(sql);
      const rows = await driver.execute(sql, parameters.map(toBoundValue));
      return rows.map(toPhoneRow);
    },
    async close() {
      await driver.close();
      onClose();
    },
  };
}

function toBoundValue(value: unknown, index: number): BoundValue {
  if (typeof value === 'number') {
    return Number.isSafeInteger(value) ? BigInt(value) : value;
  }
  if (typeof value === 'string' || value === null) {
    return value;
  }
  throw new TypeError(
    `parameters[${index}] must be a string, a number or null, got ${typeof value}`,
  );
}

/** Copies the row, since Jest treats objects created by a native addon as foreign. */
function toPhoneRow(row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [column, toPhoneValue(value)]),
  );
}

function toPhoneValue(value: unknown): unknown {
  if (typeof value === 'string' && value.includes('\0')) {
    return value.slice(0, value.indexOf('\0'));
  }
  return typeof value === 'bigint' ? Number(value) : value;
}
