import { createStore } from 'zustand';
import {
  DEFAULT_EDITION_PREFERENCES,
  preferencesSchema,
  type EditionPreferences,
  type Preferences,
} from '@/domain/preferences';
import type { KeyValueStorage } from '@/platform/types';
import { readJson, writeJson } from '@/services/jsonStorage';

export interface PreferencesState {
  /** The user whose preferences `values` holds. */
  userId: string | null;
  values: Preferences;
  loadPreferences: (userId: string | null) => Promise<void>;
  /** Applies `changes` at once, and rejects when storing them fails. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
  updateEditionPreferences: (
    editionId: string,
    changes: Partial<EditionPreferences>,
  ) => Promise<void>;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

/** Selects the preferences of the selected edition. */
export function selectEditionPreferences({
  values,
}: PreferencesState): EditionPreferences {
  return (
    values.editions[values.selectedEditionId ?? ''] ??
    DEFAULT_EDITION_PREFERENCES
  );
}

const getStorageKey = (userId: string) => `users/${userId}/preferences`;

export function createPreferencesStore(storage: KeyValueStorage) {
  const defaults = preferencesSchema.parse({});
  return createStore<PreferencesState>()((set, get) => ({
    userId: null,
    values: defaults,

    loadPreferences: async userId => {
      const values =
        userId === null
          ? defaults
          : await readJson(storage, getStorageKey(userId), preferencesSchema);
      set({ userId, values });
    },

    updatePreferences: async changes => {
      const { userId } = get();
      if (userId === null) {
        throw new Error('Cannot update preferences while userId is null');
      }
      const values = { ...get().values, ...changes };
      set({ values });
      await writeJson(storage, getStorageKey(userId), values);
    },

    updateEditionPreferences: (editionId, changes) => {
      const { editions } = get().values;
      const current = editions[editionId] ?? DEFAULT_EDITION_PREFERENCES;
      return get().updatePreferences({
        editions: { ...editions, [editionId]: { ...current, ...changes } },
      });
    },
  }));
}
