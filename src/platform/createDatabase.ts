import { createSerialQueue } from './createSerialQueue';
import type { Database, SqlExecutor, SqlValue } from './types';

/** An open SQLite file that runs single statements, with no queue or transaction handling. */
export interface SqliteConnection {
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/**
 * Adds the queue and the transactions of `Database` to a connection.
 *
 * nitro-sqlite's own `transaction` is unsuitable: it commits on the JavaScript thread, leaves
 * the transaction open when COMMIT fails, and replaces the error that the callback threw.
 */
export async function createDatabase(
  connection: SqliteConnection,
): Promise<Database> {
  await enableDurableCommits(connection);

  const enqueueOperation = createSerialQueue();
  let isClosed = false;

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    return isClosed
      ? Promise.reject(new Error('The database connection is closed'))
      : enqueueOperation(operation);
  }

  return {
    execute: <Row>(sql: string, parameters: SqlValue[] = []) =>
      enqueue(() => connection.execute(sql, parameters) as Promise<Row[]>),
    transaction: work => enqueue(() => runTransaction(connection, work)),
    close() {
      const result = enqueue(() => connection.close());
      isClosed = true;
      return result;
    },
  };
}

/** The phone's SQLite build does not sync on commit in WAL mode, and iOS flushes to storage only on F_FULLFSYNC. */
async function enableDurableCommits(connection: SqliteConnection) {
  try {
    await connection.execute('PRAGMA synchronous = EXTRA', []);
    await connection.execute('PRAGMA fullfsync = ON', []);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function runTransaction<Result>(
  connection: SqliteConnection,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  // Statements are chained because the native thread pool does not preserve call order.
  // A failed statement fails those after it: SQLite may have rolled the transaction back.
  let lastStatement: Promise<unknown> = Promise.resolve();
  let isFinished = false;

  function execute<Row>(sql: string, parameters: SqlValue[] = []) {
    if (isFinished) {
      return Promise.reject(new Error('The transaction has finished'));
    }
    const rows = lastStatement.then(() => connection.execute(sql, parameters));
    lastStatement = rows;
    return rows as Promise<Row[]>;
  }

  await connection.execute('BEGIN', []);
  try {
    const result = await work({ execute });
    const commit = execute('COMMIT');
    isFinished = true;
    await commit;
    return result;
  } catch (error) {
    isFinished = true;
    await Promise.allSettled([lastStatement]);
    // ROLLBACK fails when SQLite has already rolled back, as it does when the disk is full.
    await Promise.allSettled([connection.execute('ROLLBACK', [])]);
    throw error;
  }
}
