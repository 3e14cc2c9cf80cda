import { z } from 'zod';
import { COLOR_INDEXES, DEFAULT_FILTER } from './checklist';
import { DEFAULT_SEARCH_SCOPES, SEARCH_SCOPES } from './search';

// Each field has its own fallback, so that a missing or invalid one leaves the others intact.

/** Settings of the device, which apply before sign-in too. */
export const settingsSchema = z.object({
  language: z.enum(['system', 'en', 'ja']).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

const editionPreferencesSchema = z.object({
  filter: z
    .object({
      day: z.int().nullable(),
      district: z.string().nullable(),
      colorIndexes: z.array(z.literal(COLOR_INDEXES)),
      hideVisited: z.boolean(),
    })
    .catch(DEFAULT_FILTER),
  // Block IDs change between data versions, so the block is stored by its names.
  lastBlock: z
    .object({
      day: z.int(),
      district: z.string(),
      hall: z.string(),
      code: z.string(),
    })
    .nullable()
    .catch(null),
  lastSyncedAt: z.iso.datetime().nullable().catch(null),
});

export type EditionPreferences = z.infer<typeof editionPreferencesSchema>;

export const DEFAULT_EDITION_PREFERENCES = editionPreferencesSchema.parse({});

/** Preferences of one user. */
export const preferencesSchema = z.object({
  selectedEditionId: z.string().nullable().catch(null),
  /** Keyed by color index. A missing or empty label shows as "Color N". */
  colorLabels: z.record(z.string(), z.string()).catch({}),
  searchScopes: z.array(z.enum(SEARCH_SCOPES)).catch(DEFAULT_SEARCH_SCOPES),
  recentSearches: z.array(z.string()).catch([]),
  editions: z.record(z.string(), editionPreferencesSchema).catch({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;
