import { createStore } from 'zustand';
import type { ChecklistScope, CircleReference } from '@/domain/checklist';
import { omitKey } from '@/domain/collections';
import type { ChecklistStore } from '../checklist/types';

const MEMO_IDLE_MS = 1000;

/** Memo text that is not stored yet. It outlives the screen on which it was typed. */
export interface MemoDraft {
  scope: ChecklistScope;
  reference: CircleReference;
  text: string;
  hasFailed: boolean;
}

export interface MemoDraftsState {
  /** Keyed by `getDraftKey`. */
  drafts: ReadonlyMap<string, MemoDraft>;
  /** Records `text` and saves it after MEMO_IDLE_MS without another edit. */
  editMemo: (
    scope: ChecklistScope,
    reference: CircleReference,
    text: string,
  ) => void;
  /** Saves every draft now. A draft whose save fails stays, with `hasFailed` set. */
  flushMemos: () => Promise<void>;
}

export type MemoDraftsStore = ReturnType<typeof createMemoDraftsStore>;

export function getDraftKey(
  scope: ChecklistScope | null,
  circleId: number,
): string {
  return `${scope?.userId}/${scope?.editionId}/${circleId}`;
}

export function createMemoDraftsStore(checklistStore: ChecklistStore) {
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  // Blur, leaving the screen and a tap can all flush one draft. It is written once.
  const runningSaves = new WeakMap<MemoDraft, Promise<void>>();

  return createStore<MemoDraftsState>()((set, get) => {
    async function saveDraft(key: string, draft: MemoDraft): Promise<void> {
      let hasFailed = false;
      try {
        const { scope, reference, text } = draft;
        await checklistStore.getState().setMemo(scope, reference, text);
      } catch (error) {
        console.warn(`Saving the memo ${key} failed`, error);
        hasFailed = true;
      }
      const { drafts } = get();
      // A different draft means that the user typed during the save.
      if (drafts.get(key) === draft) {
        set({
          drafts: hasFailed
            ? new Map(drafts).set(key, { ...draft, hasFailed })
            : omitKey(drafts, key),
        });
      }
    }

    return {
      drafts: new Map(),

      editMemo: (scope, reference, text) => {
        const key = getDraftKey(scope, reference.circleId);
        const { drafts, flushMemos } = get();
        const hasFailed = drafts.get(key)?.hasFailed ?? false;
        set({
          drafts: new Map(drafts).set(key, {
            scope,
            reference,
            text,
            hasFailed,
          }),
        });
        clearTimeout(idleTimer);
        idleTimer = setTimeout(() => void flushMemos(), MEMO_IDLE_MS);
      },

      flushMemos: async () => {
        clearTimeout(idleTimer);
        const saves = [...get().drafts].map(([key, draft]) => {
          const save = runningSaves.get(draft) ?? saveDraft(key, draft);
          runningSaves.set(draft, save);
          return save;
        });
        await Promise.all(saves);
      },
    };
  });
}
