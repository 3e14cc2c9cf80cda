import { shallow } from 'zustand/shallow';
import type { Catalog, ItemCatalog } from '@/database/catalog/catalog';
import { findCircleSummaries } from '@/database/catalog/circles';
import { findItems } from '@/database/catalog/items';
import {
  findEntries,
  findEntry,
  saveEntries,
  saveLastKnownCircles,
} from '@/database/user/entries';
import {
  deletePurchase,
  findPurchases,
  savePurchase,
} from '@/database/user/purchases';
import {
  createEmptyEntry,
  type ChecklistEntry,
  type ChecklistScope,
  type CircleReference,
  type EntryChanges,
} from '@/domain/checklist';
import { groupBy } from '@/domain/collections';
import {
  addTotals,
  createEntryMap,
  type EntryMap,
} from '@/domain/detailedEntry';
import type { Purchase } from '@/domain/purchases';
import type { Database, SqlExecutor } from '@/platform/types';

export interface EntryUpdate {
  previous: ChecklistEntry;
  entry: ChecklistEntry;
}

export type ChecklistService = ReturnType<typeof createChecklistService>;

/** Reads and writes entries and purchases. Each write is one transaction. */
export function createChecklistService(database: Database) {
  async function loadEntries(
    scope: ChecklistScope,
    catalog: Catalog | null,
    itemCatalog: ItemCatalog | null,
  ): Promise<EntryMap> {
    const entries = await findEntries(database, scope);
    const circleIds = entries.map(entry => entry.circleId);
    const [purchases, circles, items] = await Promise.all([
      findPurchases(database, scope),
      catalog ? findCircleSummaries(catalog, circleIds) : [],
      itemCatalog ? loadItems(itemCatalog, circleIds) : [],
    ]);
    const circlesById = new Map(circles.map(circle => [circle.id, circle]));
    const itemsByCircle = groupBy(items, item => item.circleId);
    const purchasesByCircle = groupBy(purchases, ({ circleId }) => circleId);

    const changedCircles = entries.flatMap(entry => {
      const circle = circlesById.get(entry.circleId);
      return circle && !shallow(circle, entry.circle) ? [circle] : [];
    });
    if (changedCircles.length > 0) {
      // The checklist must open on a full disk too. The next load repeats this write.
      await saveLastKnownCircles(database, scope, changedCircles).catch(
        (error: unknown) =>
          console.warn('Saving last known circles failed', error),
      );
    }

    return createEntryMap(
      entries.map(entry =>
        addTotals({
          ...entry,
          circle: circlesById.get(entry.circleId) ?? entry.circle,
          isDelisted: catalog !== null && !circlesById.has(entry.circleId),
          items: itemsByCircle.get(entry.circleId) ?? [],
          purchases: purchasesByCircle.get(entry.circleId) ?? [],
        }),
      ),
    );
  }

  return {
    loadEntries,

    updateEntry: (
      scope: ChecklistScope,
      reference: CircleReference,
      changes: EntryChanges,
    ) =>
      database.transaction(transaction =>
        applyChanges(transaction, scope, reference, changes),
      ),

    /** Also creates the circle's entry, whose last known space lets filters place the purchase. */
    savePurchase: (
      scope: ChecklistScope,
      reference: CircleReference,
      purchase: Purchase,
    ) =>
      database.transaction(async transaction => {
        await savePurchase(transaction, scope, purchase);
        return applyChanges(transaction, scope, reference, {});
      }),

    deletePurchase: (scope: ChecklistScope, purchase: Purchase) =>
      deletePurchase(database, scope, purchase),
  };
}

/** Damaged item data must not hide the checklist, whose circles then count as without price data. */
function loadItems(itemCatalog: ItemCatalog, circleIds: number[]) {
  return findItems(itemCatalog, circleIds).catch((error: unknown) => {
    console.warn('Loading the items of the checklist failed', error);
    return [];
  });
}

async function applyChanges(
  transaction: SqlExecutor,
  scope: ChecklistScope,
  reference: CircleReference,
  changes: EntryChanges,
): Promise<EntryUpdate> {
  const now = new Date().toISOString();
  const previous =
    (await findEntry(transaction, scope, reference.circleId)) ??
    createEmptyEntry(reference, now);
  const changesExportedField = 'colorIndex' in changes || 'memo' in changes;
  const entry = {
    ...previous,
    ...changes,
    circle: reference.circle ?? previous.circle,
    updatedAt: changesExportedField ? now : previous.updatedAt,
  };
  await saveEntries(transaction, scope, [entry]);
  return { previous, entry };
}
