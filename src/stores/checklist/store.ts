import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { findItems } from '@/database/catalog/items';
import {
  isSameScope,
  type ChecklistEntry,
  type ChecklistScope,
  type CircleReference,
  type EntryChanges,
} from '@/domain/checklist';
import { hasSameFields } from '@/domain/checklistMerge';
import { omitKey } from '@/domain/collections';
import {
  addTotals,
  putEntry,
  type DetailedEntry,
  type EntryMap,
} from '@/domain/detailedEntry';
import type { Purchase } from '@/domain/purchases';
import { createSerialQueue } from '@/platform/createSerialQueue';
import type { ChecklistService } from '@/services/checklistService';
import type { CatalogStore } from '../catalog/store';
import type { PreferencesStore } from '../preferences/store';
import { TOAST_DURATION_MS } from '../toast/store';
import type { ChecklistState, ChecklistStore } from './types';

type EntryDetails = Pick<DetailedEntry, 'isDelisted' | 'items' | 'purchases'>;

const NO_DETAILS: EntryDetails = {
  isDelisted: false,
  items: [],
  purchases: [],
};

export function createChecklistStore(
  service: ChecklistService,
  preferencesStore: PreferencesStore,
  catalogStore: CatalogStore,
): ChecklistStore {
  // Loads and writes share one queue, so a slow load never replaces a newer write.
  const enqueueTask = createSerialQueue();

  function getSelectedScope(): ChecklistScope | null {
    const { userId, values } = preferencesStore.getState();
    const editionId = values.selectedEditionId;
    return userId === null || editionId === null ? null : { userId, editionId };
  }

  const store = createStore<ChecklistState>()((set, get) => {
    function requireScope(): ChecklistScope {
      const { scope } = get();
      if (!scope) {
        throw new Error('Cannot write an entry while scope is null');
      }
      return scope;
    }

    async function loadScope(scope: ChecklistScope): Promise<void> {
      const { catalog, itemCatalog } = catalogStore.getState();
      // While another edition opens, the previous edition's catalog is still in the store.
      const isCatalogInScope = catalog?.editionId === scope.editionId;
      let result: Partial<ChecklistState>;
      try {
        const entries = await (isCatalogInScope
          ? service.loadEntries(scope, catalog, itemCatalog)
          : service.loadEntries(scope, null, null));
        result = {
          status: 'ready',
          entries,
          undos: selectValidUndos(get(), entries),
        };
      } catch (error) {
        console.warn('Loading the checklist failed', error);
        result = { status: 'failed' };
      }
      if (isSameScope(scope, get().scope)) {
        set(result);
      }
    }

    async function loadItems(circleId: number): Promise<void> {
      const { itemCatalog } = catalogStore.getState();
      const items = itemCatalog ? await findItems(itemCatalog, [circleId]) : [];
      const entry = get().entries.get(circleId);
      if (entry && itemCatalog === catalogStore.getState().itemCatalog) {
        set({
          entries: putEntry(get().entries, addTotals({ ...entry, items })),
        });
      }
    }

    /** Shows a committed write, and replaces the circle's Undo with `undo`. */
    function publishEntry(
      scope: ChecklistScope,
      entry: ChecklistEntry & Partial<EntryDetails>,
      undo?: EntryChanges,
    ): void {
      if (!isSameScope(scope, get().scope)) {
        return;
      }
      const { circleId } = entry;
      const current = get().entries.get(circleId);
      const undos = omitKey(get().undos, circleId);
      if (undo) {
        undos.set(circleId, undo);
        setTimeout(() => expireUndo(circleId, undo), TOAST_DURATION_MS);
      }
      const detailedEntry = addTotals({ ...NO_DETAILS, ...current, ...entry });
      set({ entries: putEntry(get().entries, detailedEntry), undos });
      if (!current) {
        loadItems(circleId).catch((error: unknown) =>
          console.warn(`Loading the items of circle ${circleId} failed`, error),
        );
      }
    }

    function expireUndo(circleId: number, undo: EntryChanges): void {
      if (get().undos.get(circleId) === undo) {
        set({ undos: omitKey(get().undos, circleId) });
      }
    }

    function writeEntry(
      scope: ChecklistScope,
      reference: CircleReference,
      changes: EntryChanges,
      createUndo?: (previous: ChecklistEntry) => EntryChanges,
    ): Promise<void> {
      return enqueueTask(async () => {
        const update = await service.updateEntry(scope, reference, changes);
        const undo = createUndo?.(update.previous);
        // The second write of a double tap changes nothing, and keeps the Undo of the first.
        const firstUndo = shallow(undo, changes)
          ? get().undos.get(reference.circleId)
          : undefined;
        publishEntry(scope, update.entry, firstUndo ?? undo);
      });
    }

    return {
      scope: null,
      status: 'loading',
      entries: new Map(),
      undos: new Map(),

      loadChecklist: async () => {
        const scope = getSelectedScope();
        if (!isSameScope(scope, get().scope)) {
          set({
            scope,
            status: 'loading',
            entries: new Map(),
            undos: new Map(),
          });
        }
        if (scope) {
          await enqueueTask(() => loadScope(scope));
        }
      },

      waitUntilIdle: () => enqueueTask(() => Promise.resolve()),

      setColor: (reference, colorIndex) =>
        writeEntry(requireScope(), reference, { colorIndex }),

      setVisited: (reference, visited) =>
        writeEntry(requireScope(), reference, { visited }, previous => ({
          visited: previous.visited,
        })),

      setMemo: (scope, reference, memo) =>
        writeEntry(scope, reference, { memo }),

      removeEntry: reference =>
        writeEntry(
          requireScope(),
          reference,
          { colorIndex: null, memo: '' },
          ({ colorIndex, memo }) => ({ colorIndex, memo }),
        ),

      undoChange: async reference => {
        const undo = get().undos.get(reference.circleId);
        if (undo) {
          // The timer expires only the original, so a failed Undo can be retried later.
          set({
            undos: new Map(get().undos).set(reference.circleId, { ...undo }),
          });
          await writeEntry(requireScope(), reference, undo);
        }
      },

      savePurchase: (reference, purchase) => {
        const scope = requireScope();
        return enqueueTask(async () => {
          const update = await service.savePurchase(scope, reference, purchase);
          const stored = get().entries.get(purchase.circleId)?.purchases ?? [];
          const purchases = putPurchase(stored, purchase);
          publishEntry(scope, { ...update.entry, purchases });
        });
      },

      deletePurchase: purchase => {
        const scope = requireScope();
        return enqueueTask(async () => {
          await service.deletePurchase(scope, purchase);
          const entry = get().entries.get(purchase.circleId);
          if (entry) {
            const purchases = entry.purchases.filter(
              ({ itemId }) => itemId !== purchase.itemId,
            );
            publishEntry(scope, { ...entry, purchases });
          }
        });
      },
    };
  });

  preferencesStore.subscribe(() => {
    if (!isSameScope(getSelectedScope(), store.getState().scope)) {
      void store.getState().loadChecklist();
    }
  });
  catalogStore.subscribe(({ catalog, itemCatalog }, previous) => {
    if (catalog !== previous.catalog || itemCatalog !== previous.itemCatalog) {
      void store.getState().loadChecklist();
    }
  });
  return store;
}

/** An import that changed a circle is a later write to it, which cancels its Undo. */
function selectValidUndos(
  { undos, entries }: ChecklistState,
  loadedEntries: EntryMap,
): Map<number, EntryChanges> {
  return new Map(
    [...undos].filter(([circleId]) => {
      const entry = entries.get(circleId);
      const loadedEntry = loadedEntries.get(circleId);
      return entry && loadedEntry && hasSameFields(entry, loadedEntry);
    }),
  );
}

function putPurchase(purchases: Purchase[], purchase: Purchase): Purchase[] {
  const byItemId = new Map(purchases.map(stored => [stored.itemId, stored]));
  return [...byItemId.set(purchase.itemId, purchase).values()];
}
