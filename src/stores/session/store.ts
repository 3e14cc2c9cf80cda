import { createStore } from 'zustand';

export interface SessionState {
  account: { userId: string } | null;
  restoreSession: () => Promise<void>;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore() {
  return createStore<SessionState>()(() => ({
    account: null,
    restoreSession: () => Promise.resolve(),
  }));
}
