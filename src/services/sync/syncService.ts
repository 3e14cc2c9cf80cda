import { replaceChecklist } from '@/api/checklist';
import { getFailureReason } from '@/api/errors';
import {
  deletePendingExports,
  findMergeBase,
  saveMergeBase,
  savePendingExport,
} from '@/database/user/snapshots';
import type { ChecklistEntry, ChecklistScope } from '@/domain/checklist';
import {
  countChanges,
  isSameChecklist,
  type ChangeCounts,
  type ConflictChoice,
  type EntryVersions,
  type SyncDirection,
} from '@/domain/checklistMerge';
import { MAX_EXPORTED_ENTRY_COUNT, type RemoteEntry } from '@/domain/mergeBase';
import { replaceLoneSurrogates } from '@/domain/text';
import type { Crypto, Database } from '@/platform/types';
import { createRandomHex } from '../randomHex';
import type { SessionService } from '../session/sessionService';
import { applyMerge, NO_DECISION, type AppliedMerge } from './applyMerge';
import { SyncError } from './errors';
import { fetchRemoteState, type RemoteState } from './fetchRemoteState';

const MAX_EXPORT_ATTEMPT_COUNT = 3;
const EXPORT_ID_BYTE_COUNT = 16;

export interface SyncCallbacks {
  /** Stores edits that are not in the database yet. Runs before each read of the entries. */
  flushEdits: () => Promise<void>;
  /** Resolves with null when the user cancels. */
  requestChoice: (conflicts: EntryVersions[]) => Promise<ConflictChoice | null>;
  /** Runs after each committed merge. An export merges again after a concurrent write. */
  onMerged: (merge: AppliedMerge, wasRolledBack: boolean) => Promise<void>;
}

export type SyncService = ReturnType<typeof createSyncService>;

/** Imports and exports checklists. The caller runs one sync at a time for each scope. */
export function createSyncService(
  database: Database,
  session: SessionService,
  crypto: Crypto,
) {
  const fetchState = (scope: ChecklistScope) =>
    fetchRemoteState(database, session.createClient(scope.userId), scope);

  /** Returns null when the user cancels. */
  async function mergeRemote(
    scope: ChecklistScope,
    direction: SyncDirection,
    state: RemoteState,
    callbacks: SyncCallbacks,
    decision = NO_DECISION,
  ): Promise<AppliedMerge | null> {
    await callbacks.flushEdits();
    const result = await database.transaction(transaction =>
      applyMerge(transaction, scope, direction, state, decision),
    );
    if ('conflicts' in result) {
      const { conflicts } = result;
      const choice = await callbacks.requestChoice(conflicts);
      return choice === null
        ? null
        : mergeRemote(scope, direction, state, callbacks, {
            choice,
            conflicts,
          });
    }
    await callbacks.onMerged(result, state.ancestor.wasRolledBack);
    return result;
  }

  /** Returns the changes to the server's checklist. */
  async function sendEntries(
    scope: ChecklistScope,
    { remote, pendingExports }: RemoteState,
    { entries: localEntries }: AppliedMerge,
  ): Promise<ChangeCounts> {
    const entries = selectExportedEntries(localEntries);
    // A retry with the same entries keeps its ID, so pending exports do not accumulate.
    let exportId = pendingExports.find(pendingExport =>
      isSameChecklist(pendingExport.entries, entries),
    )?.exportId;
    if (exportId === undefined) {
      exportId = createRandomHex(crypto, EXPORT_ID_BYTE_COUNT);
      await savePendingExport(database, scope, { exportId, entries });
    }
    const revision = await replaceChecklist(
      session.createClient(scope.userId),
      scope.editionId,
      {
        exportId,
        expectedRevision: remote.revision,
        entries: [...entries.values()],
      },
    );
    await database.transaction(async transaction => {
      await saveMergeBase(transaction, scope, { revision, exportId, entries });
      await deletePendingExports(transaction, scope);
    });
    return countChanges(remote.entries, entries);
  }

  /** Returns the changes to the server's checklist, or null when the user cancels. */
  async function exportChecklist(
    scope: ChecklistScope,
    callbacks: SyncCallbacks,
  ): Promise<ChangeCounts | null> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const state = await fetchState(scope);
      const merge = await mergeRemote(scope, 'export', state, callbacks);
      try {
        return merge && (await sendEntries(scope, state, merge));
      } catch (error) {
        const isStale = getFailureReason(error) === 'preconditionFailed';
        if (!isStale || attemptCount === MAX_EXPORT_ATTEMPT_COUNT) {
          throw error;
        }
      }
    }
  }

  return {
    exportChecklist,

    async importChecklist(
      scope: ChecklistScope,
      callbacks: SyncCallbacks,
    ): Promise<void> {
      await mergeRemote(scope, 'import', await fetchState(scope), callbacks);
    },

    /** This phone's own export is not a remote change, even when its reply was lost. */
    async hasRemoteChanges(scope: ChecklistScope): Promise<boolean> {
      const { remote, ancestor } = await fetchState(scope);
      return !isSameChecklist(ancestor.entries, remote.entries);
    },

    loadMergeBase: (scope: ChecklistScope) => findMergeBase(database, scope),
  };
}

function selectExportedEntries(
  localEntries: ReadonlyMap<number, ChecklistEntry>,
): Map<number, RemoteEntry> {
  const entries = new Map<number, RemoteEntry>();
  localEntries.forEach(({ circleId, colorIndex, memo, updatedAt }) => {
    if (colorIndex !== null) {
      entries.set(circleId, {
        circleId,
        colorIndex,
        // The server refuses the whole request for one lone surrogate.
        memo: replaceLoneSurrogates(memo),
        updatedAt,
      });
    }
  });
  if (entries.size > MAX_EXPORTED_ENTRY_COUNT) {
    throw new SyncError(
      'tooManyEntries',
      `${entries.size} entries exceed the limit of ${MAX_EXPORTED_ENTRY_COUNT}`,
    );
  }
  return entries;
}
