import type { Area, CircleSummary } from './catalog';
import type { ChecklistFilter } from './checklist';
import type { DetailedEntry } from './detailedEntry';

/** The entries of one hall on one day that match the filter. */
export interface HallGroup {
  key: string;
  /** Null for the group of unknown circles. */
  area: Pick<Area, 'day' | 'district' | 'hall'> | null;
  circleCount: number;
  visitedCount: number;
  /** The rows to show, which "Hide visited" reduces. */
  circleIds: number[];
}

interface ChecklistTotals {
  circleCount: number;
  visitedCount: number;
  /** The circles that have no catalog items. */
  unpricedCount: number;
  newTotal: number;
  backTotal: number;
  purchasedTotal: number;
  leftToBuyTotal: number;
}

export interface ChecklistView {
  groups: ReadonlyMap<string, HallGroup>;
  totals: ChecklistTotals;
  /** Entry counts under the day and color filters. */
  districtCounts: ReadonlyMap<string, number>;
  /** Counted without any filter. */
  entryCount: number;
  /** Counted without any filter. */
  unvisitedCount: number;
}

/** Resets a day or district that the edition's `areas` no longer have. */
export function normalizeFilter(
  filter: ChecklistFilter,
  areas: Area[],
): ChecklistFilter {
  const hasDay = areas.some(area => area.day === filter.day);
  const hasDistrict = areas.some(area => area.district === filter.district);
  return {
    ...filter,
    day: hasDay ? filter.day : null,
    district: hasDistrict ? filter.district : null,
  };
}

/**
 * Filters, groups and totals `entries`, which are in venue order.
 * A row for which `isPinned` returns true stays visible under "Hide visited".
 */
export function buildChecklistView(
  entries: Iterable<DetailedEntry>,
  filter: ChecklistFilter,
  isPinned: (circleId: number) => boolean,
): ChecklistView {
  const groups = new Map<string, HallGroup>();
  const districtCounts = new Map<string, number>();
  const totals = createEmptyTotals();
  const matchesAnyColor = filter.colorIndexes.length === 0;
  let entryCount = 0;
  let unvisitedCount = 0;

  for (const entry of entries) {
    const { circle, colorIndex } = entry;
    const matchesDay = filter.day === null || circle?.day === filter.day;
    const matchesDistrict =
      filter.district === null || circle?.district === filter.district;

    if (colorIndex === null) {
      if (matchesAnyColor && matchesDay && matchesDistrict) {
        totals.purchasedTotal += entry.totals.purchasedTotal;
      }
      continue;
    }
    entryCount += 1;
    unvisitedCount += Number(!entry.visited);

    const matchesColor =
      matchesAnyColor || filter.colorIndexes.includes(colorIndex);
    if (!matchesDay || !matchesColor) {
      continue;
    }
    if (circle) {
      const count = districtCounts.get(circle.district) ?? 0;
      districtCounts.set(circle.district, count + 1);
    }
    if (!matchesDistrict) {
      continue;
    }
    addToTotals(totals, entry);
    const group = getOrCreateGroup(groups, circle);
    group.circleCount += 1;
    group.visitedCount += Number(entry.visited);
    if (!filter.hideVisited || !entry.visited || isPinned(entry.circleId)) {
      group.circleIds.push(entry.circleId);
    }
  }
  return { groups, totals, districtCounts, entryCount, unvisitedCount };
}

function createEmptyTotals(): ChecklistTotals {
  return {
    circleCount: 0,
    visitedCount: 0,
    unpricedCount: 0,
    newTotal: 0,
    backTotal: 0,
    purchasedTotal: 0,
    leftToBuyTotal: 0,
  };
}

function addToTotals(totals: ChecklistTotals, entry: DetailedEntry): void {
  totals.circleCount += 1;
  totals.visitedCount += Number(entry.visited);
  totals.unpricedCount += Number(!entry.totals.hasCatalogItems);
  totals.newTotal += entry.totals.newTotal;
  totals.backTotal += entry.totals.backTotal;
  totals.purchasedTotal += entry.totals.purchasedTotal;
  totals.leftToBuyTotal += entry.visited ? 0 : entry.totals.unpurchasedTotal;
}

function getOrCreateGroup(
  groups: Map<string, HallGroup>,
  circle: CircleSummary | null,
): HallGroup {
  // Area IDs change between data versions, so a delisted circle joins its hall by name.
  const key = circle
    ? `${circle.day}/${circle.district}/${circle.hall}`
    : 'unknown';
  let group = groups.get(key);
  if (!group) {
    group = {
      key,
      area: circle,
      circleCount: 0,
      visitedCount: 0,
      circleIds: [],
    };
    groups.set(key, group);
  }
  return group;
}
