import { fetchChecklist } from '@/api/checklist';
import type { ApiClient } from '@/api/client';
import { findMergeBase, findPendingExports } from '@/database/user/snapshots';
import type { ChecklistScope } from '@/domain/checklist';
import {
  findCommonAncestor,
  type CommonAncestor,
  type PendingExport,
  type RemoteChecklist,
} from '@/domain/mergeBase';
import type { SqlExecutor } from '@/platform/types';

export interface RemoteState {
  remote: RemoteChecklist;
  ancestor: CommonAncestor;
  /** The pending exports that can still reach the server. */
  pendingExports: PendingExport[];
}

/** Fetches the server's checklist and determines what to merge it against. Writes nothing. */
export async function fetchRemoteState(
  database: SqlExecutor,
  client: ApiClient,
  scope: ChecklistScope,
): Promise<RemoteState> {
  const [base, pendingExports] = await Promise.all([
    findMergeBase(database, scope),
    findPendingExports(database, scope),
  ]);

  // A request asks about one export. Each answer is final once the server has left `base.revision`.
  async function fetchRemote(): Promise<RemoteChecklist> {
    for (const { exportId } of pendingExports) {
      const reply = await fetchChecklist(client, scope.editionId, exportId);
      if (reply.recordedExportId !== null || reply.revision <= base.revision) {
        return reply;
      }
    }
    return fetchChecklist(client, scope.editionId, base.exportId);
  }

  const remote = await fetchRemote();
  return {
    remote,
    ancestor: findCommonAncestor(base, pendingExports, remote),
    pendingExports: remote.revision === base.revision ? pendingExports : [],
  };
}
