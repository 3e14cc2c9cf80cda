import type { SqlExecutor, SqlValue } from '@/platform/types';

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200;

/**
 * Runs `INSERT ... VALUES` for many rows in few statements.
 * `head` is the SQL before VALUES, and `tail` an optional ON CONFLICT clause.
 */
export async function insertRows(
  executor: SqlExecutor,
  head: string,
  rows: SqlValue[][],
  tail = '',
): Promise<void> {
  const tuple = `(${rows[0]?.map(() => '?').join(',')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const tuples = batch.map(() => tuple).join(',');
    await executor.execute(`${head} VALUES ${tuples} ${tail}`, batch.flat());
  }
}
