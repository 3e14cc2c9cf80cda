import { createStore } from 'zustand';
import type { ServerEvent } from '@/api/events';
import type { LiveUpdateService } from '@/services/liveUpdates';
import type { EditionsStore } from '../editions/store';
import type { SessionStore } from '../session/store';

export interface LiveUpdatesState {
  /** Increases at each accepted connection. Events from before it may have been missed. */
  connectionCount: number;
  /** The latest checklist revision announced for the signed-in user, by edition ID. */
  checklistRevisions: ReadonlyMap<string, number>;
  /** Refreshes the edition list and listens for events until `stopLiveUpdates` or a change of user. */
  startLiveUpdates: () => void;
  stopLiveUpdates: () => void;
}

export function createLiveUpdatesStore(
  service: LiveUpdateService,
  session: SessionStore,
  editions: EditionsStore,
) {
  let controller = new AbortController();

  const store = createStore<LiveUpdatesState>()((set, get) => {
    function handleEvent(event: ServerEvent): void {
      if (event.type === 'checklistChanged') {
        const revisions = new Map(get().checklistRevisions);
        const known = revisions.get(event.editionId) ?? 0;
        revisions.set(event.editionId, Math.max(known, event.revision));
        set({ checklistRevisions: revisions });
        return;
      }
      if (event.type === 'ready') {
        set({ connectionCount: get().connectionCount + 1 });
      }
      void editions.getState().refreshEditions();
    }

    return {
      connectionCount: 0,
      checklistRevisions: new Map(),

      startLiveUpdates: () => {
        const { account } = session.getState();
        controller.abort();
        controller = new AbortController();
        if (account) {
          // The list must load even where a proxy blocks WebSockets.
          void editions.getState().refreshEditions();
          const { signal } = controller;
          service.subscribe(account.userId, { signal, onEvent: handleEvent });
        }
      },

      stopLiveUpdates: () => controller.abort(),
    };
  });

  session.subscribe(({ account }, previous) => {
    if (account?.userId !== previous.account?.userId) {
      controller.abort();
      store.setState({ checklistRevisions: new Map() });
    }
  });
  return store;
}
