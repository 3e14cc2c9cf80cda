import { createStore } from 'zustand';
import { getFailureReason, type FailureReason } from '@/api/errors';
import {
  findDefaultEdition,
  mergeEditions,
  type Edition,
  type Installation,
} from '@/domain/editions';
import { createSerialQueue } from '@/platform/createSerialQueue';
import type { Services } from '@/services/createServices';
import type { CatalogStore } from '../catalog/store';
import type { PreferencesStore } from '../preferences/store';
import type { SessionStore } from '../session/store';
import { createCatalogSwitcher } from './catalogSwitcher';

interface InstallationChange {
  added: Installation[];
  removed: Installation[];
}

export interface EditionsState {
  isRestored: boolean;
  /** As the server last listed them, newest first. */
  listedEditions: Edition[];
  /** `listedEditions`, then the installed editions that are no longer listed. */
  editions: Edition[];
  /** The outcome of the latest `refreshEditions`. */
  listStatus: 'loading' | 'ready' | FailureReason;
  installations: Installation[];
  /** The selected edition's installations that failed to open. */
  unreadableDirectories: string[];
  /** Reads local storage, and opens the signed-in user's selected edition. */
  restoreEditions: () => Promise<void>;
  /** Opens the selected edition's archives that are not open yet. */
  openSelectedEdition: () => Promise<void>;
  selectEdition: (editionId: string) => Promise<void>;
  /** Fetches the list, and rejects with an ApiError when that fails. */
  fetchEditions: (userId: string, signal?: AbortSignal) => Promise<Edition[]>;
  /** Fetches the list and sets `listStatus`. Only a refresh that the user started may prompt for sign-in. */
  refreshEditions: (options?: { isUserAction: boolean }) => Promise<void>;
  /** Shows a stored change, then closes and removes the replaced archives. */
  applyInstallationChange: (change: InstallationChange) => Promise<void>;
}

export type EditionsStore = ReturnType<typeof createEditionsStore>;

interface Dependencies {
  session: SessionStore;
  preferences: PreferencesStore;
  catalog: CatalogStore;
}

export function createEditionsStore(
  { editions: service, adapters }: Services,
  { session, preferences, catalog }: Dependencies,
) {
  const enqueueSwitch = createSerialQueue();
  const switchCatalog = createCatalogSwitcher(adapters.databases, catalog);
  const getSelectedId = () => preferences.getState().values.selectedEditionId;
  let fetchCount = 0;
  let appliedFetchNumber = 0;

  const store = createStore<EditionsState>()((set, get) => {
    function setEditions(
      listedEditions: Edition[],
      installations: Installation[],
    ) {
      const editions = mergeEditions(listedEditions, installations);
      set({ listedEditions, installations, editions });
    }

    function selectDefaultEdition(): void {
      const edition = findDefaultEdition(get().editions, get().installations);
      if (edition && preferences.getState().userId && !getSelectedId()) {
        get()
          .selectEdition(edition.id)
          .catch((error: unknown) =>
            console.warn('Saving the default edition failed', error),
          );
      }
    }

    return {
      isRestored: false,
      listedEditions: [],
      editions: [],
      listStatus: 'loading',
      installations: [],
      unreadableDirectories: [],

      restoreEditions: async () => {
        if (!get().isRestored) {
          const [listedEditions, installations] = await Promise.all([
            service.loadCachedEditions(),
            service.loadInstallations(),
          ]);
          setEditions(listedEditions, installations);
        }
        set({ isRestored: true, listStatus: 'loading' });
        selectDefaultEdition();
        await get().openSelectedEdition();
      },

      openSelectedEdition: () =>
        enqueueSwitch(async () => {
          const { installations } = get();
          set({
            unreadableDirectories: await switchCatalog(
              installations,
              getSelectedId(),
            ),
          });
        }),

      selectEdition: async selectedEditionId => {
        await preferences.getState().updatePreferences({ selectedEditionId });
        await get().openSelectedEdition();
      },

      fetchEditions: async (userId, signal) => {
        const fetchNumber = (fetchCount += 1);
        const listedEditions = await service.fetchEditions(userId, signal);
        const isSameUser = session.getState().account?.userId === userId;
        // A slow reply must not replace the reply to a later request.
        if (isSameUser && fetchNumber > appliedFetchNumber) {
          appliedFetchNumber = fetchNumber;
          setEditions(listedEditions, get().installations);
          set({ listStatus: 'ready' });
          session.getState().setMembership(true);
          selectDefaultEdition();
        }
        return listedEditions;
      },

      refreshEditions: async options => {
        const { account, reportFailure, setMembership } = session.getState();
        if (!account) {
          return;
        }
        if (options?.isUserAction) {
          set({ listStatus: 'loading' });
        }
        try {
          await get().fetchEditions(account.userId);
        } catch (error) {
          if (session.getState().account?.userId !== account.userId) {
            return;
          }
          const listStatus = getFailureReason(error);
          set({ listStatus });
          if (options?.isUserAction) {
            reportFailure(error, () => void get().refreshEditions(options));
          } else if (listStatus === 'membershipRequired') {
            setMembership(false);
          }
        }
      },

      applyInstallationChange: async ({ added, removed }) => {
        const kept = get().installations.filter(({ directory }) =>
          removed.every(installation => installation.directory !== directory),
        );
        setEditions(get().listedEditions, [...kept, ...added]);
        await get().openSelectedEdition();
        for (const { directory } of removed) {
          await service.removeDirectory(directory);
        }
      },
    };
  });

  preferences.subscribe(({ values }, previous) => {
    if (values.selectedEditionId !== previous.values.selectedEditionId) {
      void store.getState().openSelectedEdition();
    }
  });
  return store;
}
