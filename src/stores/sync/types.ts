import type { FailureReason } from '@/api/errors';
import type { ChecklistScope } from '@/domain/checklist';
import type {
  ChangeCounts,
  ConflictChoice,
  EntryVersions,
  SyncDirection,
} from '@/domain/checklistMerge';
import type { MergeBase } from '@/domain/mergeBase';
import type { SyncErrorReason } from '@/services/sync/errors';

export type SyncFailure = FailureReason | SyncErrorReason;

export interface ConflictPrompt {
  direction: SyncDirection;
  conflicts: EntryVersions[];
  /** Continues the sync. Null cancels it. */
  submitChoice: (choice: ConflictChoice | null) => void;
}

/** What the last sync did. An export can merge and then fail. */
export interface SyncOutcome {
  direction: SyncDirection;
  /** The changes to this phone's checklist. */
  imported: ChangeCounts | null;
  /** The changes to the server's checklist. */
  exported: ChangeCounts | null;
  wasRolledBack: boolean;
  failure: SyncFailure | null;
}

export interface SyncStatus {
  /** Null until it is loaded. */
  base: MergeBase | null;
  runningDirection: SyncDirection | null;
  prompt: ConflictPrompt | null;
  outcome: SyncOutcome | null;
  hasRemoteChanges: boolean;
}

/** No action rejects. */
export interface SyncState {
  /** One per user and edition, so a sync outlives a sign-out or a change of edition. */
  statuses: ReadonlyMap<string, SyncStatus>;
  /** Resolves when the sync has ended. Does nothing while another runs for `scope`. */
  syncChecklist: (
    scope: ChecklistScope,
    direction: SyncDirection,
  ) => Promise<void>;
  loadMergeBase: (scope: ChecklistScope) => Promise<void>;
  /** Updates `hasRemoteChanges`. A failure shows nothing, since the user did not ask for it. */
  checkRemoteChanges: (scope: ChecklistScope) => Promise<void>;
  clearOutcome: (scope: ChecklistScope) => void;
}
