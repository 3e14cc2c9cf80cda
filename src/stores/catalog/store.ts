import { createStore } from 'zustand';
import type { Catalog, ItemCatalog } from '@/database/catalog/catalog';

/** The selected edition's installed archives. Each is null unless it is Ready. */
export interface CatalogState {
  catalog: Catalog | null;
  itemCatalog: ItemCatalog | null;
  cutsDirectory: string | null;
}

export type CatalogStore = ReturnType<typeof createCatalogStore>;

export function createCatalogStore() {
  return createStore<CatalogState>()(() => ({
    catalog: null,
    itemCatalog: null,
    cutsDirectory: null,
  }));
}
