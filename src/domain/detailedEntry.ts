import type { Item } from './catalog';
import { compareEntries, type ChecklistEntry } from './checklist';
import {
  computeCircleTotals,
  type CircleTotals,
  type Purchase,
} from './purchases';

/** An entry joined with the installed catalog and with its purchases. */
export interface DetailedEntry extends ChecklistEntry {
  /** True when catalog data is installed and lacks the circle. */
  isDelisted: boolean;
  items: Item[];
  purchases: Purchase[];
  totals: CircleTotals;
}

/** Keyed by circle ID. Iterates in venue order. */
export type EntryMap = ReadonlyMap<number, DetailedEntry>;

export function addTotals(entry: Omit<DetailedEntry, 'totals'>): DetailedEntry {
  return {
    ...entry,
    totals: computeCircleTotals(entry.items, entry.purchases),
  };
}

export function createEntryMap(entries: DetailedEntry[]): EntryMap {
  const sortedEntries = [...entries].sort(compareEntries);
  return new Map(sortedEntries.map(entry => [entry.circleId, entry]));
}

/** Returns a copy of `entries` with `entry` replaced or inserted. */
export function putEntry(entries: EntryMap, entry: DetailedEntry): EntryMap {
  return entries.has(entry.circleId)
    ? new Map(entries).set(entry.circleId, entry)
    : createEntryMap([...entries.values(), entry]);
}

/** Returns the price of one of each catalog item and own item, or null when the circle has none. */
export function getListedTotal({
  totals,
  purchases,
}: DetailedEntry): number | null {
  const hasItems =
    totals.hasCatalogItems || purchases.some(({ kind }) => kind === 'own');
  return hasItems ? totals.newTotal + totals.backTotal + totals.ownTotal : null;
}
