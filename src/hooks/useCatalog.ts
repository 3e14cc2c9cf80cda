import { createContext, useContext } from 'react';
import type { Catalog } from '@/database/catalog/catalog';

export const CatalogContext = createContext<Catalog | null>(null);

/** Returns the installed catalog. Screens that need it mount only while it is Ready. */
export function useCatalog(): Catalog {
  const catalog = useContext(CatalogContext);
  if (!catalog) {
    throw new Error('CatalogContext has no provider above this component');
  }
  return catalog;
}
