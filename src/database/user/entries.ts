import type { CircleSummary } from '@/domain/catalog';
import type {
  ChecklistEntry,
  ChecklistScope,
  ColorIndex,
} from '@/domain/checklist';
import type { SqlExecutor } from '@/platform/types';
import { insertRows } from '../insertRows';

interface EntryRow {
  circleId: number;
  colorIndex: ColorIndex | null;
  visited: number;
  memoJson: string;
  updatedAt: string;
  circleJson: string;
}

const COLUMNS =
  'circleId, colorIndex, visited, memoJson, updatedAt, circleJson';
const SELECT_ENTRIES = `SELECT ${COLUMNS} FROM entries WHERE userId = ? AND editionId = ?`;

function parseEntry(row: EntryRow): ChecklistEntry {
  return {
    circleId: row.circleId,
    colorIndex: row.colorIndex,
    visited: row.visited === 1,
    memo: JSON.parse(row.memoJson) as string,
    updatedAt: row.updatedAt,
    circle: JSON.parse(row.circleJson) as CircleSummary | null,
  };
}

export async function findEntries(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
): Promise<ChecklistEntry[]> {
  const rows = await executor.execute<EntryRow>(SELECT_ENTRIES, [
    userId,
    editionId,
  ]);
  return rows.map(parseEntry);
}

export async function findEntry(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
  circleId: number,
): Promise<ChecklistEntry | null> {
  const [row] = await executor.execute<EntryRow>(
    `${SELECT_ENTRIES} AND circleId = ?`,
    [userId, editionId, circleId],
  );
  return row ? parseEntry(row) : null;
}

/** Replaces whole entries. Call it in the transaction that read them. */
export async function saveEntries(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
  entries: ChecklistEntry[],
): Promise<void> {
  await insertRows(
    executor,
    `INSERT OR REPLACE INTO entries (userId, editionId, ${COLUMNS})`,
    entries.map(entry => [
      userId,
      editionId,
      entry.circleId,
      entry.colorIndex,
      Number(entry.visited),
      JSON.stringify(entry.memo),
      entry.updatedAt,
      JSON.stringify(entry.circle),
    ]),
  );
}

/** Stores each circle as the last known state of its entry. */
export async function saveLastKnownCircles(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
  circles: CircleSummary[],
): Promise<void> {
  // CROSS JOIN fixes the loop order. With UPDATE FROM, SQLite scans `circles` once per entry.
  await executor.execute(
    `INSERT OR REPLACE INTO entries (userId, editionId, ${COLUMNS})
     SELECT userId, editionId, circleId, colorIndex, visited, memoJson, updatedAt, circles.value
     FROM json_each(?) AS circles CROSS JOIN entries
     WHERE userId = ? AND editionId = ? AND circleId = circles.value ->> 'id'`,
    [JSON.stringify(circles), userId, editionId],
  );
}
