import { z } from 'zod';
import { COLOR_INDEXES, DEFAULT_FILTER } from './checklist';
import { DEFAULT_SEARCH_SCOPES, SEARCH_SCOPES } from './search';

/** Settings of the device, which apply before sign-in too. */
export const settingsSchema = z.object({
  language: z.enum(['system', 'en', 'ja']).default('system'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export const editionPreferencesSchema = z.object({
  filter: z
    .object({
      day: z.int().nullable(),
      district: z.string().nullable(),
      colorIndexes: z.array(z.literal(COLOR_INDEXES)),
      hideVisited: z.boolean(),
    })
    .default(DEFAULT_FILTER),
  // Block IDs change between data versions, so the block is stored by its names.
  lastBlock: z
    .object({
      day: z.int(),
      district: z.string(),
      hall: z.string(),
      code: z.string(),
    })
    .nullable()
    .default(null),
  lastSyncedAt: z.iso.datetime().nullable().default(null),
});

export type EditionPreferences = z.infer<typeof editionPreferencesSchema>;

export const DEFAULT_EDITION_PREFERENCES = editionPreferencesSchema.parse({});

/** Preferences of one user. */
export const preferencesSchema = z.object({
  selectedEditionId: z.string().nullable().default(null),
  /** Keyed by color index. A missing or empty label shows as "Color N". */
  colorLabels: z.record(z.string(), z.string()).default({}),
  searchScopes: z.array(z.enum(SEARCH_SCOPES)).default(DEFAULT_SEARCH_SCOPES),
  recentSearches: z.array(z.string()).default([]),
  editions: z.record(z.string(), editionPreferencesSchema).default({}),
});

export type Preferences = z.infer<typeof preferencesSchema>;
