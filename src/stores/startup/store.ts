import { createStore } from 'zustand';
import { createSerialQueue } from '@/platform/createSerialQueue';
import type { ChecklistStore } from '../checklist/types';
import type { EditionsStore } from '../editions/store';
import type { MemoDraftsStore } from '../memoDrafts/store';
import type { PreferencesStore } from '../preferences/store';
import type { SessionStore } from '../session/store';
import type { SettingsStore } from '../settings/store';

export interface StartupState {
  status: 'loading' | 'ready' | 'failed';
  /** The signed-in user, set once that user's data is loaded. */
  userId: string | null;
  /** Reads local storage only. Sets `status` instead of rejecting. */
  startApp: () => Promise<void>;
}

interface Dependencies {
  settings: SettingsStore;
  session: SessionStore;
  preferences: PreferencesStore;
  editions: EditionsStore;
  checklist: ChecklistStore;
  memoDrafts: MemoDraftsStore;
}

/** Loads the signed-in user's data at launch, and again at each sign-in and sign-out. */
export function createStartupStore(stores: Dependencies) {
  const enqueueTask = createSerialQueue();
  const getAccountUserId = () =>
    stores.session.getState().account?.userId ?? null;

  async function loadUser(): Promise<void> {
    const userId = getAccountUserId();
    const state = store.getState();
    if (state.status === 'ready' && state.userId === userId) {
      return;
    }
    store.setState({ userId: null });
    await stores.memoDrafts.getState().flushMemos();
    await stores.preferences.getState().loadPreferences(userId);
    await stores.editions.getState().restoreEditions();
    await stores.checklist.getState().waitUntilIdle();
    store.setState({ status: 'ready', userId });
  }

  function runStep(step: () => Promise<void>): Promise<void> {
    return enqueueTask(step).catch((error: unknown) => {
      console.warn('Loading local data failed', error);
      store.setState({ status: 'failed' });
    });
  }

  const store = createStore<StartupState>()(() => ({
    status: 'loading',
    userId: null,
    startApp: () =>
      runStep(async () => {
        await stores.settings.getState().loadSettings();
        await stores.session.getState().restoreSession();
        await loadUser();
      }),
  }));

  stores.session.subscribe(({ account }, previous) => {
    if (account?.userId !== previous.account?.userId) {
      void runStep(loadUser);
    }
  });
  return store;
}
