import { createStore } from 'zustand';
import { getFailureReason } from '@/api/errors';
import { isSameScope, type ChecklistScope } from '@/domain/checklist';
import { addChanges, type SyncDirection } from '@/domain/checklistMerge';
import { SyncError } from '@/services/sync/errors';
import type { SyncCallbacks, SyncService } from '@/services/sync/syncService';
import type { ChecklistStore } from '../checklist/types';
import type { MemoDraftsStore } from '../memoDrafts/store';
import type { PreferencesStore } from '../preferences/store';
import type { SessionStore } from '../session/store';
import type {
  ConflictPrompt,
  SyncFailure,
  SyncOutcome,
  SyncState,
  SyncStatus,
} from './types';

interface Dependencies {
  session: SessionStore;
  preferences: PreferencesStore;
  checklist: ChecklistStore;
  memoDrafts: MemoDraftsStore;
}

const INITIAL_STATUS: SyncStatus = {
  base: null,
  runningDirection: null,
  prompt: null,
  outcome: null,
  hasRemoteChanges: false,
};

const getScopeKey = ({ userId, editionId }: ChecklistScope) =>
  `${userId}/${editionId}`;

export function selectSyncStatus(
  { statuses }: SyncState,
  scope: ChecklistScope,
): SyncStatus {
  return statuses.get(getScopeKey(scope)) ?? INITIAL_STATUS;
}

export function createSyncStore(
  service: SyncService,
  { session, preferences, checklist, memoDrafts }: Dependencies,
) {
  // A later check or a merge outdates the result of a running check.
  let lastCheckId = 0;

  return createStore<SyncState>()((set, get) => {
    const getStatus = (scope: ChecklistScope) => selectSyncStatus(get(), scope);

    function updateStatus(scope: ChecklistScope, changes: Partial<SyncStatus>) {
      const status = { ...getStatus(scope), ...changes };
      set({
        statuses: new Map(get().statuses).set(getScopeKey(scope), status),
      });
    }

    async function flushMemos(scope: ChecklistScope): Promise<void> {
      await memoDrafts.getState().flushMemos();
      await checklist.getState().waitUntilIdle();
      for (const [key, draft] of memoDrafts.getState().drafts) {
        if (draft.hasFailed && isSameScope(draft.scope, scope)) {
          throw new SyncError('unsavedMemo', `The memo ${key} is not stored`);
        }
      }
    }

    /** The callbacks record each merge in `outcome`. */
    function createCallbacks(
      scope: ChecklistScope,
      outcome: SyncOutcome,
    ): SyncCallbacks {
      return {
        flushEdits: () => flushMemos(scope),

        requestChoice: conflicts =>
          new Promise(resolve => {
            const prompt: ConflictPrompt = {
              direction: outcome.direction,
              conflicts,
              submitChoice: choice => {
                // A second tap on a closing sheet must not dismiss a later prompt.
                if (getStatus(scope).prompt === prompt) {
                  updateStatus(scope, { prompt: null });
                  resolve(choice);
                }
              },
            };
            updateStatus(scope, { prompt });
          }),

        onMerged: async ({ changes, hasUpdates }, wasRolledBack) => {
          outcome.imported = outcome.imported
            ? addChanges(outcome.imported, changes)
            : changes;
          outcome.wasRolledBack ||= wasRolledBack;
          if (hasUpdates && isSameScope(scope, checklist.getState().scope)) {
            await checklist.getState().loadChecklist();
          }
        },
      };
    }

    async function saveSyncTime({ userId, editionId }: ChecklistScope) {
      if (preferences.getState().userId === userId) {
        const lastSyncedAt = new Date().toISOString();
        await preferences
          .getState()
          .updateEditionPreferences(editionId, { lastSyncedAt })
          .catch((error: unknown) =>
            console.warn('Saving lastSyncedAt failed', error),
          );
      }
    }

    function classifyFailure(
      error: unknown,
      scope: ChecklistScope,
      direction: SyncDirection,
    ): SyncFailure {
      if (error instanceof SyncError) {
        return error.reason;
      }
      const { account, reportFailure } = session.getState();
      return account?.userId === scope.userId
        ? reportFailure(error, () => void get().syncChecklist(scope, direction))
        : getFailureReason(error);
    }

    return {
      statuses: new Map(),

      syncChecklist: async (scope, direction) => {
        if (getStatus(scope).runningDirection) {
          return;
        }
        updateStatus(scope, { runningDirection: direction, outcome: null });
        const outcome: SyncOutcome = {
          direction,
          imported: null,
          exported: null,
          wasRolledBack: false,
          failure: null,
        };
        const callbacks = createCallbacks(scope, outcome);
        try {
          if (direction === 'import') {
            await service.importChecklist(scope, callbacks);
          } else {
            outcome.exported = await service.exportChecklist(scope, callbacks);
          }
        } catch (error) {
          outcome.failure = classifyFailure(error, scope, direction);
        }
        if (direction === 'import' ? outcome.imported : outcome.exported) {
          await saveSyncTime(scope);
        }
        if (outcome.imported) {
          lastCheckId += 1;
          updateStatus(scope, { hasRemoteChanges: false });
          await get().loadMergeBase(scope);
        }
        updateStatus(scope, { runningDirection: null, outcome });
      },

      loadMergeBase: async scope => {
        try {
          updateStatus(scope, { base: await service.loadMergeBase(scope) });
        } catch (error) {
          console.warn('Loading the merge base failed', error);
          updateStatus(scope, { base: null });
        }
      },

      checkRemoteChanges: async scope => {
        const checkId = ++lastCheckId;
        try {
          const hasRemoteChanges = await service.hasRemoteChanges(scope);
          if (checkId === lastCheckId) {
            updateStatus(scope, { hasRemoteChanges });
          }
        } catch (error) {
          if (getFailureReason(error) === 'storage') {
            console.warn('Reading the merge base failed', error);
          }
        }
      },

      clearOutcome: scope => updateStatus(scope, { outcome: null }),
    };
  });
}
