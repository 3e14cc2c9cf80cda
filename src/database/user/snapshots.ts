import type { ChecklistScope, ColorIndex } from '@/domain/checklist';
import type { Snapshot } from '@/domain/checklistMerge';
import {
  EMPTY_MERGE_BASE,
  type MergeBase,
  type PendingExport,
} from '@/domain/mergeBase';
import type { SqlExecutor } from '@/platform/types';

// A snapshot is only read and written whole, so it is one JSON value.
type StoredEntry = [
  circleId: number,
  colorIndex: ColorIndex | null,
  memo: string,
];

function serializeSnapshot(snapshot: Snapshot): string {
  const entries: StoredEntry[] = [];
  snapshot.forEach(({ colorIndex, memo }, circleId) =>
    entries.push([circleId, colorIndex, memo]),
  );
  return JSON.stringify(entries);
}

function parseSnapshot(entriesJson: string): Snapshot {
  const entries = JSON.parse(entriesJson) as StoredEntry[];
  return new Map(
    entries.map(([circleId, colorIndex, memo]) => [
      circleId,
      { colorIndex, memo },
    ]),
  );
}

type Row<Value> = Omit<Value, 'entries'> & { entriesJson: string };

export async function findMergeBase(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
): Promise<MergeBase> {
  const [row] = await executor.execute<Row<MergeBase>>(
    'SELECT revision, exportId, entriesJson FROM mergeBases WHERE userId = ? AND editionId = ?',
    [userId, editionId],
  );
  if (!row) {
    return EMPTY_MERGE_BASE;
  }
  const { revision, exportId, entriesJson } = row;
  return { revision, exportId, entries: parseSnapshot(entriesJson) };
}

export async function saveMergeBase(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
  { revision, exportId, entries }: MergeBase,
): Promise<void> {
  await executor.execute(
    `INSERT OR REPLACE INTO mergeBases (userId, editionId, revision, exportId, entriesJson)
     VALUES (?, ?, ?, ?, ?)`,
    [userId, editionId, revision, exportId, serializeSnapshot(entries)],
  );
}

/** Newest first. */
export async function findPendingExports(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
): Promise<PendingExport[]> {
  const rows = await executor.execute<Row<PendingExport>>(
    `SELECT exportId, entriesJson FROM pendingExports
     WHERE userId = ? AND editionId = ? ORDER BY position DESC`,
    [userId, editionId],
  );
  return rows.map(({ exportId, entriesJson }) => ({
    exportId,
    entries: parseSnapshot(entriesJson),
  }));
}

export async function savePendingExport(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
  { exportId, entries }: PendingExport,
): Promise<void> {
  await executor.execute(
    'INSERT INTO pendingExports (userId, editionId, exportId, entriesJson) VALUES (?, ?, ?, ?)',
    [userId, editionId, exportId, serializeSnapshot(entries)],
  );
}

export async function deletePendingExports(
  executor: SqlExecutor,
  { userId, editionId }: ChecklistScope,
): Promise<void> {
  await executor.execute(
    'DELETE FROM pendingExports WHERE userId = ? AND editionId = ?',
    [userId, editionId],
  );
}
