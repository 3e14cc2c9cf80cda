import { createStore } from 'zustand';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '@/domain/preferences';
import type { KeyValueStorage } from '@/platform/types';
import { readJson, writeJson } from '@/services/jsonStorage';

const STORAGE_KEY = 'settings';

export interface SettingsState {
  values: Settings;
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once, and rejects when storing them fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(storage: KeyValueStorage) {
  return createStore<SettingsState>()((set, get) => ({
    values: DEFAULT_SETTINGS,
    loadSettings: async () => {
      set({ values: await readJson(storage, STORAGE_KEY, settingsSchema) });
    },
    updateSettings: changes => {
      const values = { ...get().values, ...changes };
      set({ values });
      return writeJson(storage, STORAGE_KEY, values);
    },
  }));
}
