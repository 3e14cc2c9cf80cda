import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { ChecklistScope } from '@/domain/checklist';
import { useAppStore, useStores } from '@/hooks/appContext';
import { selectSyncStatus } from '@/stores/sync/store';
import type { SyncStatus } from '@/stores/sync/types';

/** Subscribes to the sync status of `scope`, and keeps it current while the screen has focus. */
export function useSyncStatus(scope: ChecklistScope): SyncStatus {
  const { loadMergeBase, checkRemoteChanges, clearOutcome } =
    useStores().sync.getState();
  const status = useAppStore('sync', state => selectSyncStatus(state, scope));
  const connectionCount = useAppStore(
    'liveUpdates',
    state => state.connectionCount,
  );
  const announcedRevision = useAppStore(
    'liveUpdates',
    state => state.checklistRevisions.get(scope.editionId) ?? 0,
  );
  const baseRevision = status.base?.revision;
  const isBaseLoaded = baseRevision !== undefined;
  const isRunning = status.runningDirection !== null;

  useFocusEffect(
    useCallback(() => {
      void loadMergeBase(scope);
      return () => clearOutcome(scope);
    }, [scope, loadMergeBase, clearOutcome]),
  );

  // Changes from before a connection are never announced.
  useEffect(() => {
    if (isBaseLoaded && connectionCount > 0) {
      void checkRemoteChanges(scope);
    }
  }, [scope, isBaseLoaded, connectionCount, checkRemoteChanges]);

  useEffect(() => {
    if (isBaseLoaded && !isRunning && announcedRevision > baseRevision) {
      void checkRemoteChanges(scope);
    }
  }, [
    scope,
    isBaseLoaded,
    isRunning,
    announcedRevision,
    baseRevision,
    checkRemoteChanges,
  ]);

  return status;
}
