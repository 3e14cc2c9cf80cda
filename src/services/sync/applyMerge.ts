import { findEntries, saveEntries } from '@/database/user/entries';
import { deletePendingExports, saveMergeBase } from '@/database/user/snapshots';
import {
  createEmptyEntry,
  type ChecklistEntry,
  type ChecklistScope,
} from '@/domain/checklist';
import {
  areConflictsShown,
  countChanges,
  hasSameFields,
  mergeChecklists,
  type ChangeCounts,
  type ConflictChoice,
  type EntryVersions,
  type SyncDirection,
} from '@/domain/checklistMerge';
import type { SqlExecutor } from '@/platform/types';
import type { RemoteState } from './fetchRemoteState';

/** The user's choice, and the conflicts that were on screen when it was made. */
export interface Decision {
  choice: ConflictChoice;
  conflicts: EntryVersions[];
}

export const NO_DECISION: Decision = { choice: 'keepLocal', conflicts: [] };

export interface AppliedMerge {
  /** All stored entries after the merge. */
  entries: ReadonlyMap<number, ChecklistEntry>;
  changes: ChangeCounts;
  /** Also true when only a memo outside the checklist changed. */
  hasUpdates: boolean;
}

/**
 * Merges the remote checklist into the stored entries, and makes it the merge base.
 * Writes nothing, and returns all conflicts, when `decision` does not cover one of them.
 */
export async function applyMerge(
  transaction: SqlExecutor,
  scope: ChecklistScope,
  direction: SyncDirection,
  { remote, ancestor, pendingExports }: RemoteState,
  decision: Decision,
): Promise<AppliedMerge | { conflicts: EntryVersions[] }> {
  const storedEntries = await findEntries(transaction, scope);
  const local = new Map(storedEntries.map(entry => [entry.circleId, entry]));
  const { updates, conflicts } = mergeChecklists({
    direction,
    base: ancestor.entries,
    local,
    remote: remote.entries,
    choice: decision.choice,
  });
  if (!areConflictsShown(conflicts, decision.conflicts)) {
    return { conflicts };
  }

  const now = new Date().toISOString();
  const updatedEntries = Array.from(updates, ([circleId, fields]) => {
    const remoteEntry = remote.entries.get(circleId);
    const isRemote = remoteEntry && hasSameFields(remoteEntry, fields);
    return {
      ...(local.get(circleId) ??
        createEmptyEntry({ circleId, circle: null }, now)),
      colorIndex: fields.colorIndex,
      memo: fields.memo,
      updatedAt: isRemote ? remoteEntry.updatedAt : now,
    };
  });
  await saveEntries(transaction, scope, updatedEntries);
  await saveMergeBase(transaction, scope, {
    revision: remote.revision,
    entries: remote.entries,
    exportId: ancestor.exportId,
  });
  if (pendingExports.length === 0) {
    await deletePendingExports(transaction, scope);
  }

  const entries = new Map(local);
  updatedEntries.forEach(entry => entries.set(entry.circleId, entry));
  return {
    entries,
    changes: countChanges(local, entries),
    hasUpdates: updates.size > 0,
  };
}
