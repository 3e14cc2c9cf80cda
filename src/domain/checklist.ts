import { compareVenueOrder, type CircleSummary } from './catalog';

export const COLOR_INDEXES = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type ColorIndex = (typeof COLOR_INDEXES)[number];

/** In code points. The server enforces the same limit. */
export const MAX_MEMO_LENGTH = 500;
export const MAX_COLOR_LABEL_LENGTH = 20;

/** Identifies one user's data for one edition. */
export interface ChecklistScope {
  userId: string;
  editionId: string;
}

export interface ChecklistEntry {
  circleId: number;
  /** Null when the circle is not in the checklist, and the entry holds only a memo or a visited flag. */
  colorIndex: ColorIndex | null;
  visited: boolean;
  memo: string;
  /** ISO 8601 time of the last change to the color or the memo. */
  updatedAt: string;
  /** The circle as the catalog last listed it. Null for an imported ID that it never listed. */
  circle: CircleSummary | null;
}

export type EntryChanges = Partial<
  Pick<ChecklistEntry, 'colorIndex' | 'visited' | 'memo'>
>;

export interface ChecklistFilter {
  day: number | null;
  district: string | null;
  /** An empty array matches every color. */
  colorIndexes: ColorIndex[];
  hideVisited: boolean;
}

export const DEFAULT_FILTER: ChecklistFilter = {
  day: null,
  district: null,
  colorIndexes: [],
  hideVisited: false,
};

/** Names the circle that an edit applies to. An entry is a reference too. */
export type CircleReference = Pick<ChecklistEntry, 'circleId' | 'circle'>;

export function createReference(circle: CircleSummary): CircleReference {
  const { id, name, day, district, hall, areaId, blockId } = circle;
  const { blockCode, spaceNo, side, cutPath } = circle;
  return {
    circleId: id,
    circle: {
      id,
      name,
      day,
      district,
      hall,
      areaId,
      blockId,
      blockCode,
      spaceNo,
      side,
      cutPath,
    },
  };
}

export function createEmptyEntry(
  { circleId, circle }: CircleReference,
  updatedAt: string,
): ChecklistEntry {
  return {
    circleId,
    circle,
    colorIndex: null,
    visited: false,
    memo: '',
    updatedAt,
  };
}

/** Venue order, followed by unknown circles in ID order. */
export function compareEntries(a: CircleReference, b: CircleReference): number {
  const order =
    a.circle && b.circle
      ? compareVenueOrder(a.circle, b.circle)
      : Number(!a.circle) - Number(!b.circle);
  return order || a.circleId - b.circleId;
}

export function isSameScope(
  a: ChecklistScope | null,
  b: ChecklistScope | null,
): boolean {
  return a?.userId === b?.userId && a?.editionId === b?.editionId;
}
