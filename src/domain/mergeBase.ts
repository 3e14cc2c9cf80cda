import type { ColorIndex } from './checklist';
import { isSameChecklist, type Snapshot } from './checklistMerge';

/** The server refuses a longer checklist. */
export const MAX_EXPORTED_ENTRY_COUNT = 40_000;

export interface RemoteEntry {
  circleId: number;
  colorIndex: ColorIndex;
  memo: string;
  updatedAt: string;
}

export interface RemoteChecklist {
  revision: number;
  entries: ReadonlyMap<number, RemoteEntry>;
  /** The export ID of the request if the server has recorded that export, and null otherwise. */
  recordedExportId: string | null;
}

/** The server's checklist as of the last import or export. */
export interface MergeBase {
  revision: number;
  entries: Snapshot;
  /** The last export of this phone that the server is known to have recorded. */
  exportId: string | null;
}

export const EMPTY_MERGE_BASE: MergeBase = {
  revision: 0,
  entries: new Map(),
  exportId: null,
};

/**
 * An export that was sent without a valid reply. Its If-Match is the revision of the merge base,
 * so it can still arrive while the server stays at that revision, and never afterwards.
 */
export interface PendingExport {
  exportId: string;
  entries: Snapshot;
}

/** The last state that this phone and the server had in common. */
export interface CommonAncestor extends Omit<MergeBase, 'revision'> {
  /** True when the server has lost the merge base, as after a restore from a backup. */
  wasRolledBack: boolean;
}

/** Unless it names a pending export, `remote` must be the reply to a request with `base.exportId`. */
export function findCommonAncestor(
  base: MergeBase,
  pendingExports: PendingExport[],
  remote: RemoteChecklist,
): CommonAncestor {
  const recordedExport = pendingExports.find(
    ({ exportId }) => exportId === remote.recordedExportId,
  );
  if (recordedExport) {
    return { ...recordedExport, wasRolledBack: false };
  }
  // Against an empty ancestor every local entry is an addition, so the merge removes none.
  return isDescendant(remote, base)
    ? { entries: base.entries, exportId: base.exportId, wasRolledBack: false }
    : { entries: new Map(), exportId: null, wasRolledBack: true };
}

function isDescendant(remote: RemoteChecklist, base: MergeBase): boolean {
  if (remote.revision === base.revision) {
    return isSameChecklist(base.entries, remote.entries);
  }
  return (
    remote.revision > base.revision && remote.recordedExportId === base.exportId
  );
}
