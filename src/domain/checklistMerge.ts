import type { ChecklistEntry } from './checklist';

/** The fields of an entry that import and export exchange. */
export type SyncedFields = Pick<ChecklistEntry, 'colorIndex' | 'memo'>;

/** A checklist at one moment, keyed by circle ID. */
export type Snapshot = ReadonlyMap<number, SyncedFields>;

export type SyncDirection = 'import' | 'export';
export type ConflictChoice = 'keepLocal' | 'takeRemote';

/** The three versions of one circle's entry. A missing entry has no color and an empty memo. */
export interface EntryVersions {
  circleId: number;
  base: SyncedFields;
  local: SyncedFields;
  remote: SyncedFields;
}

export interface MergeInput {
  direction: SyncDirection;
  base: Snapshot;
  local: Snapshot;
  remote: Snapshot;
  /** Resolves every conflict. */
  choice: ConflictChoice;
}

export interface Merge {
  /** The new fields of each local entry that the merge changes or creates. */
  updates: Snapshot;
  conflicts: EntryVersions[];
}

export interface ChangeCounts {
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

const MISSING: SyncedFields = { colorIndex: null, memo: '' };

const isListed = (fields: SyncedFields) => fields.colorIndex !== null;

export const hasSameFields = (a: SyncedFields, b: SyncedFields) =>
  a.colorIndex === b.colorIndex && a.memo === b.memo;

/** Merges `remote` into `local`. Only differences from `base` decide, never a clock. */
export function mergeChecklists(input: MergeInput): Merge {
  const updates = new Map<number, SyncedFields>();
  const conflicts: EntryVersions[] = [];

  function mergeCircle(circleId: number, remote: SyncedFields): void {
    const local = input.local.get(circleId) ?? MISSING;
    if (hasSameFields(local, remote)) {
      return;
    }
    const base = input.base.get(circleId) ?? MISSING;
    const versions = { circleId, base, local, remote };
    let merged: SyncedFields;
    if (isConflict(versions, input.direction)) {
      conflicts.push(versions);
      merged = resolveConflict(versions, input.direction, input.choice);
    } else {
      merged = mergeEntry(versions);
    }
    if (!hasSameFields(merged, local)) {
      updates.set(circleId, merged);
    }
  }

  input.remote.forEach((remote, circleId) => mergeCircle(circleId, remote));
  // An entry that is in neither `remote` nor `base` was only added locally, and stays.
  input.base.forEach((_, circleId) => {
    if (!input.remote.has(circleId)) {
      mergeCircle(circleId, MISSING);
    }
  });
  return { updates, conflicts };
}

/** Requires that `local` differs from `remote`. */
function isConflict(
  { base, local, remote }: EntryVersions,
  direction: SyncDirection,
): boolean {
  if (hasSameFields(local, base)) {
    return false;
  }
  if (!isListed(remote)) {
    return isListed(local);
  }
  const isChangedOnBothSides = (field: keyof SyncedFields) =>
    local[field] !== base[field] &&
    remote[field] !== base[field] &&
    local[field] !== remote[field];

  if (!isListed(local) && !isListed(base)) {
    return isChangedOnBothSides('memo');
  }
  if (direction === 'import') {
    return true;
  }
  return isListed(local)
    ? isChangedOnBothSides('colorIndex') || isChangedOnBothSides('memo')
    : !hasSameFields(remote, base);
}

function mergeEntry({ base, local, remote }: EntryVersions): SyncedFields {
  return isListed(remote)
    ? applyChangedFields(remote, base, local)
    : clearColor(local);
}

function resolveConflict(
  { base, local, remote }: EntryVersions,
  direction: SyncDirection,
  choice: ConflictChoice,
): SyncedFields {
  if (choice === 'keepLocal') {
    return isListed(remote) ? applyChangedFields(remote, base, local) : local;
  }
  if (!isListed(remote)) {
    return clearColor(local);
  }
  // An export asks only about fields that both sides changed, so other local edits stay.
  return direction === 'export' && isListed(local)
    ? applyChangedFields(local, base, remote)
    : remote;
}

/** Returns `target` with each field that `source` changed since `base`. */
function applyChangedFields(
  target: SyncedFields,
  base: SyncedFields,
  source: SyncedFields,
): SyncedFields {
  return {
    colorIndex: (source.colorIndex === base.colorIndex ? target : source)
      .colorIndex,
    memo: (source.memo === base.memo ? target : source).memo,
  };
}

function clearColor({ memo }: SyncedFields): SyncedFields {
  return { colorIndex: null, memo };
}

/** Names how one side changed an entry since `base`. */
export function classifyChange(base: SyncedFields, fields: SyncedFields) {
  if (isListed(fields) !== isListed(base)) {
    return isListed(fields) ? 'added' : 'removed';
  }
  if (fields.colorIndex !== base.colorIndex) {
    return fields.memo === base.memo ? 'color' : 'colorAndMemo';
  }
  return fields.memo === base.memo ? 'none' : 'memo';
}

/** Compares the listed entries. A memo on a circle outside the checklist is not counted. */
export function countChanges(before: Snapshot, after: Snapshot): ChangeCounts {
  const counts = { addedCount: 0, changedCount: 0, removedCount: 0 };
  after.forEach((fields, circleId) => {
    const previous = before.get(circleId) ?? MISSING;
    if (isListed(fields) && !hasSameFields(previous, fields)) {
      counts[isListed(previous) ? 'changedCount' : 'addedCount'] += 1;
    }
  });
  before.forEach((fields, circleId) => {
    if (isListed(fields) && !isListed(after.get(circleId) ?? MISSING)) {
      counts.removedCount += 1;
    }
  });
  return counts;
}

export function addChanges(a: ChangeCounts, b: ChangeCounts): ChangeCounts {
  return {
    addedCount: a.addedCount + b.addedCount,
    changedCount: a.changedCount + b.changedCount,
    removedCount: a.removedCount + b.removedCount,
  };
}

export function sumChanges(counts: ChangeCounts): number {
  return counts.addedCount + counts.changedCount + counts.removedCount;
}

export function isSameChecklist(a: Snapshot, b: Snapshot): boolean {
  return sumChanges(countChanges(a, b)) === 0;
}

/** Tests whether each of `conflicts` is in `shownConflicts`, with the same local fields. */
export function areConflictsShown(
  conflicts: EntryVersions[],
  shownConflicts: EntryVersions[],
): boolean {
  const shown = new Map(
    shownConflicts.map(({ circleId, local }) => [circleId, local]),
  );
  return conflicts.every(({ circleId, local }) => {
    const shownLocal = shown.get(circleId);
    return shownLocal !== undefined && hasSameFields(shownLocal, local);
  });
}
