import type { StoreApi } from 'zustand';
import type {
  ChecklistScope,
  CircleReference,
  ColorIndex,
  EntryChanges,
} from '@/domain/checklist';
import type { EntryMap } from '@/domain/detailedEntry';
import type { Purchase } from '@/domain/purchases';

/**
 * The state changes only after the database commits, so what a screen shows is stored.
 * Each write rejects when storing fails.
 */
export interface ChecklistState {
  scope: ChecklistScope | null;
  status: 'loading' | 'ready' | 'failed';
  entries: EntryMap;
  /** By circle ID: the values that Undo restores, until it expires or a later write cancels it. */
  undos: ReadonlyMap<number, EntryChanges>;

  /** Reads the entries of the current user and edition again. Sets `status` instead of rejecting. */
  loadChecklist: () => Promise<void>;
  /** Resolves when the loads and writes that are already queued have finished. */
  waitUntilIdle: () => Promise<void>;
  setColor: (
    reference: CircleReference,
    colorIndex: ColorIndex,
  ) => Promise<void>;
  setVisited: (reference: CircleReference, visited: boolean) => Promise<void>;
  /** Takes the scope in which the memo was typed, which can differ from the current one. */
  setMemo: (
    scope: ChecklistScope,
    reference: CircleReference,
    memo: string,
  ) => Promise<void>;
  /** Clears the color and the memo. The visited flag and the purchases stay. */
  removeEntry: (reference: CircleReference) => Promise<void>;
  undoChange: (reference: CircleReference) => Promise<void>;
  savePurchase: (
    reference: CircleReference,
    purchase: Purchase,
  ) => Promise<void>;
  deletePurchase: (purchase: Purchase) => Promise<void>;
}

export type ChecklistStore = StoreApi<ChecklistState>;
