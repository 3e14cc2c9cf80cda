import { createStore } from 'zustand';

export interface EditionsState {
  restoreEditions: () => Promise<void>;
}

export type EditionsStore = ReturnType<typeof createEditionsStore>;

export function createEditionsStore() {
  return createStore<EditionsState>()(() => ({
    restoreEditions: () => Promise.resolve(),
  }));
}
